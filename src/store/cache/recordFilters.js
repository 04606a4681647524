// The list filters of the API, applied to cached records.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { toCalendarDate } from '../../utils/dates';
import { buildSearchText, normalizeSearchText } from '../../utils/search';
import { recordTypes } from '../recordTypes';

const getSearchText = weakMapMemoize((record, recordType) =>
  buildSearchText(recordType.getSearchParts(record)),
);

const getCalendarDate = weakMapMemoize((record, { recordType, timeZone }) =>
  toCalendarDate(recordType.getDate(record), timeZone),
);

const getContext = weakMapMemoize((recordType, timeZone) => ({
  recordType,
  timeZone,
}));

const predicateFactories = {
  q(text, { recordType }) {
    const query = normalizeSearchText(text);
    return record => getSearchText(record, recordType).includes(query);
  },
  status(text) {
    const statuses = text.split(',');
    return record => statuses.includes(record.status);
  },
  from: (date, context) => record => getCalendarDate(record, context) >= date,
  to: (date, context) => record => getCalendarDate(record, context) <= date,
  dealerId: id => record => record.dealerId === id,
  createdBy: id => record => record.createdBy === id,
};

/** Reports whether every one of the query `params` can be applied without the server. */
export function canFilterLocally(params) {
  return Object.keys(params).every(name => name in predicateFactories);
}

/** Returns the `records` that match the query `params`, ignoring those that only the server can apply. */
export function filterRecords(records, { entityType, params, timeZone }) {
  const context = getContext(recordTypes[entityType], timeZone);
  const predicates = Object.entries(params)
    .filter(([name]) => name in predicateFactories)
    .map(([name, value]) => predicateFactories[name](value, context));
  return records.filter(record => predicates.every(isMatch => isMatch(record)));
}
