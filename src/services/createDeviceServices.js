import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { showUnreadNotifications } from '../store/notifications/showUnreadNotifications';
import { createTimeOrderedId } from '../utils/ids';
import { appearance } from './appearance';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { photoPicker } from './photoPicker';
import { printing } from './printing';
import { createPush } from './push';
import { sharing } from './sharing';
import { speechRecognition } from './speechRecognition';
import { createTextToSpeech } from './textToSpeech';
import { tokenStorage } from './tokenStorage';

/** Creates the adapters for a phone's hardware and operating system. */
export function createDeviceServices(apiBaseUrl) {
  const services = {
    apiBaseUrl,
    appVersion: Constants.expoConfig.version,
    WebSocket,
    storage: AsyncStorage,
    tokenStorage,
    connectivity: createConnectivity(apiBaseUrl),
    createId: () => createTimeOrderedId(randomUUID()),
    appearance,
    haptics,
    openSettings: () => Linking.openSettings(),
    speechRecognition,
    textToSpeech: createTextToSpeech(),
    fileStorage,
    photoPicker,
    documentPicker,
    printing,
    sharing,
    push: createPush({
      storage: AsyncStorage,
      onBackgroundTask: () => showUnreadNotifications(services),
    }),
  };
  return services;
}
