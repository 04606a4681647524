import { ApiError } from '../api/errors';
import { runOnline } from './requestThunks';

const DOWNLOAD_ERROR_CODES = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  503: 'unavailable',
};

/** Downloads the API's `path` to a temporary file, and returns the file. */
export function downloadFile({ path, params, ...options }) {
  return runOnline(async (api, { fileStorage }) => {
    const request = { url: api.getUrl(path, params), token: api.getToken() };
    try {
      return await fileStorage.downloadFile({ ...request, ...options });
    } catch ({ status, message }) {
      const code = status ? DOWNLOAD_ERROR_CODES[status] : 'unreachable';
      throw new ApiError({ code: code ?? 'download_failed', status, message });
    }
  });
}
