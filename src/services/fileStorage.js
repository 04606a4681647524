import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getCacheFile } from './cacheFile';
import { createServiceError } from './createServiceError';

// A stored file has a key instead of a URI, because iOS moves the app's
// directories when the app is updated.
const DIRECTORY_NAME = 'attachments';
const CACHE_DIRECTORY_NAME = 'cached-files';

function getFileUri(file) {
  return file.uri ?? new File(Paths.document, DIRECTORY_NAME, file.key).uri;
}

function openExistingFile(file) {
  const existingFile = new File(getFileUri(file));
  if (!existingFile.exists) {
    throw createServiceError('file_missing', `No file at ${existingFile.uri}`);
  }
  return existingFile;
}

/** Copies a temporary file to where the system does not delete it. */
async function saveFile(file) {
  const source = openExistingFile(file);
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const key = randomUUID() + Paths.extname(file.name);
  await source.copy(new File(directory, key));
  return { key, name: file.name, type: file.type, size: file.size };
}

async function deleteFile(file) {
  const existingFile = new File(getFileUri(file));
  if (existingFile.exists) {
    existingFile.delete();
  }
}

/** Keeps a copy of `file` under `name`, until `clearCachedFiles` or until the system needs the space. */
async function cacheFile(file, name) {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // A copy that fails halfway must not be found under `name`.
  const copy = new File(directory, randomUUID());
  await openExistingFile(file).copy(copy);
  copy.rename(name);
}

async function findCachedFile(name) {
  const { exists, uri } = new File(Paths.cache, CACHE_DIRECTORY_NAME, name);
  return exists ? { uri } : null;
}

async function clearCachedFiles() {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

// An upload of a missing file fails like a lost connection and would be retried
// forever, so the file is checked first.
async function createFormData(file) {
  const { uri } = openExistingFile(file);
  const formData = new FormData();
  formData.append('file', { uri, name: file.name, type: file.type });
  return formData;
}

/** Both platforms give the HTTP status only in the error's message. */
function parseStatus(error) {
  const match = /response has status:? (\d{3})/.exec(error.message);
  return match ? Number(match[1]) : undefined;
}

async function downloadFile({ url, token, name, type, onProgress, signal }) {
  try {
    const file = await File.downloadFileAsync(url, getCacheFile(name), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({
          loadedBytes: bytesWritten,
          totalBytes: totalBytes > 0 ? totalBytes : null,
        }),
    });
    return { uri: file.uri, name, type, size: file.size };
  } catch (error) {
    throw createServiceError('download_failed', error.message, {
      status: parseStatus(error),
    });
  }
}

export const fileStorage = {
  saveFile,
  getFileUri,
  deleteFile,
  cacheFile,
  findCachedFile,
  clearCachedFiles,
  createFormData,
  downloadFile,
};
