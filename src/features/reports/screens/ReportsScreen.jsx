import { useState } from 'react';

import { Screen, ScreenScroll } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ExportButton } from '../components/ExportButton';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportBody } from '../components/ReportBody';
import { ReportTabs } from '../components/ReportTabs';
import { useReport } from '../hooks/useReport';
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
  // Each section loads its own figures, and does so again when it is remounted.
  const [refreshCount, setRefreshCount] = useState(0);

  const { resource, buildFilters } = REPORT_TYPES[entityType];
  const filters = buildFilters(period.range);
  const totalQuery = useReport(entityType, filters);
  const tabs = Object.keys(REPORT_TYPES)
    .filter(value => value !== 'expense' || canSeeExpenses)
    .map(value => ({ value, label: getReportLabel(value, user.role) }));

  function refreshReport() {
    setRefreshCount(refreshCount + 1);
    return totalQuery.refresh();
  }

  return (
    <Screen
      title="Reports"
      subtitle={formatRange(period.range)}
      actions={<ExportButton resource={resource} filters={filters} />}
      banner={<SyncBanner />}
    >
      <ReportTabs options={tabs} value={entityType} onChange={setEntityType} />
      <ScreenScroll
        isRefreshing={totalQuery.isRefreshing}
        onRefresh={refreshReport}
      >
        <PeriodPicker periods={periods} period={period} onChange={setPeriod} />
        <ReportBody
          key={refreshCount}
          entityType={entityType}
          range={period.range}
          totalQuery={totalQuery}
        />
      </ScreenScroll>
    </Screen>
  );
}
