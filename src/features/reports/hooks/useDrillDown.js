import { useNavigation } from '@react-navigation/native';

import { getGroupLabel, GROUPINGS, REPORT_TYPES } from '../utils/reportTypes';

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
