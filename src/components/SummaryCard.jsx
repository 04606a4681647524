import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderGradient } from './HeaderGradient';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

/** @param {{ label: string, amount: string, stats?: { label: string, value: string, onPress?: () => void }[], aside?: import('react').ReactNode }} props */
export function SummaryCard({ label, amount, stats = [], aside }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <HeaderGradient style={styles.card}>
      <View style={styles.top}>
        <View accessible style={styles.headline}>
          <AppText variant="overline" color="onHeaderSecondary">
            {label}
          </AppText>
          <AppText
            variant="display"
            color="onHeaderAmount"
            adjustsFontSizeToFit
            numberOfLines={1}
          >
            {amount}
          </AppText>
        </View>
        {aside}
      </View>
      {stats.length > 0 ? (
        <View style={styles.statsClip}>
          <View style={isCompact ? styles.statLines : styles.stats}>
            {stats.map(stat => (
              <Stat
                key={stat.label}
                {...stat}
                style={isCompact ? styles.statLine : styles.stat}
              />
            ))}
          </View>
        </View>
      ) : null}
    </HeaderGradient>
  );
}

function Stat({ label, value, onPress, style }) {
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress: () => onPress(),
    hitSlop: spacing.xs,
  };
  return (
    <Container
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={style}
      {...pressProps}
    >
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onHeader">
        {value}
      </AppText>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.summary },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  headline: { flexShrink: 1, gap: spacing.xs },
  statsClip: {
    overflow: 'hidden',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onHeaderMuted,
  },
  // The negative margin clips the left border of the first stat on each wrapped line.
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginLeft: -spacing.cardGap - 1,
    marginRight: -spacing.xs,
  },
  statLines: { gap: spacing.xs },
  statLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  stat: {
    maxWidth: '100%',
    flexGrow: 1,
    paddingLeft: spacing.cardGap,
    paddingRight: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.onHeaderMuted,
  },
}));
