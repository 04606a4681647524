import { useState } from 'react';

import { SectionHeader, useIsCompact } from '../../../components';
import { useDrillDown } from '../hooks/useDrillDown';
import { useReport } from '../hooks/useReport';
import { getMonthRange, getTrendRange } from '../utils/periods';
import { getGroupLabel, GROUPINGS, REPORT_TYPES } from '../utils/reportTypes';
import { GroupBars } from './GroupBars';
import { MonthColumns } from './MonthColumns';
import { SectionBody } from './SectionBody';

const MAX_COLUMN_COUNT = 6;

/** The trend that leads up to `range`: columns where they fit, or else rows with exact figures. */
export function MonthSection({ entityType, range }) {
  const { buildFilters } = REPORT_TYPES[entityType];
  const [prefersFigures, setPrefersFigures] = useState(false);
  const isCompact = useIsCompact();
  const { openList } = useDrillDown(entityType);
  const query = useReport(entityType, {
    ...buildFilters(getTrendRange(range)),
    groupBy: 'month',
  });

  const canShowColumns =
    !isCompact && query.data?.items.length <= MAX_COLUMN_COUNT;
  const toggleLabel = prefersFigures ? 'Show chart' : 'Show figures';

  function openMonth(month) {
    openList(
      getGroupLabel('month', month),
      buildFilters(getMonthRange(month.key)),
    );
  }

  return (
    <>
      <SectionHeader
        title={GROUPINGS.month.title}
        actionLabel={canShowColumns ? toggleLabel : undefined}
        onAction={() => setPrefersFigures(!prefersFigures)}
      />
      <SectionBody query={query}>
        {report =>
          canShowColumns && !prefersFigures ? (
            <MonthColumns
              entityType={entityType}
              months={report.items}
              range={range}
              onPress={openMonth}
            />
          ) : (
            <GroupBars
              entityType={entityType}
              groupBy="month"
              report={{ ...report, items: [...report.items].reverse() }}
              onPress={openMonth}
            />
          )
        }
      </SectionBody>
    </>
  );
}
