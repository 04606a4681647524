import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before a form without autosave is closed with typed input, by a button or by a gesture. */
export function useUnsavedInputGuard(form) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
