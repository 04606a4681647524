// Each entry has its own key, so one write never endangers another entry.

const FORMAT_VERSION = 1;

function getKeyPrefix(userId) {
  return `queue:${userId}:`;
}

function getEntryKey({ userId, storageId }) {
  return getKeyPrefix(userId) + storageId;
}

// A value that this release cannot read stays in storage, untouched.
function parseEntry(text) {
  try {
    const { formatVersion, entry } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? entry : null;
  } catch {
    return null;
  }
}

/** @returns {Promise<import('./entries').QueueEntry[]>} */
export async function readEntries(storage, userId) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(getKeyPrefix(userId)),
  );
  const texts = await Promise.all(keys.map(key => storage.getItem(key)));
  return texts
    .map(parseEntry)
    .filter(Boolean)
    .sort((a, b) => a.position - b.position);
}

export function writeEntries(storage, entries) {
  return storage.multiSet(
    entries.map(entry => [
      getEntryKey(entry),
      JSON.stringify({ formatVersion: FORMAT_VERSION, entry }),
    ]),
  );
}

/** Deletes `entries` from storage, and then the receipt files that they own. */
export async function deleteEntries({ storage, fileStorage }, entries) {
  await storage.multiRemove(entries.map(getEntryKey));
  await deleteFiles(fileStorage, entries);
}

/** A file that cannot be deleted only wastes space, so failures are ignored. */
export function deleteFiles(fileStorage, entries) {
  return Promise.allSettled(
    entries
      .filter(entry => entry.file)
      .map(entry => fileStorage.deleteFile(entry.file)),
  );
}
