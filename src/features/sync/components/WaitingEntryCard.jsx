import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  CardFooter,
  ProgressBar,
  TextButton,
  useIsCompact,
} from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import { useEntryActions } from '../hooks/useEntryActions';
import { useEntries, useUploadProgress } from '../hooks/useQueue';
import { getWaitingText } from '../utils/entryText';
import { EntryRow } from './EntryRow';

/** @param {{entry: import('../../../store/queue/entries').QueueEntry}} props */
export function WaitingEntryCard({ entry }) {
  const { user } = useSession();
  const isCompact = useIsCompact();
  const entries = useEntries();
  const isOnline = useIsOnline();
  const progress = useUploadProgress(entry.id);
  const { openRecord, confirmDiscard, suspendEntry } = useEntryActions(entry);
  // The server may already have an entry that has been attempted.
  const canDiscard = entry.status === 'pending';
  const canSuspend = isOnline && entry.error !== null && progress === null;

  return (
    <Card>
      <EntryRow entry={entry} user={user} onPress={openRecord} />
      {progress === null ? (
        <CardFooter
          left={
            <AppText variant="caption" color="textSecondary">
              {getWaitingText(entry, entries, isOnline)}
            </AppText>
          }
          right={
            canDiscard ? (
              <TextButton
                label="Discard"
                color="error"
                onPress={confirmDiscard}
                style={!isCompact && styles.discard}
              />
            ) : null
          }
        />
      ) : (
        <View style={styles.section}>
          <ProgressBar progress={progress} accessibilityLabel="Uploading" />
        </View>
      )}
      {canSuspend ? (
        <Button
          label="Set aside"
          icon="pause-circle-outline"
          variant="tonal"
          onPress={suspendEntry}
          style={styles.section}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  discard: { marginVertical: -spacing.cardGap },
  section: { marginTop: spacing.md },
});
