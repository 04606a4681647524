import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { showSuccessToast } from '../../../components';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useServices } from '../../../services/ServicesContext';
import { showFormError } from '../../../utils/showFormError';
import { getSaveMessage } from '../utils/recordTypes';
import { useAutosave } from './useAutosave';
import { useRecordType } from './useRecordType';

/**
 * Connects a react-hook-form form to autosave and the write queue.
 *
 * The form value `shouldSubmit` says which button was pressed, so a rule that
 * spares drafts reads it: `(value, values) => !values.shouldSubmit || …`.
 *
 * @param {object} options
 * @param {(values: object) => object} options.buildInput Returns the request body.
 * @param {(error: object, input: object) => boolean} [options.onRefusal] Returns true if it shows the error itself.
 * @param {(values: object) => Promise<void>} [options.onClosed] Runs after a save or a discard.
 */
export function useRecordForm({
  entityType,
  record,
  draft,
  defaultValues,
  buildInput,
  onRefusal,
  onClosed,
}) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { saveRecord } = useRecordWrites(entityType);
  const { recordId, draftValues } = draft;
  const form = useForm({ defaultValues: draftValues ?? defaultValues });
  const { hasChanges, closeDraft } = useAutosave(form, draft);
  const isSavingRef = useRef(false);
  const { label, detailRoute } = useRecordType(entityType);

  async function closeForm(values) {
    await closeDraft();
    await onClosed?.(values);
  }

  function showRefusal(error, input) {
    haptics.notifyWarning();
    if (!onRefusal?.(error, input)) {
      showFormError(form, error);
    }
  }

  async function saveValues(values) {
    const id = record?.id ?? recordId;
    const input = buildInput(values);
    let isQueued;
    try {
      ({ isQueued } = await saveRecord(id, input, {
        receipt: values.receipt,
        canShowRefusal: navigation.isFocused,
      }));
    } catch (error) {
      showRefusal(error, input);
      return;
    }

    await closeForm(values);
    haptics.notifySuccess();
    showSuccessToast(
      getSaveMessage(label, { isQueued, isSubmitted: values.shouldSubmit }),
    );
    // The user may have left while the save was on its way.
    if (!navigation.isFocused()) {
      return;
    }
    if (record) {
      navigation.popTo(detailRoute, { id });
    } else {
      navigation.replace(detailRoute, { id });
    }
  }

  async function validateAndSave(shouldSubmit) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      // Validation leaves a server's error on a field that has no input.
      form.clearErrors();
      form.setValue('shouldSubmit', shouldSubmit);
      await form.handleSubmit(saveValues)();
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    entityType,
    record,
    form,
    hasChanges,
    hasAutosaveFailed: draft.hasAutosaveFailed,
    submitRecord: () => validateAndSave(true),
    saveAsDraft: () => validateAndSave(false),
    discardChanges: () => closeForm(form.getValues()),
  };
}
