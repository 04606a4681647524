import { AppText, CardList, CardRow, SectionHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQuantityFormatter } from '../hooks/useQuantityFormatter';

/**
 * An order's items. A factory manager's lines have no prices.
 *
 * @param {{lines: import('../../../api/schema').components['schemas']['OrderLine'][]}} props
 */
export function OrderLines({ lines }) {
  const { formatMoney } = useFormatters();
  const formatLineQuantity = useQuantityFormatter();

  function getAmounts(line) {
    if (line.unitPrice === undefined) {
      return { value: formatLineQuantity(line) };
    }
    return {
      subtitle: `${formatLineQuantity(line)} × ${formatMoney(line.unitPrice)}`,
      value: formatMoney(line.lineTotal),
    };
  }

  return (
    <>
      <SectionHeader title={`Items (${lines.length})`} />
      {lines.length === 0 ? (
        <AppText color="textSecondary">
          Edit this draft to add products.
        </AppText>
      ) : (
        <CardList>
          {lines.map((line, index) => (
            <CardRow
              key={index}
              title={line.productName}
              {...getAmounts(line)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
