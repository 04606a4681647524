import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { selectNextItem } from '../utils/pendingItems';

/**
 * Returns a function for the detail of `record` to call after a decision. If the
 * inbox opened the detail, with the route param `inboxFilter`, the next undecided
 * record opens, and after the last the inbox returns.
 *
 * @param {import('../../records/utils/recordTypes').WorkflowRecord} record
 */
export function useNextApproval(record) {
  const navigation = useNavigation();
  const store = useStore();
  const { inboxFilter } = useRoute().params;

  return function openNextApproval() {
    // The user may have left while the decision was on its way.
    if (!inboxFilter || !navigation.isFocused()) {
      return;
    }
    const nextItem = selectNextItem(store.getState(), record, inboxFilter);
    if (!nextItem) {
      navigation.goBack();
      return;
    }
    navigation.replace(RECORD_TYPES[nextItem.entityType].detailRoute, {
      id: nextItem.id,
      inboxFilter,
      isOpenedAutomatically: true,
    });
  };
}
