import { tokenStorage } from '../tokenStorage';

// The library's own JavaScript validates the key before this native module runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    getValueWithKeyAsync: async key => values.get(key) ?? null,
    deleteValueWithKeyAsync: async key => values.delete(key),
  };
});

test('returns the token that was stored', async () => {
  await tokenStorage.setToken('header.payload.signature');

  expect(await tokenStorage.getToken()).toBe('header.payload.signature');
});

test('returns null after the token is deleted', async () => {
  await tokenStorage.setToken('header.payload.signature');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});
