const RECORD_LABELS = {
  order: 'Order',
  collection: 'Payment',
  expense: 'Expense',
};

const STATUS_PHRASES = {
  submitted: 'needs approval',
  pending: 'needs confirming',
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
export function getNotificationText(notification) {
  const { entityType, status, number, actorName, note } = notification;
  return {
    title: `${RECORD_LABELS[entityType]} ${STATUS_PHRASES[status] ?? status}`,
    subject: [getSubject(notification), number].filter(Boolean).join(' · '),
    detail: note ? `${actorName}: ${note}` : `By ${actorName}`,
  };
}
