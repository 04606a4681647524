import { StyleSheet, View } from 'react-native';

import { ChipGroup, DateRangeSheet, useDisclosure } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { STATEMENT_PERIODS } from '../utils/statementPeriods';

const OPTIONS = [
  ...Object.entries(STATEMENT_PERIODS).map(([value, { label }]) => ({
    value,
    label,
  })),
  { value: 'custom', label: 'Dates', icon: 'calendar-outline' },
];

/** `period` is `{name, range}`, where `name` is a key of `STATEMENT_PERIODS` or 'custom'. */
export function StatementPeriodChips({ period, onChange }) {
  const { getToday } = useFormatters();
  const sheet = useDisclosure();
  const today = getToday();

  function selectPeriod(name) {
    if (name === 'custom') {
      sheet.open();
    } else {
      onChange({ name, range: STATEMENT_PERIODS[name].getRange(today) });
    }
  }

  return (
    <View style={styles.fullWidth}>
      <ChipGroup
        isScrollable
        accessibilityLabel="Period"
        options={OPTIONS}
        value={period.name}
        onChange={selectPeriod}
      />
      <DateRangeSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        range={period.range}
        today={today}
        maxDate={today}
        onApply={range =>
          onChange({ name: range.from ? 'custom' : 'all', range })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
});
