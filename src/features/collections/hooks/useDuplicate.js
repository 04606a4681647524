import { useWatch } from 'react-hook-form';

import { useRecordList } from '../../../hooks/useRecordList';
import { buildCollectionInput } from '../utils/collectionForm';
import { findDuplicate } from '../utils/findDuplicate';

/** The result of `findDuplicate` for the current input of the form that edits `collectionId`. */
export function useDuplicate(control, collectionId) {
  const input = buildCollectionInput(useWatch({ control }));
  const { dealerId, reference, collectedOn } = input;
  // Two queries, because a duplicate may be older than the cached collections.
  const byReference = useRecordList(
    'collection',
    { dealerId, q: reference },
    { shouldFetch: Boolean(dealerId && reference) },
  );
  const byDate = useRecordList(
    'collection',
    { dealerId, from: collectedOn, to: collectedOn },
    { shouldFetch: Boolean(dealerId) },
  );

  return findDuplicate({ ...input, id: collectionId }, [
    ...byReference.records,
    ...byDate.records,
  ]);
}
