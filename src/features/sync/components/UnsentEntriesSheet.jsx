import { AppText, Button, Card, CardFooter, Sheet } from '../../../components';
import { createFormatters } from '../../../hooks/useFormatters';
import { useShareEntries } from '../hooks/useShareEntries';
import { listEntryDetails } from '../utils/shareText';
import { EntryRow } from './EntryRow';

/** Shows the queue of a `user` who cannot send it now, and lets them share it. */
export function UnsentEntriesSheet({ isOpen, onClose, user, entries }) {
  const formatters = createFormatters(user.company);
  const shareEntries = useShareEntries(user, entries);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Not sent yet"
      footer={
        <Button label="Share" icon="share-outline" onPress={shareEntries} />
      }
    >
      {entries.map(entry => {
        const details = listEntryDetails(entry, formatters).join('\n');
        return (
          <Card key={entry.id}>
            <EntryRow entry={entry} user={user} />
            {details ? (
              <CardFooter
                left={
                  <AppText variant="caption" color="textSecondary">
                    {details}
                  </AppText>
                }
              />
            ) : null}
          </Card>
        );
      })}
    </Sheet>
  );
}
