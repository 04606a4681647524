import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { spacing } from '../../../theme';
import { useQuantityFormatter } from '../../orders/hooks/useQuantityFormatter';

/**
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['OrderLine'][]} props.lines
 */
export function QuantityRows({ lines, maxRowCount = lines.length }) {
  const formatLineQuantity = useQuantityFormatter();
  const hiddenCount = lines.length - maxRowCount;

  return (
    <View style={styles.rows}>
      {lines.slice(0, maxRowCount).map((line, index) => (
        <View key={index} style={styles.row}>
          <AppText style={styles.name}>{line.productName}</AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatLineQuantity(line)}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          and {hiddenCount} more
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexBasis: 150 },
});
