import { RECORD_TYPES } from '../../records/utils/recordTypes';

/** The statuses of an order that was submitted and not rejected. */
export const PLACED_STATUSES = RECORD_TYPES.order.statusSequence;

/** The statuses from approval onward, which are all that a factory manager sees. */
const APPROVED_STATUSES = PLACED_STATUSES.filter(
  status => status !== 'submitted',
);

/** Returns the statuses that a user's orders can have. Only a user who creates orders has drafts. */
export function getVisibleStatuses({ role, canCreateOrder }) {
  if (role === 'factory') {
    return APPROVED_STATUSES;
  }
  return RECORD_TYPES.order.statuses.filter(
    status => canCreateOrder || status !== 'draft',
  );
}
