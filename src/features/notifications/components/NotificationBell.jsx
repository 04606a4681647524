import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={unreadCount}
      accessibilityLabel={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
