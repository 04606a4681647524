import { useForm } from 'react-hook-form';

import {
  showErrorToast,
  showSuccessToast,
  useCloseScreen,
  useConfirm,
} from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useServices } from '../../../services/ServicesContext';
import { useAutosave } from '../../records/hooks/useAutosave';
import { buildAdjustmentInput } from '../utils/adjustmentForm';

/**
 * `draft` supplies the adjustment's ID, so that a retry after a timeout adds nothing.
 *
 * @param {object} options
 * @param {import('../../../api/schema').components['schemas']['Dealer']} options.dealer
 */
export function useAdjustmentForm({ dealer, draft }) {
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const { mutate } = useApiMutation();
  const { formatMoney, getToday } = useFormatters();
  const form = useForm({
    defaultValues: draft.draftValues ?? {
      kind: null,
      sign: 1,
      amount: '',
      effectiveOn: getToday(),
      reason: '',
    },
  });
  const { hasChanges, closeDraft } = useAutosave(form, draft);

  function confirmAdjustment({ amount }) {
    const direction = amount > 0 ? 'more' : 'less';
    return confirm({
      title: 'Add this adjustment?',
      message: `${dealer.name} will owe ${formatMoney(Math.abs(amount))} ${direction}. An adjustment can't be edited or deleted.`,
      confirmLabel: 'Confirm',
    });
  }

  async function saveAdjustment(values) {
    const data = buildAdjustmentInput(draft.recordId, values);
    if (!(await confirmAdjustment(data))) {
      return;
    }
    try {
      const url = `/dealers/${dealer.id}/adjustments`;
      await mutate({ method: 'post', url, data });
      haptics.notifySuccess();
      showSuccessToast('Adjustment added');
    } catch (error) {
      if (error.code !== 'already_exists') {
        throw error;
      }
      showErrorToast(
        'Your earlier attempt was already added',
        'Check the statement. Your later changes were not saved.',
      );
    }
    await closeDraft();
    closeScreen();
  }

  return {
    form,
    hasChanges,
    discardChanges: closeDraft,
    submitForm: useFormSubmit(form, saveAdjustment),
  };
}
