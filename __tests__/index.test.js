import { renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { createFakeWebSocketClass } from '../dev/fakes/webSocket';
import { createFakeApi } from '../test/createFakeApi';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));

// The adapters are the real ones. These stand in for the native side only.
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    scheme: 'tillbook',
    extra: { apiBaseUrl: 'https://api.example.com' },
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-speech-recognition', () => ({}));

test('the production entry opens sign-in against the configured API', async () => {
  const api = createFakeApi({ 'GET /auth/setup': { isSetupRequired: false } });
  const adapter = jest.fn(api.adapter);
  jest.replaceProperty(axios.defaults, 'adapter', adapter);

  global.WebSocket = createFakeWebSocketClass();

  require('../index');
  const [Root] = registerRootComponent.mock.calls[0];
  await renderAsync(<Root />);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(adapter).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: 'https://api.example.com' }),
  );
});
