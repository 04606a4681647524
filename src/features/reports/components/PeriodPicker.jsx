import { StyleSheet, View } from 'react-native';

import { ChipGroup, DateRangeSheet, useDisclosure } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

const CUSTOM = { value: 'custom', label: 'Dates', icon: 'calendar-outline' };
const NO_RANGE = {};

/** Chooses one of `periods`, or any dates. A period is `{value, range}`. */
export function PeriodPicker({ periods, period, onChange }) {
  const { getToday } = useFormatters();
  const sheet = useDisclosure();
  const today = getToday();

  function selectPeriod(value) {
    if (value === CUSTOM.value) {
      sheet.open();
    } else {
      onChange(periods.find(preset => preset.value === value));
    }
  }

  return (
    <View style={styles.fullWidth}>
      <ChipGroup
        isScrollable
        accessibilityLabel="Period"
        options={[...periods, CUSTOM]}
        value={period.value}
        onChange={selectPeriod}
      />
      <DateRangeSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        range={period.value === CUSTOM.value ? period.range : NO_RANGE}
        today={today}
        maxDate={today}
        onApply={range => onChange({ ...CUSTOM, range })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
});
