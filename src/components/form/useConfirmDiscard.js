import { useConfirm } from '../sheets/ConfirmProvider';

/** Returns a function that asks whether to discard a form's input, and resolves to the answer. */
export function useConfirmDiscard() {
  const confirm = useConfirm();

  return message =>
    confirm({
      title: 'Discard what you entered?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
