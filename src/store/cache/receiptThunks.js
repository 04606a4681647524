// The receipts that this phone uploaded or showed stay readable offline.
import { downloadFile } from '../downloadThunks';

// A replaced receipt has another URL, and so another file.
function getFileName(receiptUrl) {
  return `${receiptUrl.replace(/\W/g, '')}.jpg`;
}

/** Keeps a copy of `file` as the receipt at `receiptUrl`. Never rejects, since the server has the receipt. */
export function cacheReceipt(receiptUrl, file) {
  return (dispatch, getState, { services: { fileStorage } }) =>
    fileStorage.cacheFile(file, getFileName(receiptUrl)).catch(() => {});
}

/** Returns the receipt at `receiptUrl` as a local file, and downloads it only once. */
export function loadReceipt(receiptUrl) {
  return async (dispatch, getState, { services: { fileStorage } }) => {
    const name = getFileName(receiptUrl);
    const cachedFile = await fileStorage.findCachedFile(name);
    if (cachedFile) {
      return cachedFile;
    }
    const file = await dispatch(
      downloadFile({ path: receiptUrl, name, type: 'image/jpeg' }),
    );
    await dispatch(cacheReceipt(receiptUrl, file));
    const copy = await fileStorage.findCachedFile(name);
    if (copy) {
      // Sign-out deletes only the copy.
      await fileStorage.deleteFile(file);
    }
    return copy ?? file;
  };
}
