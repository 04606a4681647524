import { StyleSheet } from 'react-native';

import { Banner, Button, ButtonRow, Card } from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { hasInconclusiveFailure } from '../../../store/queue/entries';
import { spacing } from '../../../theme';
import { useEntryActions } from '../hooks/useEntryActions';
import { useCachedRecord } from '../hooks/useQueue';
import { getFailureText } from '../utils/entryText';
import { EntryRow } from './EntryRow';
import { PriceChanges } from './PriceChanges';

/** @param {{entry: import('../../../store/queue/entries').QueueEntry}} props */
export function FailedEntryCard({ entry }) {
  const { user } = useSession();
  const actions = useEntryActions(entry);
  const cachedRecord = useCachedRecord(entry);
  const hasPriceChanges = entry.error.code === 'price_changed';
  const canEdit =
    entry.kind === 'record' &&
    entry.method !== 'DELETE' &&
    entry.error.code !== 'stale_record';
  const isEditNeeded =
    canEdit && !hasPriceChanges && !hasInconclusiveFailure(entry);

  return (
    <Card style={styles.card}>
      <EntryRow entry={entry} user={user} onPress={actions.openRecord} />
      <Banner tone="error" message={getFailureText(entry, cachedRecord)} />
      {hasPriceChanges ? (
        <>
          <PriceChanges
            lines={entry.preview.lines}
            priceChanges={entry.error.priceChanges}
          />
          <Button
            label={
              entry.body.shouldSubmit ? 'Accept and submit' : 'Accept and save'
            }
            onPress={actions.acceptPrices}
          />
        </>
      ) : null}
      <ButtonRow>
        <Button
          label="Discard"
          variant="danger"
          onPress={actions.confirmDiscard}
        />
        {hasPriceChanges ? null : (
          <Button
            label="Retry"
            variant={isEditNeeded ? 'secondary' : 'primary'}
            onPress={actions.retryEntry}
          />
        )}
        {canEdit ? (
          <Button
            label="Edit"
            variant={isEditNeeded ? 'primary' : 'secondary'}
            onPress={actions.editRecord}
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
