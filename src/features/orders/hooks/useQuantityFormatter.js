import { useFormatters } from '../../../hooks/useFormatters';
import { getUnitLabel } from '../utils/orderText';

/** Returns a function that formats `{qty, unit}` as "1,200 bags". */
export function useQuantityFormatter() {
  const { formatQuantity } = useFormatters();
  return ({ qty, unit }) => `${formatQuantity(qty)} ${getUnitLabel(unit, qty)}`;
}
