import { RECORD_TYPES } from '../../records/utils/recordTypes';

/** The statuses of an order that was submitted and not rejected. */
export const PLACED_STATUSES = RECORD_TYPES.order.statusSequence;

/** The statuses from approval onward, which are all that a factory manager sees. */
export const APPROVED_STATUSES = PLACED_STATUSES.filter(
  status => status !== 'submitted',
);
