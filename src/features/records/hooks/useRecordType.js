import { useSession } from '../../../hooks/useSession';
import { getRecordType } from '../utils/recordTypes';

/** The entry of `RECORD_TYPES`, in the signed-in user's words. */
export function useRecordType(entityType) {
  return getRecordType(entityType, useSession().user?.role);
}
