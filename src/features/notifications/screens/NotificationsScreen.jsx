import { EmptyState, PagedList, Screen } from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { MarkAllReadButton } from '../components/MarkAllReadButton';
import { NotificationCard } from '../components/NotificationCard';
import { useNotifications } from '../hooks/useNotifications';

function renderNotification({ item }) {
  return <NotificationCard notification={item} />;
}

export function NotificationsScreen() {
  const { isAdmin } = usePermissions();
  const notifications = useNotifications();
  const { items, unreadCount, markAllRead } = notifications;
  const hasUnread = unreadCount > 0;

  return (
    <Screen
      title="Notifications"
      subtitle={hasUnread ? `${unreadCount} unread` : undefined}
      actions={hasUnread ? <MarkAllReadButton onPress={markAllRead} /> : null}
      banner={<SyncBanner />}
    >
      <PagedList
        {...getPagedListProps(notifications)}
        items={items}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message={
              isAdmin
                ? 'New submissions for your approval will appear here.'
                : 'Approvals, rejections and order progress will appear here.'
            }
          />
        }
      />
    </Screen>
  );
}
