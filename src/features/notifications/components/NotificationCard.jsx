import { View } from 'react-native';

import {
  AppText,
  Card,
  CardFooter,
  CardRow,
  getStatusColors,
  getStatusIcon,
  IconSquare,
  useIsCompact,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { createThemedStyles, radii, useTheme } from '../../../theme';
import { getNotificationText } from '../../../utils/notificationText';
import { useOpenNotification } from '../hooks/useOpenNotification';

/** @param {{notification: import('../../../api/schema').components['schemas']['Notification']}} props */
export function NotificationCard({ notification }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { user } = useSession();
  const { colors } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const openNotification = useOpenNotification();
  const { status, isRead, createdAt } = notification;
  const { title, subject, detail } = getNotificationText(
    notification,
    user.role,
  );
  const time = formatRelativeTime(createdAt);

  return (
    <Card
      accessibilityLabel={[!isRead && 'Unread', title, subject, detail, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openNotification(notification)}
    >
      <CardRow
        leading={
          isCompact ? null : (
            <IconSquare
              icon={getStatusIcon(status)}
              colors={getStatusColors(colors, status)}
            />
          )
        }
        title={title}
        subtitle={subject}
        trailing={isRead ? null : <View style={styles.unreadDot} />}
      />
      <CardFooter
        text={detail}
        right={
          <AppText variant="caption" color={isRead ? 'textSecondary' : 'brand'}>
            {time}
          </AppText>
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
