import { createCoalescer, createMutex, getBackoffDelay } from '../concurrency';

test('a mutex runs the next task after a failed one', async () => {
  const runExclusive = createMutex();

  const failure = runExclusive(() => Promise.reject(new Error('failed')));
  const success = runExclusive(() => 'done');

  await expect(failure).rejects.toThrow('failed');
  await expect(success).resolves.toBe('done');
});

test('calls during a run share one further run', async () => {
  const runCoalesced = createCoalescer();
  const task = jest.fn(async () => {});

  await Promise.all([1, 2, 3, 4].map(() => runCoalesced('key', task)));

  expect(task).toHaveBeenCalledTimes(2);
});

test.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [5000, 15_000, 30_000],
])('after %i failures the delay is %i to %i ms', (failureCount, min, max) => {
  const actual = getBackoffDelay(failureCount);

  expect(actual).toBeGreaterThanOrEqual(min);
  expect(actual).toBeLessThanOrEqual(max);
});
