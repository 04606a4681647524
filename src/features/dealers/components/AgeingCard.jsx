import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing, useTheme } from '../../../theme';

const BUCKET_TONES = ['brand', 'info', 'warning', 'error'];
// Below this width, or with a longer amount, the legend has two columns instead of four.
const MIN_SINGLE_ROW_WIDTH = 375;
const MAX_SINGLE_ROW_AMOUNT_LENGTH = 10;

function describeDays({ fromDays, toDays }) {
  return toDays === null ? `Over ${fromDays - 1}` : `${fromDays}–${toDays}`;
}

/** @param {{buckets: import('../../../api/schema').components['schemas']['AgeingBucket'][]}} props */
export function AgeingCard({ buckets }) {
  const { colors } = useTheme();
  const { formatTrimmedMoney } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const segments = buckets.map((bucket, index) => ({
    days: describeDays(bucket),
    amount: bucket.amount,
    amountText: formatTrimmedMoney(bucket.amount),
    color:
      bucket.amount > 0
        ? colors.tones[BUCKET_TONES[index]].text
        : colors.textSecondary,
  }));
  const largestAmount = Math.max(...buckets.map(bucket => bucket.amount));
  const isSingleRow =
    width / fontScale >= MIN_SINGLE_ROW_WIDTH &&
    segments.every(
      ({ amountText }) => amountText.length <= MAX_SINGLE_ROW_AMOUNT_LENGTH,
    );

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" accessibilityRole="header">
        Age of dues
      </AppText>
      <View style={styles.bar}>
        {segments
          .filter(({ amount }) => amount > 0)
          .map(({ days, amount, color }) => (
            <View
              key={days}
              style={[
                styles.segment,
                { flexGrow: amount / largestAmount, backgroundColor: color },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ days, amountText, color }, index) => (
          <View
            key={days}
            accessible
            accessibilityLabel={`${days} days: ${amountText}`}
            style={!isSingleRow && styles.column}
          >
            <AppText variant="caption" color={color}>
              {index === 0 ? `${days} days` : days}
            </AppText>
            <AppText variant="label">{amountText}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, minWidth: 6, borderRadius: radii.full },
  column: { minWidth: '48%' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
