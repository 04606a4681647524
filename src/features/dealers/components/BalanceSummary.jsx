import { useNavigation } from '@react-navigation/native';

import { SummaryCard } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/**
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Dealer']} props.dealer
 * @param {import('../../../api/schema').components['schemas']['Balance']} props.balance
 */
export function BalanceSummary({ dealer, balance }) {
  const navigation = useNavigation();
  const { formatTrimmedMoney } = useFormatters();
  const { outstandingAmount, availableCredit, pendingAmount } = balance;

  // The labels say which way an amount goes.
  function formatMagnitude(amount) {
    return formatTrimmedMoney(Math.abs(amount));
  }

  function openPendingCollections() {
    navigation.navigate('CollectionList', {
      filters: { dealerId: dealer.id, status: ['pending'] },
      title: dealer.name,
    });
  }

  const hasLimit = dealer.creditLimit !== null && availableCredit !== null;
  const stats = [
    {
      label: 'Credit limit',
      value: hasLimit ? formatMagnitude(dealer.creditLimit) : 'No limit',
    },
    hasLimit && {
      label: availableCredit < 0 ? 'Over limit' : 'Available',
      value: formatMagnitude(availableCredit),
    },
    {
      label: 'Unconfirmed',
      value: formatMagnitude(pendingAmount),
      onPress: pendingAmount > 0 ? openPendingCollections : undefined,
    },
  ];

  return (
    <SummaryCard
      label={outstandingAmount < 0 ? 'Paid in advance' : 'Outstanding'}
      amount={formatMagnitude(outstandingAmount)}
      stats={stats.filter(Boolean)}
    />
  );
}
