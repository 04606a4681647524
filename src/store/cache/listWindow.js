// A list window is the part of a filtered list that the server has confirmed:
// `{ids, endTime, nextCursor, startSequence}`. The records are in the cache.
import { fetchPages } from '../../api/fetchPages';
import { selectSequence } from '../slices/recordsSlice';
import { canFilterLocally } from './recordFilters';
import { getCreationTime } from './recordOrder';
import { fetchRecordPage } from './recordThunks';

/** Fetches the first `itemCount` records of a list, or the next ones after `previousWindow`. */
export function fetchListWindow({
  entityType,
  params,
  itemCount,
  previousWindow,
}) {
  return async (dispatch, getState) => {
    const startSequence =
      previousWindow?.startSequence ?? selectSequence(getState());
    const { items, nextCursor } = await fetchPages(
      pageParams =>
        dispatch(fetchRecordPage(entityType, { ...params, ...pageParams })),
      { cursor: previousWindow?.nextCursor, itemCount },
    );
    return {
      ids: [...(previousWindow?.ids ?? []), ...items.map(record => record.id)],
      endTime: nextCursor ? getCreationTime(items.at(-1)) : null,
      nextCursor,
      startSequence,
    };
  };
}

function isBeyondWindow(record, { endTime }, { sort }) {
  const time = getCreationTime(record);
  return (
    endTime !== null && (sort === 'oldest' ? time >= endTime : time <= endTime)
  );
}

/**
 * Removes from the cached `matches` those that the server left out. Records
 * that it could not have returned stay: queued ones, ones that changed since
 * the request began, and ones beyond the window's end.
 */
export function applyListWindow(
  matches,
  { listWindow, params, changeSequences },
) {
  const returnedIds = new Set(listWindow?.ids);
  if (!canFilterLocally(params)) {
    return matches.filter(record => returnedIds.has(record.id));
  }
  if (!listWindow) {
    return matches;
  }
  return matches.filter(
    record =>
      returnedIds.has(record.id) ||
      record.syncState ||
      changeSequences[record.id] > listWindow.startSequence ||
      isBeyondWindow(record, listWindow, params),
  );
}
