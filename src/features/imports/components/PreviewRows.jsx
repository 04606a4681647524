import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  CardRow,
  Divider,
  IconLabel,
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
  const { label, isAmount } = CHANGE_FIELDS[field];
  const format = value => (isAmount ? formatTrimmedMoney(value) : value);

  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" align="right" isTabular style={styles.value}>
        {before !== '' && (
          <AppText variant="caption" color="textSecondary">
            {`${format(before)} → `}
          </AppText>
        )}
        {format(after)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  divider: { marginVertical: spacing.cardGap },
  field: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  value: { flex: 1 },
});
