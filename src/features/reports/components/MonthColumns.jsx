import { View } from 'react-native';

import { AppText, Card, Touchable } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles, spacing } from '../../../theme';
import { formatMonth } from '../../../utils/dates';
import { useRecordCountFormatter } from '../hooks/useRecordCountFormatter';
import {
  formatShortAmount,
  getBarPercent,
  getMaxAmount,
} from '../utils/figures';
import { formatRange, getMonthRange } from '../utils/periods';

const MAX_BAR_HEIGHT = 112;
const MAX_LABEL_SCALE = 1.2;

/** A column chart of `months`, in which those that overlap `range` stand out. */
export function MonthColumns({ entityType, months, range, onPress }) {
  const styles = useStyles();
  const { currencySymbol } = useFormatters();
  const maxAmount = getMaxAmount(months);
  const chartRange = getMonthRange(months.at(-1).key, months.length);

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {`${formatRange(chartRange)} · in ${currencySymbol}`}
      </AppText>
      <View style={styles.columns}>
        {months.map(month => (
          <MonthColumn
            key={month.key}
            entityType={entityType}
            month={month}
            barHeight={
              (getBarPercent(month.amount, maxAmount) / 100) * MAX_BAR_HEIGHT
            }
            isInRange={getMonthRange(month.key).to >= range.from}
            onPress={onPress}
          />
        ))}
      </View>
    </Card>
  );
}

function MonthColumn({ entityType, month, barHeight, isInRange, onPress }) {
  const styles = useStyles();
  const { currency } = useCompany();
  const { formatTrimmedMoney } = useFormatters();
  const formatRecordCount = useRecordCountFormatter(entityType);
  const name = formatMonth(month.key);
  const labelProps = {
    variant: 'caption',
    color: isInRange ? 'textPrimary' : 'textSecondary',
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  };

  return (
    <Touchable
      accessibilityLabel={`${name}, ${formatTrimmedMoney(month.amount)}, ${formatRecordCount(month.count)}`}
      onPress={() => onPress(month)}
      style={styles.column}
    >
      <AppText {...labelProps}>
        {formatShortAmount(month.amount, currency)}
      </AppText>
      <View
        style={[styles.bar, !isInRange && styles.faded, { height: barHeight }]}
      />
      <View style={styles.axis}>
        <AppText {...labelProps}>{name.slice(0, 3)}</AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, justifyContent: 'flex-end' },
  bar: {
    width: '62%',
    maxWidth: 40,
    alignSelf: 'center',
    marginTop: spacing.xs,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.brand,
  },
  faded: { opacity: 0.35 },
  axis: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
