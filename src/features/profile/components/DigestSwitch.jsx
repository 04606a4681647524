import { useState } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  IconSquare,
  showErrorToast,
  SwitchRow,
  useIsCompact,
} from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSession } from '../../../hooks/useSession';

export function DigestSwitch() {
  const { user, refreshUser } = useSession();
  const isCompact = useIsCompact();
  const { mutate } = useApiMutation();
  const [pendingValue, setPendingValue] = useState(null);

  async function saveSetting(isDigestEnabled) {
    setPendingValue(isDigestEnabled);
    try {
      await mutate({ method: 'patch', url: '/me', data: { isDigestEnabled } });
      await refreshUser();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
    setPendingValue(null);
  }

  return (
    <SwitchRow
      leading={!isCompact && <IconSquare icon="mail-outline" />}
      label="Email digest"
      description="Notifications still unread after 30 minutes"
      value={pendingValue ?? user.isDigestEnabled}
      isDisabled={pendingValue !== null}
      onValueChange={saveSetting}
    />
  );
}
