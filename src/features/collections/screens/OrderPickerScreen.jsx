import { useState } from 'react';

import { EmptyState, SkeletonList } from '../../../components';
import { useDealer } from '../../../hooks/useMasterData';
import { useRecordList } from '../../../hooks/useRecordList';
import { OrderCard } from '../../orders/components/OrderCard';
import { PLACED_STATUSES } from '../../orders/utils/orderStatuses';
import { PickerScreen } from '../../records/components/PickerScreen';
import { useCloseModal } from '../../records/hooks/useModalResult';

/** Returns the ID of one of the dealer's submitted orders, queued ones included. */
export function OrderPickerScreen({ route }) {
  const { dealerId } = route.params;
  const closeModal = useCloseModal();
  const dealer = useDealer(dealerId);
  const [searchText, setSearchText] = useState('');
  const orders = useRecordList('order', {
    dealerId,
    status: PLACED_STATUSES,
    q: searchText,
  });

  return (
    <PickerScreen
      title="Link an order"
      subtitle={dealer?.name}
      searchPlaceholder="Order or product"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={orders}
      items={orders.records}
      renderItem={({ item: order }) => (
        <OrderCard
          order={order}
          filters={{ dealerId }}
          onPress={() => closeModal(order.id)}
        />
      )}
      skeleton={<SkeletonList />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title="No orders to link"
          message="A payment doesn't need an order. It counts toward the account either way."
          actionLabel="Continue without one"
          onAction={() => closeModal(null)}
        />
      }
    />
  );
}
