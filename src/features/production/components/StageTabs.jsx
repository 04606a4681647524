import { ScrollView, useWindowDimensions } from 'react-native';

import {
  AppText,
  getStatusColors,
  getStatusLabel,
  Touchable,
} from '../../../components';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { STAGES } from '../utils/stages';

// Below this width, the four tabs fit only with less padding.
const MIN_PADDED_WIDTH = 375;

/** `counts` maps a stage to its number of orders, and is empty while they load. */
export function StageTabs({ counts, selectedStage, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WIDTH;

  return (
    <ScrollView
      horizontal
      accessibilityRole="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={[styles.tabs, isNarrow && styles.narrowTabs]}
    >
      {Object.keys(STAGES).map(stage => {
        const isSelected = stage === selectedStage;
        const label = getStatusLabel(stage);
        return (
          <Touchable
            key={stage}
            accessibilityRole="tab"
            accessibilityLabel={`${label} ${counts[stage] ?? ''}`.trim()}
            aria-selected={isSelected}
            onPress={() => onSelect(stage)}
            style={[
              styles.tab,
              isNarrow && styles.narrowTab,
              isSelected && styles.selectedTab,
            ]}
          >
            <AppText
              variant="amount"
              color={
                isSelected ? 'onPrimary' : getStatusColors(colors, stage).text
              }
            >
              {counts[stage] ?? '–'}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  narrowTabs: { gap: spacing.xs },
  narrowTab: { alignItems: 'center', paddingHorizontal: spacing.xs },
  selectedTab: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
