import { useNavigation } from '@react-navigation/native';

import { Card, CardRow } from '../../../components';
import { useQuantityFormatter } from '../../orders/hooks/useQuantityFormatter';

/**
 * Names the largest of `totals`, which is empty until they have loaded.
 *
 * @param {{totals: import('../../../api/schema').components['schemas']['ProductionTotal'][]}} props
 */
export function ProductionTotalsCard({ totals }) {
  const navigation = useNavigation();
  const formatLineQuantity = useQuantityFormatter();
  const [largest] = totals;
  const summary = largest
    ? [
        `${largest.productName}: ${formatLineQuantity(largest)}`,
        totals.length > 1 && `${totals.length - 1}\u00A0more`,
      ]
        .filter(Boolean)
        .join(' · ')
    : 'Totals per product';

  return (
    <Card
      accessibilityLabel={`To produce, ${summary}`}
      onPress={() => navigation.navigate('ProductionTotals')}
    >
      <CardRow
        icon="layers-outline"
        title="To produce"
        subtitle={summary}
        hasChevron
      />
    </Card>
  );
}
