import { RECORD_TYPES } from './recordTypes';

/**
 * Returns the record's past status events followed by the statuses still ahead.
 *
 * @param {import('./recordTypes').WorkflowRecord} record
 * @returns {{status: string, state: 'completed'|'current'|'upcoming',
 *   event?: import('../../../api/schema').components['schemas']['StatusEvent']}[]}
 */
export function getStatusSteps(entityType, record) {
  const { statusSequence } = RECORD_TYPES[entityType];
  const events = record.statusEvents;
  // A queued record already carries its future status, so the events decide.
  const recordedStatus = events.at(-1)?.to;
  const upcomingStatuses =
    record.status === 'rejected'
      ? []
      : statusSequence.slice(statusSequence.indexOf(recordedStatus) + 1);

  const pastSteps = events.map((event, index) => ({
    status: event.to,
    state:
      index === events.length - 1 && upcomingStatuses.length > 0
        ? 'current'
        : 'completed',
    event,
  }));
  const upcomingSteps = upcomingStatuses.map(status => ({
    status,
    state: 'upcoming',
  }));
  return [...pastSteps, ...upcomingSteps];
}
