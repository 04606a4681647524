import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Card,
  CardRow,
  Divider,
  getStatusIcon,
  Touchable,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { STAGES } from '../utils/stages';
import { NextStageButton } from './NextStageButton';
import { QuantityRows } from './QuantityRows';

const MAX_ROW_COUNT = 5;

/** @param {{order: import('../../../api/schema').components['schemas']['Order']}} props */
export function ProductionCard({ order }) {
  const navigation = useNavigation();
  const { formatElapsedTime } = useFormatters();
  const stageStart = order.statusEvents.at(-1)?.at ?? order.updatedAt;
  const waitingText = `waiting ${formatElapsedTime(stageStart)}`;
  const subtitle = `${order.number} · ${waitingText.replaceAll(' ', '\u00A0')}`;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`${order.dealerName}, ${subtitle}`}
        onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
      >
        <CardRow
          icon={getStatusIcon(order.status)}
          tone={STAGES[order.status].tone}
          title={order.dealerName}
          subtitle={subtitle}
        />
        <Divider />
        <QuantityRows lines={order.lines} maxRowCount={MAX_ROW_COUNT} />
      </Touchable>
      {order.allowedActions.includes('advance') && (
        <NextStageButton order={order} variant="tonal" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
