import { getErrorMessage, getFieldErrors } from '../api/errorMessages';

/** Shows a refusal at the fields that it names, or on top of `form` when it names none of them. */
export function showFormError(form, error) {
  const fieldErrors = Object.entries(getFieldErrors(error)).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name, { message });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
