import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showSuccessToast } from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useServices } from '../../../services/ServicesContext';
import { useAutosave } from '../../records/hooks/useAutosave';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';

function getChangedEntries(before, after) {
  return Object.fromEntries(
    Object.entries(after).filter(([key, value]) => value !== before[key]),
  );
}

/**
 * Connects a form to autosave and to the API. Both receive only the changed fields of an existing
 * item, so a save never reverts what changed on the server meanwhile, such as an odometer reading.
 *
 * @param {object} options
 * @param {(values: object) => object} options.buildBody Returns the request body.
 * @param {(item: object) => void} [options.onCreated] Replaces going back after a create.
 */
export function useMasterDataForm({
  type,
  item,
  draft,
  defaultValues,
  buildBody,
  onCreated,
}) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { mutate } = useApiMutation();
  const { path, label } = MASTER_DATA_TYPES[type];
  const [initialValues] = useState(defaultValues);
  const form = useForm({
    defaultValues: { ...initialValues, ...draft.draftValues },
  });
  const getChanges = useCallback(
    values => getChangedEntries(initialValues, values),
    [initialValues],
  );
  const { hasChanges, closeDraft } = useAutosave(form, draft, getChanges);

  const submitForm = useFormSubmit(form, async values => {
    const body = buildBody(values);
    const savedItem = await mutate(
      item
        ? {
            method: 'patch',
            url: `${path}/${item.id}`,
            data: getChangedEntries(buildBody(initialValues), body),
          }
        : { method: 'post', url: path, data: body },
    );
    await closeDraft();
    haptics.notifySuccess();
    showSuccessToast(item ? 'Changes saved' : `${label} added`);
    // The user may have left while the request was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (!item && onCreated) {
      onCreated(savedItem);
    } else {
      navigation.goBack();
    }
  });

  return {
    type,
    item,
    form,
    hasChanges,
    hasAutosaveFailed: draft.hasAutosaveFailed,
    submitForm,
    discardChanges: closeDraft,
  };
}
