import { View } from 'react-native';

import { AppText, Icon, Touchable, useIsCompact } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles, fonts, radii, spacing } from '../../../theme';
import { useQuantityFormatter } from '../../orders/hooks/useQuantityFormatter';
import { useRecordCountFormatter } from '../hooks/useRecordCountFormatter';
import { formatShare, getBarPercent } from '../utils/figures';
import { getGroupLabel, GROUPINGS } from '../utils/reportTypes';

/** One bar of a horizontal chart, with its exact figures as text. */
export function GroupRow({
  entityType,
  groupBy,
  group,
  maxAmount,
  totalAmount,
  onPress,
}) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatTrimmedMoney } = useFormatters();
  const formatRecordCount = useRecordCountFormatter(entityType);
  const formatLineQuantity = useQuantityFormatter();
  const label = getGroupLabel(groupBy, group);
  const amount = formatTrimmedMoney(group.amount);
  const share = formatShare(group.amount, totalAmount);
  const quantityText =
    group.qty === undefined
      ? 'Sold in different units'
      : formatLineQuantity({ qty: group.qty, unit: group.detail });
  const caption = [
    GROUPINGS[groupBy].getDetail?.(group),
    groupBy === 'product' ? quantityText : formatRecordCount(group.count),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      accessibilityLabel={`${label}, ${amount}, ${share} of the total, ${caption}`}
      hitSlop={spacing.xs}
      onPress={() => onPress(group)}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={!isCompact && styles.heading}>
          <AppText variant="bodyStrong" style={!isCompact && styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" isTabular style={styles.amount}>
            {amount}
          </AppText>
        </View>
        <View
          style={[
            styles.bar,
            { width: `${getBarPercent(group.amount, maxAmount)}%` },
          ]}
        />
        <View style={styles.captions}>
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {caption}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {share}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, gap: 5 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1, flexBasis: 105 },
  amount: { fontFamily: fonts.bold },
  bar: {
    minWidth: 2,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  captions: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
}));
