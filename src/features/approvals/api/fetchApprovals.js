import { fetchPages } from '../../../api/fetchPages';
import { ENTITY_TYPES } from '../../../store/recordTypes';
import {
  recordsReceived,
  selectSequence,
} from '../../../store/slices/recordsSlice';

/**
 * Fetches the inbox into the record cache, so that a row opens its detail at once.
 * Returns `{ids, nextCursor}`, oldest submission first.
 */
export function fetchApprovals({ entityType, cursor, itemCount }) {
  return async (dispatch, getState, { api }) => {
    const startSequence = selectSequence(getState());
    const { items, nextCursor } = await fetchPages(
      pageParams =>
        api.request({
          url: '/approvals',
          params: { entityType, ...pageParams },
        }),
      { cursor, itemCount },
    );

    for (const type of ENTITY_TYPES) {
      const records = items.map(item => item[type]).filter(Boolean);
      dispatch(recordsReceived({ entityType: type, startSequence, records }));
    }
    return { ids: items.map(item => item[item.entityType].id), nextCursor };
  };
}
