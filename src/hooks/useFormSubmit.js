import { useRef } from 'react';
import { getErrorMessage, getFieldErrors } from '../api/errorMessages';

/**
 * Returns a function that validates `form` and passes its values to `submitValues`. A refusal is
 * shown at its fields, or on top of the form when it names none of them.
 */
export function useFormSubmit(form, submitValues) {
  // The return key and the button can both submit.
  const isSubmittingRef = useRef(false);

  function showError(error) {
    const values = form.getValues();
    const fieldErrors = Object.entries(getFieldErrors(error)).filter(
      ([name]) => name in values,
    );
    fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await form.handleSubmit(values => submitValues(values).catch(showError))();
    isSubmittingRef.current = false;
  };
}
