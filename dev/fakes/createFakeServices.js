import { createTimeOrderedId } from '../../src/utils/ids';
import { createFakeConnectivity } from './connectivity';
import { createFakeFileStorage } from './fileStorage';
import { createFakeDocumentPicker, createFakePhotoPicker } from './pickers';
import { createFakePrinting } from './printing';
import { createFakePush } from './push';
import { createFakeSharing } from './sharing';
import { createFakeSpeechRecognition } from './speechRecognition';
import { createFakeStorage } from './storage';
import { createFakeTextToSpeech } from './textToSpeech';
import { createFakeTokenStorage } from './tokenStorage';
import { createFakeWebSocketClass } from './webSocket';

/** Creates an in-memory stand-in for each of the device services. */
export function createFakeServices(overrides = {}) {
  const fileStorage = createFakeFileStorage({
    httpAdapter: overrides.httpAdapter,
  });

  return {
    apiBaseUrl: 'https://api.example.com',
    appVersion: '1.0.0',
    WebSocket: createFakeWebSocketClass(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(),
    createId: () => createTimeOrderedId(crypto.randomUUID()),
    appearance: { setTheme() {} },
    haptics: { notifySuccess() {}, notifyWarning() {} },
    async openSettings() {},
    speechRecognition: createFakeSpeechRecognition(),
    textToSpeech: createFakeTextToSpeech(),
    fileStorage,
    photoPicker: createFakePhotoPicker(fileStorage),
    documentPicker: createFakeDocumentPicker(),
    printing: createFakePrinting(fileStorage),
    push: createFakePush(),
    sharing: createFakeSharing(),
    ...overrides,
  };
}
