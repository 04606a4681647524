import { View } from 'react-native';
import { Touchable, useIsCompact } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles, spacing } from '../../../theme';
import { formatMonth } from '../../../utils/dates';

const CHART_HEIGHT = 48;
const MIN_BAR_HEIGHT = 4;

/** Approved orders by month, oldest first, with the current month highlighted. */
export function MonthBars({ months, onPress }) {
  const styles = useStyles();
  // Large text moves the chart to a line of its own, which the bars then fill.
  const isCompact = useIsCompact();
  const { formatTrimmedMoney } = useFormatters();
  const maxAmount = Math.max(...months.map(({ amount }) => amount), 1);
  const description = months
    .map(
      ({ month, amount }) =>
        `${formatMonth(month)}: ${formatTrimmedMoney(amount)}`,
    )
    .join(', ');

  return (
    <Touchable
      accessibilityHint="Opens the reports"
      onPress={onPress}
      accessibilityLabel={`Approved orders by month. ${description}`}
      style={styles.chart}
    >
      {months.map(({ month, amount }, index) => (
        <View
          key={month}
          style={[
            styles.bar,
            !isCompact && styles.narrowBar,
            index === months.length - 1 && styles.currentBar,
            {
              height: Math.max(
                (amount / maxAmount) * CHART_HEIGHT,
                MIN_BAR_HEIGHT,
              ),
            },
          ]}
        />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: {
    flexGrow: 1,
    flexBasis: 52,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    flex: 1,
    borderRadius: 3,
    backgroundColor: colors.onHeaderMuted,
  },
  narrowBar: { maxWidth: 12 },
  currentBar: { backgroundColor: colors.onHeaderAmount },
}));
