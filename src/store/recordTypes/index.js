import { collectionType } from './collection';
import { expenseType } from './expense';
import { orderType } from './order';

/**
 * What the cache and the queue need to know about one kind of record.
 *
 * @typedef {object} RecordType
 * @property {string} path The API path of its list.
 * @property {string} dashboardKey Its field in the dashboard.
 * @property {string} dateField The date or timestamp that `from` and `to` filter.
 * @property {string[]} closedStatuses Statuses that leave the cache first.
 * @property {object} unsentFields Server-owned fields of a record that the server has not seen.
 * @property {(permissions: object) => boolean} canRead
 * @property {(record: object) => boolean} affectsBalance Whether it counts towards the dealer's balance.
 * @property {(record: object) => number | undefined} getAmount
 * @property {(record: object) => string[]} getSearchParts
 * @property {(input: object, context: object) => object} buildPreview The fields shown while `input` is queued.
 */

/** @type {Record<string, RecordType>} */
export const recordTypes = {
  order: orderType,
  collection: collectionType,
  expense: expenseType,
};

export const ENTITY_TYPES = Object.keys(recordTypes);

export function getRecordPath(entityType, id) {
  return `${recordTypes[entityType].path}/${id}`;
}
