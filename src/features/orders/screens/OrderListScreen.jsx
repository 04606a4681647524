import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { RecordList } from '../../records/components/RecordList';
import { OrderCard } from '../components/OrderCard';
import { getVisibleStatuses } from '../utils/orderStatuses';

const EMPTY_MESSAGES = {
  rep: 'Orders you place for your dealers will appear here.',
  dealer: 'Orders for your shop will appear here.',
  factory: 'Orders will appear here once head office approves them.',
};

function getEmptyMessage(role, canCreateOrder) {
  if (role === 'dealer' && !canCreateOrder) {
    return 'Ask your sales representative to place an order, and it will appear here.';
  }
  return (
    EMPTY_MESSAGES[role] ??
    'Orders from your reps and dealers will appear here.'
  );
}

export function OrderListScreen({ route }) {
  const { user } = useSession();
  const { canCreateOrder } = usePermissions();

  return (
    <RecordList
      entityType="order"
      statuses={getVisibleStatuses({ role: user.role, canCreateOrder })}
      searchPlaceholder={
        user.role === 'dealer' ? 'Order or product' : 'Order, dealer or product'
      }
      emptyMessage={getEmptyMessage(user.role, canCreateOrder)}
      canCreate={canCreateOrder}
      renderRecord={order => (
        <OrderCard order={order} filters={route.params?.filters} />
      )}
    />
  );
}
