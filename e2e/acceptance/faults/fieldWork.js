// What a rep does on a headless phone, through the thunks that the forms use.
import {
  loadFormDraft,
  removeFormDraft,
  writeFormDraft,
} from '../../../src/store/formDrafts';
import { saveRecord } from '../../../src/store/queue/writeThunks';
import { selectEntries } from '../../../src/store/slices/queueSlice';
import { selectUser } from '../../../src/store/slices/sessionSlice';
import { ignoreTermination } from './createHeadlessPhone';

/**
 * Fills in a form and submits it, and returns the record's ID. After a restart
 * the rep submits again only if the app restores the form.
 */
export async function submitForm(phone, entityType, input) {
  const draftKey = `${entityType}:new`;
  let submittedId = null;

  const attemptSubmit = () => async (dispatch, getState) => {
    const userId = selectUser(getState()).id;
    const draft = await dispatch(loadFormDraft(userId, draftKey));
    if (draft.values || !submittedId) {
      const { recordId: id } = draft;
      const values = input;
      await dispatch(writeFormDraft(userId, draftKey, { ...draft, values }));
      submittedId = id;
      await dispatch(saveRecord({ entityType, id, input })).catch(
        ignoreAlreadySubmitted,
      );
    }
    await dispatch(removeFormDraft(userId, draftKey));
    return true;
  };

  let isDone = false;
  while (!isDone) {
    await phone.waitUntil(() => true);
    isDone = await phone.run(attemptSubmit()).catch(ignoreInterruption);
  }
  return submittedId;
}

function ignoreInterruption(error) {
  if (error.code !== 'unauthenticated') {
    ignoreTermination(error);
  }
}

// A restored form whose record the server already has is told so.
function ignoreAlreadySubmitted(error) {
  if (error.code !== 'stale_record') {
    throw error;
  }
}

/** Goes online, waits until nothing is left to send, and returns the entries that need attention. */
export async function drainQueue(phone) {
  phone.services.connectivity.setOnline(true);
  await phone.waitUntil(state =>
    selectEntries(state).every(entry => entry.status === 'failed'),
  );
  return selectEntries(phone.getState());
}

/** Returns every record of the list at `path`, in the order of their numbers. */
export async function listByNumber(user, path) {
  const records = [];
  let query = 'limit=500';
  while (query) {
    const { items, nextCursor } = await user.api.get(`${path}?${query}`);
    records.push(...items);
    query = nextCursor && `limit=500&cursor=${encodeURIComponent(nextCursor)}`;
  }
  return records.sort((a, b) => getSequenceNumber(a) - getSequenceNumber(b));
}

export function getSequenceNumber(record) {
  return Number(record.number.split('-').at(-1));
}
