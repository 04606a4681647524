import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { describeQueue } from '../utils/statusText';

function getIcon({ isOnline, failedCount }) {
  if (failedCount > 0) {
    return 'alert-circle-outline';
  }
  return isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline';
}

/** The strip under a header. It stays hidden while saves go through at their first attempt. */
export function SyncBanner() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { isOnline, failedCount, isRetrying } = status;
  if (isOnline && failedCount === 0 && !isRetrying) {
    return null;
  }

  const message = [!isOnline && "You're offline", describeQueue(status)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Banner
      isFullWidth
      tone={failedCount > 0 ? 'error' : 'warning'}
      icon={getIcon(status)}
      message={message}
      actionLabel="View"
      onAction={() => navigation.navigate('Sync')}
    />
  );
}
