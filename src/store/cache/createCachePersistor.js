import { createMutex } from '../../utils/concurrency';
import { ENTITY_TYPES } from '../recordTypes';
import { selectCacheOwner } from '../slices/sessionSlice';
import { cacheSections } from './cacheSections';
import { readSection, removeSection, writeSection } from './cacheStorage';

/**
 * Copies the cache between the store and storage. The server has everything in
 * it, so a section that cannot be read is skipped and fetched again.
 */
export function createCachePersistor(
  { storage, fileStorage, createId },
  getState,
) {
  const runExclusive = createMutex();
  // The state last written for each section, which is compared by identity.
  const savedValues = new Map();
  // A failed write is repeated by the next save, but does not cause one.
  const failedNames = new Set();
  let saveCallbacks = [];

  function hasChanged({ name, select }, state) {
    return select(state) !== savedValues.get(name);
  }

  async function saveSection({ name, select, serialize }, state, owner) {
    savedValues.set(name, select(state));
    const value = serialize(select(state));
    try {
      await writeSection(storage, { name, owner, writeId: createId(), value });
      failedNames.delete(name);
    } catch {
      failedNames.add(name);
    }
  }

  async function saveChangedSections() {
    const state = getState();
    const owner = selectCacheOwner(state);
    const callbacks = saveCallbacks;
    saveCallbacks = [];
    for (const section of owner ? cacheSections : []) {
      if (hasChanged(section, state) || failedNames.has(section.name)) {
        await saveSection(section, state, owner);
      }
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

  async function clearCache() {
    // A file that remains is opened only through a record that the next user may read.
    await fileStorage.clearCachedFiles().catch(() => {});
    await removeSection(storage);
  }

  return {
    load: owner => runExclusive(() => readSections(owner)),
    save: () => runExclusive(saveChangedSections),
    clear: () => runExclusive(clearCache),
    hasChanges: () =>
      cacheSections.some(section => hasChanged(section, getState())),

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
