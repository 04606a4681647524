// Stores each section of the cache as JSON, split over the keys
// `cache:<section>:<index>`. A chunk starts with a header line that names the
// format version, the owner, the write and the number of chunks, so that a
// foreign or half-written section is recognized and ignored.

const KEY_PREFIX = 'cache:';
const FORMAT_VERSION = 2;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a value under 1 MB.
const CHUNK_LENGTH = 300_000;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

function splitText(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // Native storage would replace half of a surrogate pair.
    if (HIGH_SURROGATE.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(name, index) {
  return `${KEY_PREFIX}${name}:${index}`;
}

async function listKeys(storage, name) {
  const prefix = name ? `${KEY_PREFIX}${name}:` : KEY_PREFIX;
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function removeKeys(storage, keys) {
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}

export async function writeSection(storage, { name, owner, writeId, value }) {
  const chunks = splitText(JSON.stringify(value));
  const header = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    owner,
    writeId,
    chunkCount: chunks.length,
  });
  const keys = chunks.map((chunk, index) => getChunkKey(name, index));
  await storage.multiSet(
    chunks.map((chunk, index) => [keys[index], `${header}\n${chunk}`]),
  );
  const storedKeys = await listKeys(storage, name);
  await removeKeys(
    storage,
    storedKeys.filter(key => !keys.includes(key)),
  );
}

/** Returns the section's value, or undefined if it is absent, incomplete or not `owner`'s. */
export async function readSection(storage, { name, owner }) {
  const firstChunk = await storage.getItem(getChunkKey(name, 0));
  if (firstChunk === null) {
    return undefined;
  }
  const headerLine = firstChunk.slice(0, firstChunk.indexOf('\n') + 1);
  const header = JSON.parse(headerLine);
  if (header.formatVersion !== FORMAT_VERSION || header.owner !== owner) {
    return undefined;
  }

  const otherChunks = await Promise.all(
    Array.from({ length: header.chunkCount - 1 }, (_, index) =>
      storage.getItem(getChunkKey(name, index + 1)),
    ),
  );
  const chunks = [firstChunk, ...otherChunks];
  if (!chunks.every(chunk => chunk?.startsWith(headerLine))) {
    return undefined;
  }
  return JSON.parse(
    chunks.map(chunk => chunk.slice(headerLine.length)).join(''),
  );
}

/** Removes the section `name`, or every section without one. */
export async function removeSection(storage, name) {
  await removeKeys(storage, await listKeys(storage, name));
}
