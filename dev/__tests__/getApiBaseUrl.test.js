import { getApiBaseUrl } from '../getApiBaseUrl';

jest.mock('expo-constants', () => ({
  expoConfig: { hostUri: '192.168.1.20:8081' },
}));

test('a phone calls the API on the computer that served its bundle', () => {
  expect(getApiBaseUrl()).toBe('http://192.168.1.20:8080');
});
