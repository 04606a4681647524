import { useNavigation } from '@react-navigation/native';

import { useApiQuery } from '../../../hooks/useApiQuery';
import { getGroupLabel, GROUPINGS, REPORT_TYPES } from '../utils/reportTypes';

export function getReportPath(entityType) {
  return `/reports/${REPORT_TYPES[entityType].resource}`;
}

/** Loads the total for the list filters in `params`, and its groups if they include `groupBy`. Null loads nothing. */
export function useReport(entityType, params) {
  return useApiQuery(params && getReportPath(entityType), params, {
    entityTypes: [entityType],
  });
}

/** Returns the functions that open the list behind a report or one of its groups. */
export function useDrillDown(entityType) {
  const navigation = useNavigation();

  function openList(title, filters) {
    navigation.navigate(REPORT_TYPES[entityType].listRoute, { title, filters });
  }

  function openGroup(groupBy, group, filters) {
    openList(getGroupLabel(groupBy, group), {
      ...filters,
      [GROUPINGS[groupBy].filterName]: group.key,
    });
  }

  return { openList, openGroup };
}
