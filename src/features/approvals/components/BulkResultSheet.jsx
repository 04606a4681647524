import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  CardList,
  CardRow,
  getStatusLabel,
  IconLabel,
  Sheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { describeItem } from '../utils/describeItem';

/** Lists the result of each item of a batch, failures first. */
export function BulkResultSheet({ isOpen, onClose, results }) {
  const failures = results.filter(({ error }) => error);
  const successes = results.filter(({ error }) => !error);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`${successes.length} of ${results.length} approved`}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <CardList>
        {[...failures, ...successes].map(({ item, error }) => (
          <ResultRow key={item.id} item={item} error={error} />
        ))}
      </CardList>
    </Sheet>
  );
}

function ResultRow({ item, error }) {
  const { title, subtitle, value } = describeItem(item, useFormatters());
  const outcome = error
    ? getErrorMessage(error)
    : getStatusLabel(RECORD_TYPES[item.entityType].approvedStatus);

  return (
    <View
      accessible
      accessibilityLabel={`${title}, ${subtitle}, ${outcome}`}
      style={styles.row}
    >
      <CardRow title={title} subtitle={subtitle} value={value} />
      <IconLabel
        icon={error ? 'alert-circle' : 'checkmark-circle'}
        color={error ? 'error' : 'success'}
        text={outcome}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
