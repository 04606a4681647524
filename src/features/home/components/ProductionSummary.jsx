import { useNavigation } from '@react-navigation/native';
import { SummaryCard } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQuantityFormatter } from '../../orders/hooks/useQuantityFormatter';
import { useProductionTotals } from '../../production/hooks/useProductionTotals';
import { UNPRODUCED_STAGES } from '../../production/utils/stages';
import { sumStatusCounts } from '../utils/statusCounts';

const SHOWN_PRODUCT_COUNT = 2;

/**
 * The orders that the factory has still to make, and the largest quantities in them.
 *
 * @param {{dashboard: import('../../../api/schema').components['schemas']['Dashboard']}} props
 */
export function ProductionSummary({ dashboard }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const formatLineQuantity = useQuantityFormatter();
  const { items: totals } = useProductionTotals();
  const { count } = sumStatusCounts(dashboard.orders, UNPRODUCED_STAGES);

  return (
    <SummaryCard
      label="To produce"
      amount={formatCount(count, 'order')}
      stats={totals.slice(0, SHOWN_PRODUCT_COUNT).map(total => ({
        label: total.productName,
        value: formatLineQuantity(total),
        onPress: () => navigation.navigate('ProductionTotals'),
      }))}
    />
  );
}
