import {
  Banner,
  EmptyState,
  ErrorState,
  SkeletonGroup,
  SummaryCard,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { useRecordType } from '../../records/hooks/useRecordType';
import { useDrillDown } from '../hooks/useDrillDown';
import { useReport } from '../hooks/useReport';
import { formatRange } from '../utils/periods';
import { listGroupBys, REPORT_TYPES } from '../utils/reportTypes';
import { CashToday } from './CashToday';
import { GroupSection } from './GroupSection';
import { MonthSection } from './MonthSection';
import { SectionSkeleton } from './SectionSkeleton';
import { SummarySkeleton } from './SummarySkeleton';

/** One report for `range`. */
export function ReportBody({ entityType, range }) {
  const { user } = useSession();
  const { formatQuantity, formatTrimmedMoney } = useFormatters();
  const { icon, pluralLabel } = useRecordType(entityType);
  const { openList } = useDrillDown(entityType);
  const { statusLabel, buildFilters } = REPORT_TYPES[entityType];
  const filters = buildFilters(range);
  const { data: total, error, refresh } = useReport(entityType, filters);
  const isOffline = error?.code === 'offline';

  if (!total) {
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <SkeletonGroup>
        <SummarySkeleton />
        <SectionSkeleton />
        <SectionSkeleton />
      </SkeletonGroup>
    );
  }

  const label = `${statusLabel} ${pluralLabel.toLowerCase()}`;
  const hasCashToday = entityType === 'collection' && user.role !== 'dealer';

  if (total.count === 0) {
    return (
      <>
        {hasCashToday && <CashToday />}
        <EmptyState
          icon={icon}
          title={`No ${label.toLowerCase()}`}
          message={`There are none for ${formatRange(range)}. Choose another period above.`}
        />
      </>
    );
  }

  const stats = [
    {
      label: pluralLabel,
      value: formatQuantity(total.count),
      onPress: () => openList(label, filters),
    },
    {
      label: 'Average',
      value: formatTrimmedMoney(Math.round(total.amount / total.count)),
    },
  ];
  return (
    <>
      {error && !isOffline && (
        <Banner
          message="These figures may be out of date."
          actionLabel="Try again"
          onAction={refresh}
        />
      )}
      <SummaryCard
        label={label}
        amount={formatTrimmedMoney(total.amount)}
        stats={stats}
      />
      {hasCashToday && <CashToday />}
      <MonthSection entityType={entityType} range={range} />
      {listGroupBys(entityType, user.role).map(groupBy => (
        <GroupSection
          key={groupBy}
          entityType={entityType}
          groupBy={groupBy}
          filters={filters}
          subtitle={`${label} · ${formatRange(range)}`}
        />
      ))}
    </>
  );
}
