import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { createPush } from '../push';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function startPush({ storage = createFakeStorage(), onBackgroundTask } = {}) {
  return createPush({ storage, onBackgroundTask });
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('an installation keeps its token across restarts', async () => {
  const storage = createFakeStorage();
  const expected = await startPush({ storage }).register();

  expect(await startPush({ storage }).register()).toBe(expected);
});

test('the channel exists before the prompt, as Android 13 requires', async () => {
  await startPush().register();

  const getCallOrder = mockFunction => mockFunction.mock.invocationCallOrder[0];
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test('denied permission fails registration and starts no task', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(startPush().register()).rejects.toMatchObject({
    code: 'permission_denied',
  });

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('a failed background check is reported to the system', async () => {
  startPush({ onBackgroundTask: () => Promise.reject(new Error('offline')) });
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('a banner uses the notification’s ID, so a repeat replaces it', async () => {
  await startPush().showNotification({ id: 'n1', title: 'Order approved' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'n1' }),
  );
});

test('the tap that started the app is delivered and cleared', () => {
  const data = { entityId: 'order-1' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();

  startPush().onNotification(handler);

  expect(handler).toHaveBeenCalledWith({ data, isOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
