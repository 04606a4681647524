import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordList } from '../../../hooks/useRecordList';
import { buildCollectionInput } from '../utils/collectionForm';
import { findDuplicate } from '../utils/findDuplicate';

const MATCH_TEXTS = {
  reference: 'the same reference',
  amount_and_date: 'the same amount and date',
};

/** Warns, without blocking, when the form seems to repeat one of the dealer's collections. */
export function DuplicateWarning({ collectionId }) {
  const input = buildCollectionInput(useWatch());
  return (
    input.dealerId && <DuplicateBanner input={{ ...input, id: collectionId }} />
  );
}

function DuplicateBanner({ input }) {
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useFormatters();
  const { dealerId, reference, collectedOn } = input;
  // Two queries, because a duplicate may be older than the cached collections.
  const byReference = useRecordList('collection', { dealerId, q: reference });
  const byDate = useRecordList('collection', {
    dealerId,
    from: collectedOn,
    to: collectedOn,
  });

  const duplicate = findDuplicate(input, [
    ...byReference.records,
    ...byDate.records,
  ]);
  if (!duplicate) {
    return null;
  }

  const { collection, match } = duplicate;
  const name = collection.number ?? 'A payment on this phone';
  const amountText = formatMoney(collection.amount, {
    shouldOmitZeroFraction: true,
  });
  return (
    <Banner
      icon="copy-outline"
      title="This may be a duplicate"
      message={`${name} has ${MATCH_TEXTS[match]}: ${amountText} on ${formatDate(collection.collectedOn)}.`}
      actionLabel="View"
      onAction={() =>
        navigation.push('CollectionDetail', { id: collection.id })
      }
    />
  );
}
