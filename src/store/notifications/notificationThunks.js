import { refreshResource } from '../cache/refreshThunks';
import { sendMutation } from '../requestThunks';
import { selectResourcePages } from '../slices/resourcesSlice';
import { selectUser } from '../slices/sessionSlice';
import { changesReported } from '../slices/syncSlice';
import { addKnownIds, showBanner } from './banners';

/** Returns the cached first page of notifications, or null. */
export const selectNotificationPage = state =>
  selectResourcePages(state, 'notifications')[0]?.data ?? null;

export function refreshNotifications() {
  return dispatch => {
    dispatch(changesReported(['notification']));
    return dispatch(refreshResource('notifications'));
  };
}

export function receiveNotification({ notification, shouldShowBanner }) {
  return (dispatch, getState, { services }) => {
    const user = selectUser(getState());
    // If either step fails, the notification is still in the list.
    if (shouldShowBanner) {
      showBanner(services.push, user, notification).catch(() => {});
    }
    addKnownIds(services, user, [notification]).catch(() => {});
    return dispatch(refreshNotifications());
  };
}

/** Marks the notifications `ids` as read, or all of them without `ids`. */
export function markNotificationsRead(ids) {
  return async dispatch => {
    const url = '/notifications/read';
    await dispatch(sendMutation({ method: 'POST', url, data: { ids } }));
    await dispatch(refreshResource('notifications'));
  };
}
