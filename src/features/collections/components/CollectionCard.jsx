import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { RecordCard } from '../../records/components/RecordCard';
import {
  describeCreator,
  getRecordName,
} from '../../records/utils/recordTypes';
import { PAYMENT_MODES } from '../utils/paymentModes';

/**
 * Leads with the dealer, or with the payment mode where every collection is the same
 * dealer's: for a dealer user, and in a list filtered by `dealerId`.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Collection']} props.collection
 * @param {{dealerId?: string}} [props.filters] The fixed filters of the list.
 */
export function CollectionCard({ collection, filters = {} }) {
  const { user } = useSession();
  const { formatDay } = useFormatters();
  const { mode, reference, collectedOn } = collection;
  const { label, icon } = PAYMENT_MODES[mode];
  const isSingleDealer = Boolean(user.dealerId ?? filters.dealerId);
  const content = isSingleDealer
    ? {
        icon,
        title: label,
        summary: reference
          ? `Ref. ${reference}`
          : describeCreator(collection, user),
      }
    : {
        title: collection.dealerName,
        summary: `${label} · ${reference || describeCreator(collection, user)}`,
      };

  return (
    <RecordCard
      entityType="collection"
      record={collection}
      subtitle={`${getRecordName('collection', collection, user.role)} · ${formatDay(collectedOn)}`}
      amount={collection.amount}
      {...content}
    />
  );
}
