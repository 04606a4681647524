// The autosaved input of open forms, stored per user.
import { selectRecord } from './cache/recordSelectors';
import { ENTITY_TYPES } from './recordTypes';

const FORMAT_VERSION = 1;

function getStorageKey(userId, draftKey) {
  return `draft:${userId}:${draftKey}`;
}

/** Returns `{recordId, values}`: the stored draft, or a new ID with null values. */
export function loadFormDraft(userId, draftKey) {
  return async (dispatch, getState, { services }) => {
    const draft = await services.storage
      .getItem(getStorageKey(userId, draftKey))
      .then(JSON.parse)
      .catch(() => null);
    const newDraft = { recordId: services.createId(), values: null };
    if (draft?.formatVersion !== FORMAT_VERSION) {
      return newDraft;
    }
    // The app can be terminated between saving a record and clearing its draft.
    const isSaved = ENTITY_TYPES.some(entityType =>
      selectRecord(getState(), entityType, draft.recordId),
    );
    if (isSaved) {
      await dispatch(removeFormDraft(userId, draftKey)).catch(() => {});
      return newDraft;
    }
    return draft;
  };
}

export function writeFormDraft(userId, draftKey, { recordId, values }) {
  return (dispatch, getState, { services, persistor }) =>
    persistor.writeWithPriority(() =>
      services.storage.setItem(
        getStorageKey(userId, draftKey),
        JSON.stringify({ formatVersion: FORMAT_VERSION, recordId, values }),
      ),
    );
}

export function removeFormDraft(userId, draftKey) {
  return (dispatch, getState, { services }) =>
    services.storage.removeItem(getStorageKey(userId, draftKey));
}
