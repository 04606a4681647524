import { useState } from 'react';

import { useCompany } from '../../../hooks/useCompany';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listPeriods } from '../../reports/utils/periods';

const ALL_DATES = { value: 'all', label: 'All', range: {} };
const QUERY_OPTIONS = { entityTypes: ['order', 'collection', 'dealer'] };

/** A `usePagedQuery` of the dealer's statement for the chosen `period`. A null `dealerId` loads nothing. */
export function useStatement(dealerId) {
  const { currency } = useCompany();
  const today = useFormatters().getToday();
  const [period, setPeriod] = useState(ALL_DATES);
  // A preset runs to the end of its month, but a statement can't vouch for days ahead.
  const range =
    period.range.to > today ? { ...period.range, to: today } : period.range;
  const query = usePagedQuery(
    dealerId && `/dealers/${dealerId}/statement`,
    range,
    QUERY_OPTIONS,
  );

  return {
    ...query,
    range,
    periodPickerProps: {
      periods: [ALL_DATES, ...listPeriods(today, currency)],
      period,
      onChange: setPeriod,
    },
  };
}
