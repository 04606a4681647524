import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createConnectivity } from '../../src/services/connectivity';
import { documentPicker } from '../../src/services/documentPicker';
import { createFakeServices } from '../fakes/createFakeServices';
import { fileStorage } from './fileStorage';
import { photoPicker } from './photoPicker';
import { printing, sharing } from './sharing';
import { createTextToSpeech, speechRecognition } from './speech';

const TOKEN_KEY = 'preview.sessionToken';

const tokenStorage = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: token => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

/** Creates the services for the browser preview. */
export function createPreviewServices(defaultApiBaseUrl) {
  // Browser tests point each page at a server of their own.
  const apiBaseUrl = globalThis.previewApiBaseUrl ?? defaultApiBaseUrl;

  return createFakeServices({
    apiBaseUrl,
    appVersion: Constants.expoConfig.version,
    WebSocket,
    storage: AsyncStorage,
    tokenStorage,
    connectivity: createConnectivity(apiBaseUrl),
    speechRecognition,
    textToSpeech: createTextToSpeech(),
    fileStorage,
    photoPicker,
    documentPicker,
    printing,
    sharing,
  });
}
