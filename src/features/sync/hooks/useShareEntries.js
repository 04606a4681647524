import { getErrorMessage } from '../../../api/errorMessages';
import { showErrorToast } from '../../../components';
import { createFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { buildShareText } from '../utils/shareText';

/** Returns a function that shares `entries` as text, so that the office can enter them another way. */
export function useShareEntries(user, entries) {
  const { sharing } = useServices();
  return () =>
    sharing
      .shareText(buildShareText(user, entries, createFormatters(user.company)))
      .catch(error => showErrorToast(getErrorMessage(error)));
}
