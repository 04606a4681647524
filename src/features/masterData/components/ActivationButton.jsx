import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  showErrorToast,
  showSuccessToast,
  useConfirm,
} from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';

const DEFAULT_VERBS = { deactivate: 'Deactivate', reactivate: 'Reactivate' };

/** Deactivates `item` after a confirmation that states `consequence`, or reactivates it. */
export function ActivationButton({
  type,
  item,
  name = item.name,
  consequence,
  verbs = DEFAULT_VERBS,
}) {
  const confirm = useConfirm();
  const { mutate } = useApiMutation();
  const { path, noun, label } = MASTER_DATA_TYPES[type];
  const verb = item.active ? verbs.deactivate : verbs.reactivate;

  async function toggleActive() {
    const isConfirmed =
      !item.active ||
      (await confirm({
        title: `${verb} ${name}?`,
        message: consequence,
        confirmLabel: verb,
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return;
    }
    try {
      await mutate({
        method: 'patch',
        url: `${path}/${item.id}`,
        data: { active: !item.active },
      });
      showSuccessToast(`${label} ${verb.toLowerCase()}d`);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Button
      label={`${verb} ${noun}`}
      variant={item.active ? 'danger' : 'tonal'}
      icon={item.active ? 'ban-outline' : 'refresh'}
      onPress={toggleActive}
    />
  );
}
