import { useNavigation } from '@react-navigation/native';
import { SkeletonGroup, SummaryCard } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { useMonthSummary } from '../../../hooks/useMonthSummary';
import { SummarySkeleton } from '../../reports/components/SummarySkeleton';
import { MonthBars } from './MonthBars';

const BALANCE_ROUTES = { dealer: 'Account', rep: 'Dealers' };

const monthNameFormat = new Intl.DateTimeFormat('en', {
  month: 'long',
  timeZone: 'UTC',
});

/**
 * This month's figures, rounded to whole currency units. Each opens the list
 * behind it, and the bars open the reports.
 */
export function MonthSummary() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatTrimmedMoney } = useFormatters();
  const { summary, isLoading } = useMonthSummary();

  if (!summary) {
    return isLoading ? (
      <SkeletonGroup>
        <SummarySkeleton />
      </SkeletonGroup>
    ) : null;
  }

  const { from, to } = summary;
  const monthName = monthNameFormat.format(new Date(from));
  const formatFigure = amount => formatTrimmedMoney(Math.round(amount));
  const collectedLabel = user.role === 'dealer' ? 'Paid' : 'Collected';
  const isPaidInAdvance = summary.outstandingAmount < 0;

  const stats = [
    {
      label: collectedLabel,
      value: formatFigure(summary.collectedAmount),
      onPress: () =>
        navigation.navigate('CollectionList', {
          title: `${collectedLabel} in ${monthName}`,
          filters: { status: ['confirmed'], from, to },
        }),
    },
    {
      label: isPaidInAdvance ? 'Paid in advance' : 'Outstanding',
      value: formatFigure(Math.abs(summary.outstandingAmount)),
      onPress: () =>
        navigation.navigate(BALANCE_ROUTES[user.role] ?? 'DealerList'),
    },
    {
      label: 'Orders',
      value: String(summary.approvedCount),
      onPress: () =>
        navigation.navigate('OrderList', {
          title: `Approved in ${monthName}`,
          filters: { approvedFrom: from, approvedTo: to },
        }),
    },
  ];

  return (
    <SummaryCard
      label={`Approved in ${monthName}`}
      amount={formatFigure(summary.approvedAmount)}
      aside={
        <MonthBars
          months={summary.months}
          onPress={() => navigation.navigate('Reports')}
        />
      }
      stats={stats}
    />
  );
}
