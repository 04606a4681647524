import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectRecord } from '../../../store/cache/recordSelectors';
import { RECORD_TYPES } from '../../records/utils/recordTypes';

/**
 * Returns a function for a detail to call after a decision. When the inbox opened
 * the detail, it passed the rows below as the route param `nextItems`: the first
 * that is still undecided opens, and after the last the inbox returns.
 */
export function useNextApproval() {
  const navigation = useNavigation();
  const store = useStore();
  const { nextItems } = useRoute().params;

  return function openNextApproval() {
    // The user may have left while the decision was on its way.
    if (!nextItems || !navigation.isFocused()) {
      return;
    }
    const [nextItem, ...laterItems] = nextItems.filter(({ entityType, id }) =>
      selectRecord(store.getState(), entityType, id)?.allowedActions.includes(
        'approve',
      ),
    );
    if (!nextItem) {
      navigation.goBack();
      return;
    }
    navigation.replace(RECORD_TYPES[nextItem.entityType].detailRoute, {
      id: nextItem.id,
      nextItems: laterItems,
      isOpenedAutomatically: true,
    });
  };
}
