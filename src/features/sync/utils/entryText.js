import { getErrorMessage, getFieldErrors } from '../../../api/errorMessages';
import {
  findDependency,
  hasInconclusiveFailure,
} from '../../../store/queue/entries';
import { recordTypes } from '../../../store/recordTypes';
import {
  EXPENSE_CATEGORIES,
  getExpenseTitle,
} from '../../expenses/utils/expenseText';
import { getRecordType, RECORD_TYPES } from '../../records/utils/recordTypes';

function getIcon({ kind, entityType, preview }) {
  if (kind === 'receipt') {
    return 'image-outline';
  }
  return (EXPENSE_CATEGORIES[preview.category] ?? RECORD_TYPES[entityType])
    .icon;
}

function getActionLabel({ kind, entityType, method, preview }, role) {
  const { noun } = getRecordType(entityType, role);
  if (kind === 'receipt') {
    return 'Receipt photo';
  }
  if (method === 'DELETE') {
    return `Delete draft ${noun}`;
  }
  if (preview.number) {
    return `Changes to ${preview.number}`;
  }
  return preview.status === 'draft' ? `Draft ${noun}` : `New ${noun}`;
}

/**
 * Returns `{icon, title, actionLabel, amount}`. `amount` is null where it would mislead.
 *
 * @param {import('../../../store/queue/entries').QueueEntry} entry
 */
export function describeEntry(entry, role) {
  const { kind, entityType, method, preview } = entry;
  const isSave = kind === 'record' && method !== 'DELETE';
  return {
    icon: getIcon(entry),
    title: preview.dealerName ?? getExpenseTitle(preview),
    actionLabel: getActionLabel(entry, role),
    amount: (isSave && recordTypes[entityType].getAmount(preview)) || null,
  };
}

/** Says why `entry` failed, naming the product of a refused line. `cachedRecord` is the server's copy, if any. */
export function getFailureText(entry, cachedRecord) {
  const { kind, method, error, preview } = entry;
  const isCreation = kind === 'record' && method === 'POST';
  if (isCreation && cachedRecord && hasInconclusiveFailure(entry)) {
    const name = cachedRecord.number
      ? `this as ${cachedRecord.number}`
      : 'this';
    return `Head office received ${name}. Don't enter it again.`;
  }
  if (error.code === 'stale_record') {
    return "This item was already updated, so your change can't be applied.";
  }
  const fieldTexts = Object.entries(getFieldErrors(error)).map(
    ([field, message]) => {
      const lineIndex = /^lines\.(\d+)/.exec(field)?.[1];
      const line = preview.lines?.[lineIndex];
      return line ? `${line.productName}: ${message}` : message;
    },
  );
  return fieldTexts.length > 0 ? fieldTexts.join('\n') : getErrorMessage(error);
}

/**
 * Says what `entry`, which has not failed, is waiting for.
 *
 * @param {import('../../../store/queue/entries').QueueEntry} entry
 */
export function getWaitingText(entry, entries, isOnline) {
  const dependency = findDependency(entries, entry);
  if (dependency?.kind === 'receipt') {
    return 'Follows the receipt photo';
  }
  if (dependency) {
    const isSameRecord =
      entry.kind === 'record' && dependency.recordId === entry.recordId;
    const { noun } = RECORD_TYPES[dependency.entityType];
    return isSameRecord ? 'Follows your earlier save' : `Follows its ${noun}`;
  }
  if (!isOnline) {
    return "Sends when you're online";
  }
  if (entry.error) {
    return 'No answer yet. Tillbook keeps trying, or you can set this aside to send the rest.';
  }
  return entry.status === 'sending' ? 'Sending…' : 'Next in line';
}

/**
 * Returns the `title` and `message` that confirm discarding `entry`.
 *
 * @param {import('../../../store/queue/entries').QueueEntry} entry
 */
export function getDiscardQuestion(entry, { entries, role, isOnServer }) {
  const { noun } = getRecordType(entry.entityType, role);
  if (entry.kind === 'receipt') {
    return {
      title: 'Discard this photo?',
      message: 'The expense stays, without this photo.',
    };
  }
  if (entry.method !== 'POST') {
    return {
      title: 'Discard this change?',
      message: `The ${noun} stays as head office has it.`,
    };
  }
  if (isOnServer) {
    return {
      title: 'Discard this copy?',
      message: `Head office already has this ${noun} and keeps it, so don't enter it again.`,
    };
  }
  const hasLinkedCollection = entries.some(
    other => other.body?.orderId === entry.recordId,
  );
  const consequence = hasLinkedCollection
    ? ' Payments linked to it are still sent, without the link.'
    : '';
  // Status 500 leaves it unknown whether an earlier attempt was stored.
  const outcome =
    entry.error?.status === 500
      ? 'It may already have reached head office, so check your list before you enter it again.'
      : "Head office hasn't received it, so it will be gone for good.";
  return {
    title: `Discard this ${noun}?`,
    message: outcome + consequence,
  };
}
