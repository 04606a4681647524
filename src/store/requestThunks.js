// Requests whose responses are not cached, and which therefore need a connection.
import { ApiError, createOfflineError } from '../api/errors';
import { mutationSucceeded, selectIsOnline } from './slices/syncSlice';
import { refreshWorkingSet } from './sync/refreshWorkingSet';

const WORKING_SET_PATHS = /^\/(dealers|products|vehicles|users|imports|me)\b/;

function runOnline(sendRequest) {
  return async (dispatch, getState, { api, services }) => {
    if (!selectIsOnline(getState())) {
      services.connectivity.refresh().catch(() => {});
      throw createOfflineError();
    }
    return sendRequest(api, services);
  };
}

/** Returns `{data, etag}`, or null if `etag` is still current. */
export function fetchIfChanged(path, { params, etag }) {
  return runOnline(api => api.getIfChanged(path, { params, etag }));
}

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

/** Sends the axios request `config`, and reloads what it may have changed. Returns the response body. */
export function sendMutation(config) {
  return async dispatch => {
    const body = await dispatch(runOnline(api => api.request(config)));
    dispatch(
      WORKING_SET_PATHS.test(config.url)
        ? refreshWorkingSet()
        : mutationSucceeded(),
    );
    return body;
  };
}
