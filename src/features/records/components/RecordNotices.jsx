import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { useRecordType } from '../hooks/useRecordType';

export function RejectionNotice({ reason }) {
  return (
    <Banner
      tone="error"
      icon="close-circle-outline"
      title="Reason for rejection"
      message={reason}
    />
  );
}

/**
 * Explains why the record is where it is, when its status alone doesn't.
 *
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function RecordNotice({ entityType, record }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { isAdmin } = usePermissions();
  const { noun, pendingStatus } = useRecordType(entityType);

  if (record.syncState === 'failed') {
    return (
      <Banner
        tone="error"
        title={`This ${noun} wasn't sent`}
        message={getErrorMessage(record.syncError)}
        actionLabel="Review"
        onAction={() => navigation.navigate('Sync')}
      />
    );
  }
  if (record.syncState === 'waiting') {
    return (
      <Banner
        tone="neutral"
        icon="cloud-upload-outline"
        message={`This ${noun} is saved on this phone, and will be sent once you are connected.`}
      />
    );
  }
  if (record.status === 'rejected') {
    return <RejectionNotice reason={record.rejectionReason} />;
  }
  if (
    isAdmin &&
    record.status === pendingStatus &&
    record.createdBy === user.id
  ) {
    return (
      <Banner
        tone="info"
        message={`You created this ${noun}, so another admin must decide on it.`}
      />
    );
  }
  return null;
}
