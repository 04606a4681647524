import { useApiQuery } from '../../../hooks/useApiQuery';
import { REPORT_TYPES } from '../utils/reportTypes';

export function getReportPath(entityType) {
  return `/reports/${REPORT_TYPES[entityType].resource}`;
}

/** Loads the total for the list filters in `params`, and its groups if they include `groupBy`. Null loads nothing. */
export function useReport(entityType, params) {
  return useApiQuery(params && getReportPath(entityType), params, {
    entityTypes: [entityType],
  });
}
