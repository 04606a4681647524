import Constants from 'expo-constants';

/** The API runs on the computer that serves the bundle. */
export function getApiBaseUrl() {
  const bundlerHost = Constants.expoConfig.hostUri ?? globalThis.location.host;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}
