import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android never answers an utterance of more than 4,000 characters.
const CHUNK_PATTERN = /.{1,3900}(?:\s|$)/gs;

const VOICE_OPTIONS = {
  // Android passes the value to `Locale(language)`, which takes no region.
  language: Platform.select({ android: 'en', default: 'en-IN' }),
  // Speech recognition leaves the app's iOS audio session in a quiet recording
  // mode, so the synthesizer gets a session of its own.
  useApplicationAudioSession: false,
};

export function createTextToSpeech() {
  let activeRequest = null;

  function speakChunk(chunk, request) {
    return new Promise((resolve, reject) => {
      Speech.speak(chunk, {
        ...VOICE_OPTIONS,
        // Android's `stop` misses an utterance that waits for the engine to load.
        onStart: () => activeRequest !== request && Speech.stop(),
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  }

  /** Replaces any speech in progress, and resolves when `text` ends or is stopped. */
  async function speak(text) {
    const request = Symbol('request');
    activeRequest = request;
    await Speech.stop();
    for (const chunk of text.match(CHUNK_PATTERN)) {
      if (activeRequest === request) {
        await speakChunk(chunk, request);
      }
    }
  }

  async function stop() {
    activeRequest = null;
    await Speech.stop();
  }

  return { speak, stop };
}
