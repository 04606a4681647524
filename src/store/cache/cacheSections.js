import { ENTITY_TYPES, recordTypes } from '../recordTypes';
import { selectTable } from '../slices/recordsSlice';
import { selectResourcePages } from '../slices/resourcesSlice';
import { compareNewestFirst } from './recordOrder';
import { RESOURCE_NAMES } from './resources';

const MAX_STORED_RECORDS = 1000;

/** Keeps the working set, then open records, and drops the oldest closed records first. */
function toStoredTable({ entities, workingSet }, { closedStatuses }) {
  const workingSetIds = new Set(workingSet.items.map(({ id }) => id));
  const getRank = record => {
    if (workingSetIds.has(record.id)) {
      return 0;
    }
    return closedStatuses.includes(record.status) ? 2 : 1;
  };
  const records = Object.values(entities)
    .sort((a, b) => getRank(a) - getRank(b) || compareNewestFirst(a, b))
    .slice(0, MAX_STORED_RECORDS);
  return { records, workingSet };
}

/** The parts of the state that are persisted, most important first. */
export const cacheSections = [
  ...RESOURCE_NAMES.map(name => ({
    name,
    select: state => selectResourcePages(state, name),
    serialize: pages => pages,
  })),
  ...ENTITY_TYPES.map(entityType => ({
    name: entityType,
    select: state => selectTable(state, entityType),
    serialize: table => toStoredTable(table, recordTypes[entityType]),
  })),
  {
    name: 'updateTimes',
    select: state => state.sync.updateTimes,
    serialize: updateTimes => updateTimes,
  },
];
