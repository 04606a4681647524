import { useState } from 'react';

import { Screen, ScreenScroll } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useSyncNow } from '../../sync/hooks/useSyncNow';
import { ExportButton } from '../components/ExportButton';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportBody } from '../components/ReportBody';
import { ReportTabs } from '../components/ReportTabs';
import { formatRange, listPeriods } from '../utils/periods';
import { getReportLabel, REPORT_TYPES } from '../utils/reportTypes';

export function ReportsScreen() {
  const { user } = useSession();
  const { currency } = useCompany();
  const { canSeeExpenses } = usePermissions();
  const { getToday } = useFormatters();
  const periods = listPeriods(getToday(), currency);
  const [period, setPeriod] = useState(periods[0]);
  const [entityType, setEntityType] = useState('order');
  // Each section loads its own figures, and a sync reloads them all.
  const { syncNow, isSyncing } = useSyncNow();

  const { resource, buildFilters } = REPORT_TYPES[entityType];
  const filters = buildFilters(period.range);

  const tabs = Object.keys(REPORT_TYPES)
    .filter(value => value !== 'expense' || canSeeExpenses)
    .map(value => ({ value, label: getReportLabel(value, user.role) }));

  return (
    <Screen
      title="Reports"
      subtitle={formatRange(period.range)}
      actions={<ExportButton resource={resource} filters={filters} />}
      banner={<SyncBanner />}
    >
      <ReportTabs options={tabs} value={entityType} onChange={setEntityType} />
      <ScreenScroll isRefreshing={isSyncing} onRefresh={syncNow}>
        <PeriodPicker periods={periods} period={period} onChange={setPeriod} />
        <ReportBody entityType={entityType} range={period.range} />
      </ScreenScroll>
    </Screen>
  );
}
