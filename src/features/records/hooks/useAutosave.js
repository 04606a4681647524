import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useConfirmDiscard } from '../../../components';

const UNSAVED_MESSAGE =
  "It couldn't be saved on this phone, so it will be lost.";

const getAllValues = values => values;
const hasValues = values => Object.keys(values ?? {}).length > 0;

/**
 * Saves each change of the react-hook-form `form` to `draft`, a result of
 * `useFormDraft`, until `closeDraft` deletes the draft. After a failed save,
 * closing the form asks first. `getDraftValues` selects the values to save.
 */
export function useAutosave(form, draft, getDraftValues = getAllValues) {
  const { draftValues, hasAutosaveFailed, saveDraft, clearDraft } = draft;
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [hasChanges, setHasChanges] = useState(hasValues(draftValues));
  const isClosedRef = useRef(false);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name && name !== 'shouldSubmit' && !isClosedRef.current) {
            const savedValues = getDraftValues(values);
            saveDraft(savedValues);
            setHasChanges(hasValues(savedValues));
          }
        },
      }),
    [getDraftValues, saveDraft, subscribe],
  );

  usePreventRemove(hasAutosaveFailed, async ({ data }) => {
    if (isClosedRef.current || (await confirmDiscard(UNSAVED_MESSAGE))) {
      navigation.dispatch(data.action);
    }
  });

  async function closeDraft() {
    isClosedRef.current = true;
    await clearDraft();
  }

  return { hasChanges, closeDraft };
}
