import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage, getFieldErrors } from '../../../api/errorMessages';
import { showSuccessToast, useConfirm } from '../../../components';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useServices } from '../../../services/ServicesContext';
import { RECORD_TYPES } from '../utils/recordTypes';

/**
 * Connects a react-hook-form form to autosave and the write queue.
 *
 * The form value `shouldSubmit` says which button was pressed, so a rule that
 * spares drafts reads it: `(value, values) => !values.shouldSubmit || …`.
 *
 * @param {object} options
 * @param {(values: object) => object} options.buildInput Returns the request body.
 * @param {(error: object) => boolean} [options.onRefusal] Returns true if it shows the error itself.
 * @param {(id: string, values: object) => Promise<void>} [options.onSaved] Runs before the form closes.
 */
export function useRecordForm({
  entityType,
  record,
  draft,
  defaultValues,
  buildInput,
  onRefusal,
  onSaved,
}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const { saveRecord } = useRecordWrites(entityType);
  const { recordId, draftValues, saveDraft, clearDraft } = draft;
  const form = useForm({ defaultValues: draftValues ?? defaultValues });
  const [hasChanges, setHasChanges] = useState(Boolean(draftValues));
  const isSavingRef = useRef(false);
  const isClosedRef = useRef(false);
  const { label, detailRoute } = RECORD_TYPES[entityType];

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

  function showRefusal(error) {
    haptics.notifyWarning();
    if (onRefusal?.(error)) {
      return;
    }
    const fieldErrors = Object.entries(getFieldErrors(error));
    const visibleErrors = fieldErrors.filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    for (const [name, message] of visibleErrors) {
      form.setError(name, { message });
    }
    if (visibleErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  async function saveValues(values) {
    const id = record?.id ?? recordId;
    let isQueued;
    try {
      ({ isQueued } = await saveRecord(id, buildInput(values)));
      await onSaved?.(id, values);
    } catch (error) {
      showRefusal(error);
      return;
    }

    await closeDraft();
    haptics.notifySuccess();
    if (isQueued) {
      showSuccessToast(`${label} saved on this phone`);
    } else {
      showSuccessToast(
        values.shouldSubmit ? `${label} submitted` : 'Draft saved',
      );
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
      form.setValue('shouldSubmit', shouldSubmit);
      await form.handleSubmit(saveValues)();
    } finally {
      isSavingRef.current = false;
    }
  }

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: 'Discard what you entered?',
      message: 'To keep it for later, go back instead.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      await closeDraft();
      navigation.goBack();
    }
  }

  return {
    entityType,
    record,
    form,
    hasChanges,
    submitRecord: () => validateAndSave(true),
    saveAsDraft: () => validateAndSave(false),
    discardChanges,
  };
}
