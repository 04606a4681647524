import { StyleSheet, View } from 'react-native';

import { AppText, Card, useIsCompact } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

/** A tile for each `{value, label, count, color}` of `sections`. A tile with rows shows them when pressed. */
export function PreviewCounts({ sections, value, onChange }) {
  const { formatQuantity } = useFormatters();
  const isCompact = useIsCompact();

  return (
    <View accessibilityRole="tablist" style={!isCompact && styles.row}>
      {sections.map(section => (
        <Card
          key={section.value}
          accessibilityRole="tab"
          accessibilityLabel={`${section.label}: ${section.count}`}
          aria-selected={section.value === value}
          disabled={section.count === 0}
          isSelected={section.value === value}
          onPress={() => onChange(section.value)}
          style={[styles.tile, isCompact ? styles.stacked : styles.fill]}
        >
          <AppText
            variant="title"
            color={section.count > 0 ? section.color : 'textSecondary'}
          >
            {formatQuantity(section.count)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {section.label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  tile: { padding: spacing.md },
  fill: { flex: 1 },
  stacked: { marginBottom: spacing.xs },
});
