import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { RECORD_TYPES } from '../features/records/utils/recordTypes';

/** Returns a function that opens a record over the current screen, unless that screen already shows it. */
export function useOpenRecord() {
  const navigation = useNavigation();

  return useCallback(
    (entityType, id) => {
      const { detailRoute } = RECORD_TYPES[entityType];
      const { name, params } = navigation.getState().routes.at(-1);
      if (name !== detailRoute || params.id !== id) {
        navigation.push(detailRoute, { id });
      }
    },
    [navigation],
  );
}
