import axios from 'axios';
import { createServiceError } from '../../src/services/createServiceError';

const TEMPORARY_DIRECTORY = 'file:///cache/';
const CACHE_DIRECTORY = `${TEMPORARY_DIRECTORY}cached-files/`;
const PERMANENT_DIRECTORY = 'file:///documents/';

/** Creates an in-memory file storage that downloads through `httpAdapter`. */
export function createFakeFileStorage({ httpAdapter }) {
  const bytesByUri = new Map();

  function getFileUri(file) {
    return file.uri ?? PERMANENT_DIRECTORY + file.key;
  }

  function listUris(directory) {
    return [...bytesByUri.keys()].filter(uri => uri.startsWith(directory));
  }

  function deleteDirectory(directory) {
    listUris(directory).forEach(uri => bytesByUri.delete(uri));
  }

  function readFile(file) {
    const uri = getFileUri(file);
    if (!bytesByUri.has(uri)) {
      throw createServiceError('file_missing', `No file at ${uri}`);
    }
    return bytesByUri.get(uri);
  }

  function createFile({ name, type, content }) {
    const bytes =
      typeof content === 'string'
        ? new TextEncoder().encode(content)
        : new Uint8Array(content);
    const uri = TEMPORARY_DIRECTORY + crypto.randomUUID();
    bytesByUri.set(uri, bytes);
    return { uri, name, type, size: bytes.length };
  }

  async function saveFile(file) {
    const { name, type, size } = file;
    const storedFile = { key: crypto.randomUUID(), name, type, size };
    bytesByUri.set(getFileUri(storedFile), readFile(file));
    return storedFile;
  }

  async function createFormData(file) {
    const formData = new FormData();
    const blob = new Blob([readFile(file)], { type: file.type });
    formData.append('file', blob, file.name);
    return formData;
  }

  async function downloadFile({ url, token, name, type, onProgress, signal }) {
    const response = await axios
      .get(url, {
        adapter: httpAdapter,
        headers: { Authorization: `Bearer ${token}` },
        responseType: 'arraybuffer',
        signal,
      })
      .catch(error => {
        throw createServiceError('download_failed', error.message, {
          status: error.response?.status,
        });
      });
    const file = createFile({ name, type, content: response.data });
    onProgress?.({ loadedBytes: file.size, totalBytes: file.size });
    return file;
  }

  return {
    saveFile,
    getFileUri,
    createFormData,
    downloadFile,
    deleteFile: async file => {
      bytesByUri.delete(getFileUri(file));
    },
    cacheFile: async (file, name) => {
      bytesByUri.set(CACHE_DIRECTORY + name, readFile(file));
    },
    findCachedFile: async name => {
      const uri = CACHE_DIRECTORY + name;
      return bytesByUri.has(uri) ? { uri } : null;
    },
    clearCachedFiles: async () => deleteDirectory(CACHE_DIRECTORY),
    createFile,
    readFile,
    listStoredKeys: () =>
      listUris(PERMANENT_DIRECTORY).map(uri =>
        uri.slice(PERMANENT_DIRECTORY.length),
      ),
    removeTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY),
  };
}
