import { getErrorMessage } from '../../../api/errorMessages';
import { Button, showErrorToast, useConfirm } from '../../../components';
import { useSession } from '../../../hooks/useSession';

function getSignOutWarning(unsentCount) {
  if (unsentCount === 0) {
    return "You'll need a connection to sign in again.";
  }
  const subject =
    unsentCount === 1 ? "1 entry hasn't" : `${unsentCount} entries haven't`;
  return `${subject} been sent yet. Unsent entries stay on this phone, and are sent when you sign in here again.`;
}

export function SignOutButton() {
  const { signOut, unsentCount } = useSession();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: getSignOutWarning(unsentCount),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut().catch(error => showErrorToast(getErrorMessage(error)));
    }
  }

  return (
    <Button
      label="Sign out"
      variant="danger"
      icon="log-out-outline"
      onPress={confirmSignOut}
    />
  );
}
