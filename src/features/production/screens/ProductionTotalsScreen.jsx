import {
  Card,
  CardRow,
  EmptyState,
  PagedList,
  Screen,
  SkeletonList,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQuantityFormatter } from '../../orders/hooks/useQuantityFormatter';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useProductionTotals } from '../hooks/useProductionTotals';
import { UNPRODUCED_STAGES } from '../utils/stages';

export function ProductionTotalsScreen({ navigation }) {
  const totals = useProductionTotals();
  const { formatCount } = useFormatters();
  const formatLineQuantity = useQuantityFormatter();

  function openOrders({ productId, productName }) {
    navigation.navigate('OrderList', {
      title: productName,
      filters: { status: UNPRODUCED_STAGES, productId },
    });
  }

  return (
    <Screen
      title="To produce"
      subtitle="Approved and in production"
      banner={<SyncBanner />}
    >
      <PagedList
        {...getPagedListProps(totals)}
        items={totals.items}
        keyExtractor={total => `${total.productId}:${total.unit}`}
        renderItem={({ item }) => (
          <Card onPress={() => openOrders(item)}>
            <CardRow
              icon="cube-outline"
              title={item.productName}
              subtitle={`In ${formatCount(item.orderCount, 'order')}`}
              value={formatLineQuantity(item)}
            />
          </Card>
        )}
        skeleton={<SkeletonList hasFooter={false} />}
        empty={
          <EmptyState
            icon="layers-outline"
            title="Nothing to produce"
            message="The products of approved orders will add up here."
          />
        }
      />
    </Screen>
  );
}
