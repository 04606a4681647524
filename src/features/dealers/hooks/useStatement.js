import { useState } from 'react';

import { usePagedQuery } from '../../../hooks/usePagedQuery';

const QUERY_OPTIONS = { entityTypes: ['order', 'collection', 'dealer'] };

/** A `usePagedQuery` of the dealer's statement for the chosen `period`. A null `dealerId` loads nothing. */
export function useStatement(dealerId) {
  const [period, setPeriod] = useState({ name: 'all', range: {} });
  const query = usePagedQuery(
    dealerId && `/dealers/${dealerId}/statement`,
    period.range,
    QUERY_OPTIONS,
  );
  return { ...query, period, setPeriod };
}
