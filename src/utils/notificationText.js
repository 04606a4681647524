const RECORD_LABELS = {
  order: 'Order',
  collection: 'Collection',
  expense: 'Expense',
};

const STATUS_PHRASES = {
  submitted: 'to approve',
  pending: 'to confirm',
  in_production: 'in production',
  ready: 'ready to dispatch',
};

function getSubject({ entityType, subject }) {
  // An expense's subject is its category, such as `vehicle_maintenance`.
  return entityType === 'expense'
    ? subject.charAt(0).toUpperCase() + subject.slice(1).replace(/_/g, ' ')
    : subject;
}

/**
 * Returns the words of a notification, for both its banner and its row.
 *
 * @param {import('../api/schema').components['schemas']['Notification']} notification
 */
export function getNotificationText(notification, role) {
  const { entityType, status, number, actorName, note } = notification;
  const isOwnPayment = entityType === 'collection' && role === 'dealer';
  const label = isOwnPayment ? 'Payment' : RECORD_LABELS[entityType];
  return {
    title: `${label} ${STATUS_PHRASES[status] ?? status}`,
    subject: [number, getSubject(notification)].filter(Boolean).join(' · '),
    detail: note ? `${actorName}: ${note}` : `By ${actorName}`,
  };
}
