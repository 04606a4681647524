import { CollectionCard } from '../../collections/components/CollectionCard';
import { ExpenseCard } from '../../expenses/components/ExpenseCard';
import { OrderCard } from '../../orders/components/OrderCard';

export function AttentionCard({ item: { entityType, record } }) {
  switch (entityType) {
    case 'order':
      return <OrderCard order={record} />;
    case 'collection':
      return <CollectionCard collection={record} />;
    default:
      return <ExpenseCard expense={record} />;
  }
}
