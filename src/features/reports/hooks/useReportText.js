import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordType } from '../../records/hooks/useRecordType';
import { useCountText } from './useCountText';

/** Formats the figures of a report on `entityType`. */
export function useReportText(entityType) {
  const { formatMoney, formatQuantity } = useFormatters();
  const { noun } = useRecordType(entityType);
  const formatCountText = useCountText();
  return {
    formatFigure: amount =>
      formatMoney(amount, { shouldOmitZeroFraction: true }),
    formatCount: count => formatCountText(count, noun),
    formatProductQuantity: ({ qty, detail: unit }) =>
      unit === 'bag'
        ? formatCountText(qty, unit)
        : `${formatQuantity(qty)} ${unit}`,
  };
}
