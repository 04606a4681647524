import { createMutex } from '../../utils/concurrency';
import { ENTITY_TYPES } from '../recordTypes';
import { selectCacheOwner } from '../slices/sessionSlice';
import { cacheSections } from './cacheSections';
import { readSection, removeSection, writeSection } from './cacheStorage';

/**
 * Copies the cache between the store and storage. The server has everything in
 * it, so a section that cannot be read or written is skipped and fetched again.
 */
export function createCachePersistor({ storage, createId }, getState) {
  const runExclusive = createMutex();
  // The state last written for each section, which is compared by identity.
  const savedValues = new Map();
  let saveCallbacks = [];

  function findChangedSections(state) {
    return cacheSections.filter(
      ({ name, select }) => select(state) !== savedValues.get(name),
    );
  }

  async function saveChangedSections() {
    const state = getState();
    const owner = selectCacheOwner(state);
    const callbacks = saveCallbacks;
    saveCallbacks = [];
    const sections = owner ? findChangedSections(state) : [];
    for (const { name, select, serialize } of sections) {
      savedValues.set(name, select(state));
      const value = serialize(select(state));
      const section = { name, owner, writeId: createId(), value };
      await writeSection(storage, section).catch(() => {});
    }
    await Promise.allSettled(callbacks.map(callback => callback()));
  }

  async function readSections(owner) {
    const values = await Promise.all(
      cacheSections.map(({ name }) =>
        readSection(storage, { name, owner }).catch(() => undefined),
      ),
    );
    return Object.fromEntries(
      cacheSections.map(({ name }, index) => [name, values[index]]),
    );
  }

  return {
    load: owner => runExclusive(() => readSections(owner)),
    save: () => runExclusive(saveChangedSections),
    clear: () => runExclusive(() => removeSection(storage)),
    hasChanges: () => findChangedSections(getState()).length > 0,

    /** Records that storage already holds the current state. */
    markSaved() {
      for (const { name, select } of cacheSections) {
        savedValues.set(name, select(getState()));
      }
    },

    /** Calls `callback` once the current state has been written. */
    runAfterSave: callback => saveCallbacks.push(callback),

    /** Runs the storage operation `write`. If it fails, frees the space of the cached records and runs it again. */
    writeWithPriority: write =>
      write().catch(() =>
        runExclusive(async () => {
          for (const entityType of ENTITY_TYPES) {
            await removeSection(storage, entityType);
            savedValues.delete(entityType);
          }
          return write();
        }),
      ),
  };
}
