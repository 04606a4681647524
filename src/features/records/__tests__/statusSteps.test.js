import { getStatusSteps } from '../utils/statusSteps';

function describeSteps(entityType, status, eventStatuses) {
  const statusEvents = eventStatuses.map(to => ({ to }));
  return getStatusSteps(entityType, { status, statusEvents }).map(
    step => `${step.status} ${step.state}`,
  );
}

test('the stages ahead follow the current one', () => {
  expect(describeSteps('order', 'ready', ['in_production', 'ready'])).toEqual([
    'in_production completed',
    'ready current',
    'dispatched upcoming',
    'delivered upcoming',
  ]);
});

test('a final status is completed', () => {
  expect(
    describeSteps('collection', 'confirmed', ['pending', 'confirmed']),
  ).toEqual(['pending completed', 'confirmed completed']);
});

test('nothing follows a rejection', () => {
  expect(describeSteps('order', 'rejected', ['submitted', 'rejected'])).toEqual(
    ['submitted completed', 'rejected completed'],
  );
});

test('a resubmission that is still queued is upcoming', () => {
  expect(
    describeSteps('collection', 'pending', ['pending', 'rejected']),
  ).toEqual([
    'pending completed',
    'rejected current',
    'pending upcoming',
    'confirmed upcoming',
  ]);
});
