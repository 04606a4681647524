import { useState } from 'react';

import { EmptyState } from '../../../components';
import { useRecordList } from '../../../hooks/useRecordList';
import { OrderCard } from '../../orders/components/OrderCard';
import { PLACED_STATUSES } from '../../orders/utils/orderStatuses';
import { PickerScreen } from '../../records/components/PickerScreen';
import { useCloseModal } from '../../records/hooks/useModalResult';

/** Returns the ID of one of the dealer's submitted orders, queued ones included. */
export function OrderPickerScreen({ route }) {
  const closeModal = useCloseModal();
  const [searchText, setSearchText] = useState('');
  const orders = useRecordList('order', {
    dealerId: route.params.dealerId,
    status: PLACED_STATUSES,
    q: searchText,
  });

  return (
    <PickerScreen
      title="Link an order"
      searchPlaceholder="Order number or product"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={orders}
      items={orders.records}
      renderItem={({ item: order }) => (
        <OrderCard order={order} onPress={() => closeModal(order.id)} />
      )}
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
