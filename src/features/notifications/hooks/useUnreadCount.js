import { useSelector } from 'react-redux';

import { selectNotificationPage } from '../../../store/notifications/notificationThunks';

export function useUnreadCount() {
  return useSelector(state => selectNotificationPage(state)?.unreadCount ?? 0);
}
