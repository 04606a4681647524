import { useDispatch } from 'react-redux';

import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { markNotificationsRead } from '../../../store/notifications/notificationThunks';

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const openRecord = useOpenRecord();

  return ({ id, entityType, entityId, isRead }) => {
    openRecord(entityType, entityId);
    if (!isRead) {
      // Offline it stays unread, which loses nothing.
      dispatch(markNotificationsRead([id])).catch(() => {});
    }
  };
}
