import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components';
import { useRecordList } from '../../../hooks/useRecordList';
import { buildCollectionInput } from '../utils/collectionForm';
import { findDuplicate } from '../utils/findDuplicate';

const MATCH_TEXTS = {
  reference: 'Same reference',
  amount_and_date: 'Same amount and date',
};

/** Warns, without blocking, when the form seems to repeat one of the dealer's collections. */
export function DuplicateWarning({ control, collectionId }) {
  const input = buildCollectionInput(useWatch({ control }));
  return (
    input.dealerId && <DuplicateBanner input={{ ...input, id: collectionId }} />
  );
}

function DuplicateBanner({ input }) {
  const navigation = useNavigation();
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
  const name = collection.number ?? 'an unsent payment';
  return (
    <Banner
      icon="copy-outline"
      message={`Duplicate? ${MATCH_TEXTS[match]}\nas ${name}`}
      actionLabel="View"
      onAction={() =>
        navigation.navigate('CollectionDetail', { id: collection.id })
      }
    />
  );
}
