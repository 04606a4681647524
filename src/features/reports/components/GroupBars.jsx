import { StyleSheet } from 'react-native';

import { Card } from '../../../components';
import { spacing } from '../../../theme';
import { getMaxAmount } from '../utils/figures';
import { GroupRow } from './GroupRow';

/** A horizontal bar chart of the groups of `report`. */
export function GroupBars({ report, ...rowProps }) {
  const maxAmount = getMaxAmount(report.items);
  return (
    <Card style={styles.card}>
      {report.items.map(group => (
        <GroupRow
          key={group.key}
          group={group}
          maxAmount={maxAmount}
          totalAmount={report.amount}
          {...rowProps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
