import { StyleSheet, View } from 'react-native';

import { ChipGroup, IconLabel, TextButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { NO_FILTERS } from '../hooks/useListFilters';
import { describeDateRange } from '../utils/describeDateRange';

const ALL_STATUSES = 'all';

/** The row of status chips, and a line for filters that no single chip shows. */
export function RecordFilterChips({ statusOptions, filters, onChange }) {
  const { formatDay } = useFormatters();
  const { status } = filters;
  const hasSeveralStatuses = status.length > 1;

  const statusText = statusOptions
    .filter(option => hasSeveralStatuses && status.includes(option.value))
    .map(option => option.label)
    .join(', ');
  const dateText = describeDateRange(filters, formatDay);
  const summary = [statusText, dateText].filter(Boolean).join(' · ');

  return (
    <View>
      <ChipGroup
        isScrollable
        accessibilityLabel="Status"
        options={[{ value: ALL_STATUSES, label: 'All' }, ...statusOptions]}
        value={hasSeveralStatuses ? null : (status[0] ?? ALL_STATUSES)}
        onChange={value =>
          onChange({ status: value === ALL_STATUSES ? [] : [value] })
        }
      />
      {summary !== '' && (
        <View style={styles.summary}>
          <View style={styles.summaryText}>
            <IconLabel
              icon="funnel-outline"
              text={summary}
              color="textSecondary"
            />
          </View>
          <TextButton
            label="Clear"
            accessibilityLabel="Clear status and dates"
            onPress={() => onChange(NO_FILTERS)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  summaryText: { flex: 1 },
});
