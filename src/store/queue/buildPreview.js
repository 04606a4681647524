import { selectItemsById } from '../cache/masterDataSelectors';
import { selectRecord } from '../cache/recordSelectors';
import { recordTypes } from '../recordTypes';
import { selectCachedRecord } from '../slices/recordsSlice';
import { selectUser } from '../slices/sessionSlice';

function buildUnsentRecord(recordType, id, user, createdAt) {
  return {
    id,
    number: null,
    createdBy: user.id,
    createdByName: user.name,
    createdAt,
    submittedAt: null,
    rejectionReason: null,
    statusEvents: [],
    version: 0,
    ...recordType.unsentFields,
  };
}

/**
 * Builds the record that is shown while `input` is queued. It holds all its
 * display names, so it stays readable after the cache has been deleted.
 */
export function buildPreview(state, { entityType, id, input }) {
  const recordType = recordTypes[entityType];
  const user = selectUser(state);
  const previous = selectRecord(state, entityType, id);
  const now = new Date().toISOString();
  const record =
    selectCachedRecord(state, entityType, id) ??
    previous ??
    buildUnsentRecord(recordType, id, user, now);

  const fields = recordType.buildPreview(input, {
    user,
    previous,
    // A record with a number is editable only after a rejection.
    unsubmittedStatus: record.number ? 'rejected' : 'draft',
    productsById: selectItemsById(state, 'products'),
    getDealerName: dealerId =>
      selectItemsById(state, 'dealers').get(dealerId)?.name ??
      previous?.dealerName ??
      user.dealerName ??
      '',
    getOrder: orderId => selectRecord(state, 'order', orderId),
  });
  return {
    ...record,
    ...fields,
    rejectionReason:
      fields.status === 'rejected' ? record.rejectionReason : null,
    updatedAt: now,
  };
}
