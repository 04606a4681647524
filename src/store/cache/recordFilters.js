// The list filters of the API, applied to cached records.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { toCalendarDate } from '../../utils/dates';
import { buildSearchText, normalizeSearchText } from '../../utils/search';
import { recordTypes } from '../recordTypes';

const getSearchText = weakMapMemoize((record, recordType) =>
  buildSearchText(recordType.getSearchParts(record)),
);

const getCalendarDate = weakMapMemoize((record, recordType, timeZone) =>
  toCalendarDate(recordType.getDate(record), timeZone),
);

const predicateFactories = {
  q(text, recordType) {
    const query = normalizeSearchText(text);
    return record => getSearchText(record, recordType).includes(query);
  },
  status(text) {
    const statuses = text.split(',');
    return record => statuses.includes(record.status);
  },
  from: (date, recordType, timeZone) => record =>
    getCalendarDate(record, recordType, timeZone) >= date,
  to: (date, recordType, timeZone) => record =>
    getCalendarDate(record, recordType, timeZone) <= date,
  dealerId: id => record => record.dealerId === id,
  createdBy: id => record => record.createdBy === id,
};

/** Reports whether every one of the query `params` can be applied without the server. */
export function canFilterLocally(params) {
  return Object.keys(params).every(
    name => name === 'sort' || name in predicateFactories,
  );
}

/** Filters and sorts `records`, given newest first, by those query `params` that need no server. */
export function filterRecords(records, { entityType, params, timeZone }) {
  const recordType = recordTypes[entityType];
  const predicates = Object.entries(params)
    .filter(([name]) => name in predicateFactories)
    .map(([name, value]) =>
      predicateFactories[name](value, recordType, timeZone),
    );
  const matches = records.filter(record =>
    predicates.every(isMatch => isMatch(record)),
  );
  return params.sort === 'oldest' ? matches.reverse() : matches;
}
