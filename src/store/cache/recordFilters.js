// The list filters of the API, applied to cached records.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { toCalendarDate } from '../../utils/dates';
import { buildSearchText, normalizeSearchText } from '../../utils/search';
import { recordTypes } from '../recordTypes';

// One memoized function per type, since a second key costs a WeakMap per record.
const getSearchTextReader = weakMapMemoize(({ getSearchParts }) =>
  weakMapMemoize(record => buildSearchText(getSearchParts(record))),
);

// A missing date gives undefined, which matches no date range.
const getCalendarDate = weakMapMemoize((record, fieldName, timeZone) =>
  record[fieldName] ? toCalendarDate(record[fieldName], timeZone) : undefined,
);

function matchFromDate(fieldName) {
  return (date, { dateField }, timeZone) =>
    record =>
      getCalendarDate(record, fieldName ?? dateField, timeZone) >= date;
}

function matchToDate(fieldName) {
  return (date, { dateField }, timeZone) =>
    record =>
      getCalendarDate(record, fieldName ?? dateField, timeZone) <= date;
}

function matchField(fieldName) {
  return value => record => record[fieldName] === value;
}

const predicateFactories = {
  q(text, recordType) {
    const query = normalizeSearchText(text);
    const getSearchText = getSearchTextReader(recordType);
    return record => getSearchText(record).includes(query);
  },
  status(text) {
    const statuses = text.split(',');
    return record => statuses.includes(record.status);
  },
  from: matchFromDate(),
  to: matchToDate(),
  approvedFrom: matchFromDate('approvedAt'),
  approvedTo: matchToDate('approvedAt'),
  productId: id => order => order.lines.some(line => line.productId === id),
  dealerId: matchField('dealerId'),
  createdBy: matchField('createdBy'),
  orderId: matchField('orderId'),
  vehicleId: matchField('vehicleId'),
  mode: matchField('mode'),
  category: matchField('category'),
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
