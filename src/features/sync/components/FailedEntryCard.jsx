import { StyleSheet } from 'react-native';

import { Banner, Button, ButtonRow, Card } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { useEntryActions } from '../hooks/useEntryActions';
import { getFailureText } from '../utils/entryText';
import { EntryRow } from './EntryRow';
import { PriceChanges } from './PriceChanges';

export function FailedEntryCard({ entry }) {
  const formatters = useFormatters();
  const actions = useEntryActions(entry);
  const hasPriceChanges = entry.error.code === 'price_changed';
  const canEdit = entry.kind === 'record' && entry.method !== 'DELETE';

  return (
    <Card style={styles.card}>
      <EntryRow
        entry={entry}
        formatters={formatters}
        onPress={actions.openRecord}
      />
      <Banner tone="error" message={getFailureText(entry)} />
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
            variant={canEdit ? 'secondary' : 'primary'}
            onPress={actions.retryEntry}
          />
        )}
        {canEdit ? (
          <Button
            label="Edit"
            variant={hasPriceChanges ? 'secondary' : 'primary'}
            onPress={actions.editRecord}
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
