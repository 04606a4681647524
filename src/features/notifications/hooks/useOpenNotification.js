import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { markNotificationsRead } from '../../../store/notifications/notificationThunks';
import { RECORD_TYPES } from '../../records/utils/recordTypes';

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return ({ id, entityType, entityId, isRead }) => {
    navigation.push(RECORD_TYPES[entityType].detailRoute, { id: entityId });
    if (!isRead) {
      // Offline it stays unread, which loses nothing.
      dispatch(markNotificationsRead([id])).catch(() => {});
    }
  };
}
