import { StyleSheet, View } from 'react-native';

import { AppText, useIsCompact } from '../../../components';
import { spacing } from '../../../theme';
import { useQuantityFormatter } from '../../orders/hooks/useQuantityFormatter';

/**
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['OrderLine'][]} props.lines
 */
export function QuantityRows({ lines, maxRowCount = lines.length }) {
  const formatLineQuantity = useQuantityFormatter();
  const isCompact = useIsCompact();
  const hiddenCount = lines.length - maxRowCount;

  return (
    <View style={isCompact ? styles.stackedRows : styles.rows}>
      {lines.slice(0, maxRowCount).map((line, index) => (
        <View key={index} style={!isCompact && styles.row}>
          <AppText style={!isCompact && styles.name}>
            {line.productName}
          </AppText>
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
  stackedRows: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexBasis: 150 },
});
