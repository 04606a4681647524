import { useNavigation } from '@react-navigation/native';

import { CardRow } from '../../../components';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { describeQueue } from '../utils/statusText';

export function SyncRow() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const subtitle = describeQueue(status) ?? 'Everything is sent';

  return (
    <CardRow
      icon="sync-outline"
      tone={status.failedCount > 0 ? 'error' : 'brand'}
      title="Sync"
      subtitle={subtitle}
      accessibilityLabel={`Sync: ${subtitle}`}
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
