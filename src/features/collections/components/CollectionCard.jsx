import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { RecordCard } from '../../records/components/RecordCard';
import { getRecordName } from '../../records/utils/recordTypes';
import { PAYMENT_MODES } from '../utils/paymentModes';

/** @param {{collection: import('../../../api/schema').components['schemas']['Collection']}} props */
export function CollectionCard({ collection }) {
  const { user } = useSession();
  const { formatDay } = useFormatters();
  const { mode, reference, collectedOn } = collection;

  return (
    <RecordCard
      entityType="collection"
      record={collection}
      title={collection.dealerName}
      subtitle={`${getRecordName('collection', collection, user.role)} · ${formatDay(collectedOn)}`}
      amount={collection.amount}
      summary={[PAYMENT_MODES[mode].label, reference]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}
