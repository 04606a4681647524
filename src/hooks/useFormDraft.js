import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  loadFormDraft,
  removeFormDraft,
  writeFormDraft,
} from '../store/formDrafts';
import { selectUser } from '../store/slices/sessionSlice';

const AUTOSAVE_DELAY_MS = 400;

/**
 * Autosaves a form's input with the ID of the record that it will create, so
 * that a restored form cannot create a second record. `draftKey` must not
 * change while the form is open.
 */
export function useFormDraft(draftKey) {
  const dispatch = useDispatch();
  const userId = useSelector(state => selectUser(state)?.id);
  const [draft, setDraft] = useState(null);
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const pendingSave = useRef(null);
  const recordId = draft?.recordId;

  const takePendingSave = useCallback(() => {
    const save = pendingSave.current;
    clearTimeout(save?.timer);
    pendingSave.current = null;
    return save;
  }, []);

  const flushDraft = useCallback(() => {
    const save = takePendingSave();
    if (save) {
      dispatch(save.thunk).then(
        () => setHasAutosaveFailed(false),
        () => setHasAutosaveFailed(true),
      );
    }
  }, [dispatch, takePendingSave]);

  useEffect(() => {
    dispatch(loadFormDraft(userId, draftKey)).then(setDraft);
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [dispatch, userId, draftKey, flushDraft]);

  const saveDraft = useCallback(
    values => {
      pendingSave.current = {
        thunk: writeFormDraft(userId, draftKey, { recordId, values }),
        timer:
          pendingSave.current?.timer ??
          setTimeout(flushDraft, AUTOSAVE_DELAY_MS),
      };
    },
    [userId, draftKey, recordId, flushDraft],
  );

  const clearDraft = useCallback(async () => {
    takePendingSave();
    // A failure here must not make a saved record look unsaved.
    await dispatch(removeFormDraft(userId, draftKey)).catch(() => {});
  }, [dispatch, userId, draftKey, takePendingSave]);

  return {
    isRestoring: draft === null,
    recordId,
    draftValues: draft?.values ?? null,
    hasAutosaveFailed,
    saveDraft,
    clearDraft,
  };
}
