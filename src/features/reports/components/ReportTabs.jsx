import { ScrollView } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';

/** @param {{options: {value: string, label: string}[], value: string, onChange: (value: string) => void}} props */
export function ReportTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      accessibilityRole="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={1.5}
              color={isSelected ? 'brand' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brand },
}));
