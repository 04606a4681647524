import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  CardRow,
  Divider,
  IconLabel,
  useIsCompact,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { CHANGE_FIELDS } from '../utils/importTypes';

/** @param {{error: import('../../../api/schema').components['schemas']['ImportError']}} props */
export function ErrorRow({ error }) {
  return (
    <Card accessible style={styles.lines}>
      <IconLabel
        icon="alert-circle-outline"
        color="error"
        text={error.row === 0 ? 'This file' : `Row ${error.row}`}
      />
      {error.message.split('\n').map(cause => (
        <AppText key={cause}>{cause}</AppText>
      ))}
    </Card>
  );
}

/** @param {{icon: string, change: import('../../../api/schema').components['schemas']['ImportChange']}} props */
export function ChangeRow({ icon, change }) {
  return (
    <Card accessible>
      <CardRow
        icon={icon}
        title={change.name}
        subtitle={`${change.detail} · Row ${change.row}`}
      />
      {change.fields.length > 0 && <Divider style={styles.divider} />}
      <View style={styles.lines}>
        {change.fields.map(fieldChange => (
          <FieldChange key={fieldChange.field} {...fieldChange} />
        ))}
      </View>
    </Card>
  );
}

function FieldChange({ field, before, after }) {
  const { formatTrimmedMoney } = useFormatters();
  const isCompact = useIsCompact();
  const { label, isAmount } = CHANGE_FIELDS[field];
  // Non-breaking spaces keep a phone number on one line.
  const formatValue = value =>
    isAmount ? formatTrimmedMoney(value) : value.replaceAll(' ', '\u00A0');

  return (
    <View style={!isCompact && styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" isTabular style={!isCompact && styles.value}>
        {before !== '' && (
          <AppText variant="caption" color="textSecondary">
            {`${formatValue(before)} → `}
          </AppText>
        )}
        {formatValue(after)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  divider: { marginVertical: spacing.cardGap },
  field: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
