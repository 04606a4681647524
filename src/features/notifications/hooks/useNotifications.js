import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage } from '../../../api/errorMessages';
import { showErrorToast } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import {
  markNotificationsRead,
  selectNotificationPage,
} from '../../../store/notifications/notificationThunks';

const QUERY_OPTIONS = { entityTypes: ['notification'] };

/** The cached newest notifications at once, then the server's pages. */
export function useNotifications() {
  const dispatch = useDispatch();
  const cachedPage = useSelector(selectNotificationPage);
  const query = usePagedQuery('/notifications', null, QUERY_OPTIONS);
  const page = query.data ?? cachedPage;

  return {
    ...query,
    items: page?.items ?? [],
    unreadCount: page?.unreadCount ?? 0,
    isLoading: query.isLoading && !page,
    error: page && query.error?.code === 'offline' ? null : query.error,
    markAllRead: () =>
      dispatch(markNotificationsRead()).catch(error =>
        showErrorToast(getErrorMessage(error)),
      ),
  };
}
