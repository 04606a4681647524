import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card, CardFooter, CardRow, IconLabel, Tag } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';

/** Returns the one fact about `balance` that most needs attention. */
function getCreditNotice(balance, formatTrimmedMoney) {
  const { outstandingAmount, availableCredit, ageingBuckets } = balance;
  const oldestBucket = ageingBuckets.at(-1);
  if (outstandingAmount < 0) {
    const text = 'Paid in advance';
    return { icon: 'checkmark-circle-outline', color: 'success', text };
  }
  if (availableCredit < 0) {
    const text = `${formatTrimmedMoney(-availableCredit)} over credit limit`;
    return { icon: 'alert-circle-outline', color: 'error', text };
  }
  if (oldestBucket.amount > 0) {
    const text = `${formatTrimmedMoney(oldestBucket.amount)} due over 90 days`;
    return { icon: 'time-outline', color: 'warning', text };
  }
  if (availableCredit !== null) {
    const text = `${formatTrimmedMoney(availableCredit)} credit available`;
    return { icon: 'shield-checkmark-outline', color: 'textSecondary', text };
  }
  return {
    icon: 'infinite-outline',
    color: 'textSecondary',
    text: 'No credit limit',
  };
}

/** @param {import('../utils/dealerRows').DealerRow} props */
export const DealerCard = memo(function DealerCard({ dealer, balance }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatTrimmedMoney } = useFormatters();

  const subtitle = [dealer.region, dealer.repId !== user.id && dealer.repName]
    .filter(Boolean)
    .join(' · ');
  const value = balance && formatTrimmedMoney(balance.outstandingAmount);
  const notice = balance && getCreditNotice(balance, formatTrimmedMoney);
  const labelParts = [
    dealer.name,
    subtitle,
    balance && `${value} outstanding`,
    notice?.text,
    !dealer.active && 'Deactivated',
  ];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DealerAccount', { id: dealer.id })}
    >
      <CardRow
        icon="storefront-outline"
        tone={dealer.active ? 'brand' : 'neutral'}
        title={dealer.name}
        subtitle={subtitle}
        value={value}
        hasChevron={!balance}
      />
      {(notice || !dealer.active) && (
        <CardFooter
          left={notice && <IconLabel {...notice} />}
          right={
            !dealer.active && (
              <Tag label="Deactivated" icon="ban-outline" tone="neutral" />
            )
          }
        />
      )}
    </Card>
  );
});
