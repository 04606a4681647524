import { useRef } from 'react';
import { showFormError } from '../utils/showFormError';

/**
 * Returns a function that validates `form` and passes its values to `submitValues`. A refusal is
 * shown in the form.
 */
export function useFormSubmit(form, submitValues) {
  // The return key and the button can both submit.
  const isSubmittingRef = useRef(false);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(values =>
        submitValues(values).catch(error => showFormError(form, error)),
      )();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
