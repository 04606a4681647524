import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

/** A tile for each `{value, label, count, color}` of `sections`. A tile with rows shows them when pressed. */
export function PreviewCounts({ sections, value, onChange }) {
  const { formatQuantity } = useFormatters();

  return (
    <View accessibilityRole="tablist" style={styles.row}>
      {sections.map(section => (
        <Card
          key={section.value}
          accessibilityRole="tab"
          accessibilityLabel={`${section.label}: ${section.count}`}
          aria-selected={section.value === value}
          disabled={section.count === 0}
          isSelected={section.value === value}
          onPress={() => onChange(section.value)}
          style={styles.tile}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  tile: { flexGrow: 1, minWidth: '28%', padding: spacing.md },
});
