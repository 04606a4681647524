import {
  selectDealers,
  selectProducts,
} from '../../../store/cache/masterDataSelectors';
import { filterRecords } from '../../../store/cache/recordFilters';
import { selectRecords } from '../../../store/cache/recordSelectors';
import { recordTypes } from '../../../store/recordTypes';
import { fetchIfChanged } from '../../../store/requestThunks';
import { normalizeSearchText } from '../../../utils/search';
import { findClosestName } from '../utils/closestName';

/** Returns the names that a list can be searched by, the most recently used first. */
function selectSearchableNames(state, entityType) {
  const recordNames = selectRecords(state, entityType).flatMap(record => [
    record.dealerName,
    ...(record.lines ?? []).map(line => line.productName),
  ]);
  const masterData = [
    ...selectDealers(state),
    ...(entityType === 'order' ? selectProducts(state) : []),
  ];
  return [...new Set([...recordNames, ...masterData.map(item => item.name)])];
}

// Apple advises at most 100 contextual strings.
const MAX_HINT_COUNT = 100;

export function getRecognitionHints(entityType) {
  return (dispatch, getState) =>
    selectSearchableNames(getState(), entityType).slice(0, MAX_HINT_COUNT);
}

/** A real name without records was still heard correctly, so it counts as a match. */
function findLocalMatchIndex(state, { entityType, queries, names }) {
  const records = selectRecords(state, entityType);
  const normalizedNames = names.map(normalizeSearchText);
  return queries.findIndex(q => {
    const normalizedQuery = normalizeSearchText(q);
    return (
      normalizedNames.some(name => name.includes(normalizedQuery)) ||
      filterRecords(records, { entityType, params: { q } }).length > 0
    );
  });
}

function checkServerMatch(entityType, q) {
  return dispatch =>
    dispatch(
      fetchIfChanged(recordTypes[entityType].path, { params: { q, limit: 1 } }),
    ).then(
      page => page.data.items.length > 0,
      // Without the server, the cache decides alone.
      () => false,
    );
}

/**
 * Returns `{query, suggestion}`: the first of `queries` that matches something,
 * or else the first of them with the closest name, if there is one.
 */
export function chooseQuery(entityType, queries) {
  return async (dispatch, getState) => {
    const names = selectSearchableNames(getState(), entityType);
    const localIndex = findLocalMatchIndex(getState(), {
      entityType,
      queries,
      names,
    });

    // The cache holds only recent records, so a likelier query may match older ones.
    const unmatchedQueries =
      localIndex === -1 ? queries : queries.slice(0, localIndex);
    const serverMatches = await Promise.all(
      unmatchedQueries.map(q => dispatch(checkServerMatch(entityType, q))),
    );
    const query = queries[serverMatches.indexOf(true)] ?? queries[localIndex];

    return query
      ? { query, suggestion: null }
      : { query: queries[0], suggestion: findClosestName(queries, names) };
  };
}
