import { useFormatters } from '../../../hooks/useFormatters';
import { describeQuantity } from '../utils/orderText';

/** Returns a function that formats `{qty, unit}` as "1,200 bags". */
export function useQuantityFormatter() {
  const { formatQuantity } = useFormatters();
  return line => describeQuantity(line, formatQuantity);
}
