import { useLockedQueue } from '../hooks/useQueue';
import { UnsentEntriesNotice } from './UnsentEntriesNotice';

/** Lets a disabled user reach their unsent entries from the sign-in screen. */
export function LockedQueueNotice() {
  const lockedQueue = useLockedQueue();
  return lockedQueue ? <UnsentEntriesNotice {...lockedQueue} /> : null;
}
