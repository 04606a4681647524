import axios from 'axios';
import { createServiceError } from '../../src/services/createServiceError';

// A stored file is a data URL in localStorage, so it survives a reload.
function getFileUri(file) {
  return file.uri ?? localStorage.getItem(file.key);
}

async function readBlob(file) {
  const uri = getFileUri(file);
  if (!uri) {
    throw createServiceError('file_missing', `No file with key ${file.key}`);
  }
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createFile(blob, name) {
  const { type, size } = blob;
  return { uri: URL.createObjectURL(blob), name, type, size };
}

async function saveFile(file) {
  const key = `preview.file.${crypto.randomUUID()}`;
  localStorage.setItem(key, await encodeDataUrl(await readBlob(file)));
  return { key, name: file.name, type: file.type, size: file.size };
}

async function createFormData(file) {
  const formData = new FormData();
  formData.append('file', await readBlob(file), file.name);
  return formData;
}

async function downloadFile({ url, token, name, onProgress, signal }) {
  try {
    const response = await axios.get(url, {
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress?.({ loadedBytes: loaded, totalBytes: total ?? null }),
    });
    return createFile(response.data, name);
  } catch (error) {
    throw createServiceError('download_failed', error.message, {
      status: error.response?.status,
    });
  }
}

// These last until a reload, as if the system had then needed the space.
const cachedFiles = new Map();

export const fileStorage = {
  saveFile,
  getFileUri,
  deleteFile: async file => localStorage.removeItem(file.key),
  cacheFile: async (file, name) => {
    cachedFiles.set(name, createFile(await readBlob(file), name));
  },
  findCachedFile: async name => cachedFiles.get(name) ?? null,
  clearCachedFiles: async () => cachedFiles.clear(),
  createFormData,
  downloadFile,
};
