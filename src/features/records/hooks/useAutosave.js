import { useEffect, useRef, useState } from 'react';

/**
 * Saves each change of the react-hook-form `form` to `draft`, a result of
 * `useFormDraft`, until `closeDraft` deletes the draft.
 */
export function useAutosave(form, { draftValues, saveDraft, clearDraft }) {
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

  async function closeDraft() {
    isClosedRef.current = true;
    await clearDraft();
  }

  return { hasChanges, closeDraft };
}
