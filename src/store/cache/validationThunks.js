// Checks the whole working set in one request, which costs a fraction of the headers of one request per page.
import { ENTITY_TYPES } from '../recordTypes';
import { selectSequence } from '../slices/recordsSlice';
import { selectResourcePages } from '../slices/resourcesSlice';
import { refreshSucceeded, selectRefreshError } from '../slices/syncSlice';
import { pruneRecords, selectNewestRecordsRequest } from './newestRecords';
import { RESOURCE_NAMES, resources } from './resources';

const PART_NAMES = [...RESOURCE_NAMES, ...ENTITY_TYPES];

/** Returns the `{path, params, etag}` of each cached page of the part `name`. */
function selectPageRequests(state, name) {
  if (ENTITY_TYPES.includes(name)) {
    return [selectNewestRecordsRequest(state, name)];
  }
  const { path, params } = resources[name];
  const pages = selectResourcePages(state, name);
  return pages.map(({ etag }, index) => ({
    path,
    params: { ...params, cursor: pages[index - 1]?.data.nextCursor },
    etag,
  }));
}

/** Returns the names of the parts whose every page the server confirms. */
function fetchCurrentNames() {
  return async (dispatch, getState, { api }) => {
    const parts = PART_NAMES.map(name => ({
      name,
      responses: selectPageRequests(getState(), name).map(
        ({ path, params, etag }) => ({
          url: api.getRelativeUrl(path, params),
          etag,
        }),
      ),
    })).filter(
      ({ responses }) =>
        responses.length > 0 && responses.every(({ etag }) => etag),
    );
    if (parts.length === 0) {
      return [];
    }
    const { staleUrls } = await api.request({
      method: 'POST',
      url: '/cache/validate',
      data: { responses: parts.flatMap(part => part.responses) },
    });
    return parts
      .filter(
        part => !part.responses.some(({ url }) => staleUrls.includes(url)),
      )
      .map(part => part.name);
  };
}

function confirmPart(name, startSequence) {
  return dispatch => {
    if (ENTITY_TYPES.includes(name)) {
      dispatch(pruneRecords(name, startSequence));
    }
    dispatch(refreshSucceeded({ name, time: new Date().toISOString() }));
  };
}

/** Marks the unchanged resources and record types as refreshed, and returns the names of the others. Never rejects. */
export function validateCache() {
  return async (dispatch, getState) => {
    const startSequence = selectSequence(getState());
    try {
      // A refresh that failed meanwhile may have been after a newer change.
      const currentNames = (await dispatch(fetchCurrentNames())).filter(
        name => !selectRefreshError(getState(), name),
      );
      currentNames.forEach(name => dispatch(confirmPart(name, startSequence)));
      return PART_NAMES.filter(name => !currentNames.includes(name));
    } catch (error) {
      // Each part then stores its own error, and is retried.
      return error.code === 'session_changed' ? [] : PART_NAMES;
    }
  };
}
