import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState, Screen } from '../../../components';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useRecord } from '../../../hooks/useRecord';
import { useRecordType } from '../hooks/useRecordType';
import { RecordPlaceholder } from './RecordPlaceholder';

/**
 * Loads what a form starts from, then renders `children({record, source, draft})`.
 * `record` is the one being edited (route param `id`), `source` the one that a new
 * record copies (`sourceId`), and `draft` the autosaved input.
 */
export function RecordFormLoader({ entityType, sourceId, children }) {
  const { id, dealerId, orderId } = useRoute().params ?? {};
  const loadedId = id ?? sourceId;
  const query = useRecord(entityType, loadedId);
  // Each starting point has its own key, so one never overwrites another's input.
  const draftKey = [entityType, id ?? 'new', sourceId ?? orderId ?? dealerId]
    .filter(Boolean)
    .join(':');
  const draft = useFormDraft(draftKey);

  // Saving changes the record's status and actions while its form is still open.
  const [initialRecord, setInitialRecord] = useState(null);
  if (query.record && !initialRecord) {
    setInitialRecord(query.record);
  }

  if (draft.isRestoring || (loadedId && !initialRecord)) {
    return <RecordPlaceholder entityType={entityType} query={query} />;
  }
  if (!id) {
    return children({ source: initialRecord, draft });
  }
  if (!initialRecord.allowedActions.includes('edit')) {
    return <LockedRecord entityType={entityType} />;
  }
  return children({ record: initialRecord, draft });
}

function LockedRecord({ entityType }) {
  const navigation = useNavigation();
  const { label, noun } = useRecordType(entityType);

  return (
    <Screen title={label}>
      <EmptyState
        icon="lock-closed-outline"
        title={`This ${noun} can't be edited now`}
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
