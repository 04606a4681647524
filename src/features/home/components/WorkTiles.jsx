import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Card,
  Entrance,
  HeaderGradient,
  Icon,
  useIsCompact,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing } from '../../../theme';

// On a narrower phone the longest title fits on one line only without its icon.
const MIN_WIDTH_FOR_ICON = 360;

export function WorkTiles({ tiles }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <Entrance
          key={tile.title}
          index={index}
          style={isCompact ? styles.fullCell : styles.halfCell}
        >
          <WorkTile {...tile} />
        </Entrance>
      ))}
    </View>
  );
}

function WorkTile({ title, icon, count, amount, statuses, routeName }) {
  const navigation = useNavigation();
  const { formatQuantity, formatTrimmedMoney } = useFormatters();
  const { width } = useWindowDimensions();
  const amountText =
    amount > 0 ? formatTrimmedMoney(Math.round(amount)) : undefined;

  return (
    <Card
      accessibilityLabel={`${title}: ${count}`}
      accessibilityHint={amountText}
      onPress={() =>
        navigation.navigate(routeName, { title, filters: { status: statuses } })
      }
      style={styles.tile}
    >
      <HeaderGradient style={styles.header}>
        {width >= MIN_WIDTH_FOR_ICON ? (
          <Icon name={icon} size={16} color="onHeader" isInline />
        ) : null}
        <AppText variant="label" color="onHeader" style={styles.title}>
          {title}
        </AppText>
      </HeaderGradient>
      <View style={styles.body}>
        <View style={styles.figures}>
          <AppText variant="display">{formatQuantity(count)}</AppText>
          {amountText ? (
            <AppText variant="caption" color="textSecondary">
              {amountText}
            </AppText>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { flexBasis: '100%' },
  tile: { flexGrow: 1, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.cardGap,
    paddingRight: spacing.xs,
    paddingVertical: 7,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  title: { flex: 1, letterSpacing: -0.15 },
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
