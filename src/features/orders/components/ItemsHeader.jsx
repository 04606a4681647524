import { SectionHeader } from '../../../components';
import { useProducts } from '../../../hooks/useMasterData';
import { useRecordList } from '../../../hooks/useRecordList';
import { PLACED_STATUSES } from '../utils/orderStatuses';
import { repeatOrder } from '../utils/repeatOrder';

/** The heading of the form's lines. `onRepeat` receives a result of `repeatOrder`. */
export function ItemsHeader({ lineCount, dealerId, onRepeat }) {
  const title = lineCount > 0 ? `Items (${lineCount})` : 'Items';

  return dealerId && onRepeat ? (
    <RepeatHeader title={title} dealerId={dealerId} onRepeat={onRepeat} />
  ) : (
    <SectionHeader title={title} />
  );
}

function RepeatHeader({ title, dealerId, onRepeat }) {
  const products = useProducts();
  const [lastOrder] = useRecordList('order', {
    dealerId,
    status: PLACED_STATUSES,
  }).records;
  const canRepeat = lastOrder && products.items.length > 0;

  return (
    <SectionHeader
      title={title}
      actionLabel={canRepeat ? 'Repeat last order' : undefined}
      onAction={() => onRepeat(repeatOrder(lastOrder, products.items))}
    />
  );
}
