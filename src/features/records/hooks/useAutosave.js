import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useConfirmDiscard } from '../../../components';

const UNSAVED_MESSAGE =
  "It couldn't be saved on this phone, so it will be lost.";

/**
 * Saves each change of the react-hook-form `form` to `draft`, a result of
 * `useFormDraft`, until `closeDraft` deletes the draft. After a failed save,
 * closing the form asks first.
 */
export function useAutosave(form, draft) {
  const { draftValues, hasAutosaveFailed, saveDraft, clearDraft } = draft;
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [hasChanges, setHasChanges] = useState(Boolean(draftValues));
  const isClosedRef = useRef(false);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name && name !== 'shouldSubmit' && !isClosedRef.current) {
            saveDraft(values);
            setHasChanges(true);
          }
        },
      }),
    [saveDraft, subscribe],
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
