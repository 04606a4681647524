// Requests whose responses are not cached, and which therefore need a connection.
import { createOfflineError } from '../api/errors';
import { mutationSucceeded, selectIsOnline } from './slices/syncSlice';
import { refreshWorkingSet } from './sync/refreshWorkingSet';

const WORKING_SET_PATHS = /^\/(dealers|products|vehicles|users|imports|me)\b/;

export function runOnline(sendRequest) {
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
