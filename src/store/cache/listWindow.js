// A list window is the part of a filtered list that the server has confirmed:
// `{ids, endTime, nextCursor, startSequence, etag}`. The records are in the cache.
import { fetchPages, MAX_PAGE_SIZE } from '../../api/fetchPages';
import { selectSequence, selectTable } from '../slices/recordsSlice';
import { canFilterLocally } from './recordFilters';
import { getCreationTime } from './recordOrder';
import { fetchRecordPage } from './recordThunks';

function fetchRecords(entityType, { params, cursor, itemCount, etag }) {
  return dispatch =>
    fetchPages(
      pageParams =>
        dispatch(
          fetchRecordPage(entityType, { ...params, ...pageParams }, etag),
        ),
      { cursor, itemCount },
    );
}

function appendPage(listWindow, { items, nextCursor }) {
  return {
    ...listWindow,
    ids: [...listWindow.ids, ...items.map(record => record.id)],
    endTime: nextCursor ? getCreationTime(items.at(-1)) : null,
    nextCursor,
  };
}

/** Fetches the first page of a list, or as many records as `previousWindow` holds. */
export function loadListWindow({ entityType, params, previousWindow }) {
  return async (dispatch, getState) => {
    const startSequence = selectSequence(getState());
    const { entities } = selectTable(getState(), entityType);
    const ids = previousWindow?.ids ?? [];
    // An ETag stands for one response, and only while the cache has its records.
    const canRevalidate =
      ids.length <= MAX_PAGE_SIZE && ids.every(id => id in entities);
    const page = await dispatch(
      fetchRecords(entityType, {
        params,
        itemCount: ids.length,
        etag: canRevalidate ? previousWindow?.etag : null,
      }),
    );
    return page
      ? appendPage({ ids: [], startSequence, etag: page.etag }, page)
      : { ...previousWindow, startSequence };
  };
}

/** Fetches the `itemCount` records that follow `previousWindow`. */
export function extendListWindow({
  entityType,
  params,
  itemCount,
  previousWindow,
}) {
  return async dispatch => {
    const cursor = previousWindow.nextCursor;
    if (!cursor) {
      return previousWindow;
    }
    const page = await dispatch(
      fetchRecords(entityType, { params, cursor, itemCount }),
    );
    return appendPage({ ...previousWindow, etag: null }, page);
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
