import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

const ERROR_CODES = {
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  'not-allowed': 'permission_denied',
  network: 'network_required',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'language_unavailable',
};

// `volumechange` runs from -2 to 10, and anything below 0 is inaudible.
const MAX_VOLUME = 10;

async function requestPermission() {
  const { granted } = await recognizer.requestPermissionsAsync();
  return granted;
}

function listTranscripts(results) {
  return results.map(result => result.transcript.trim()).filter(Boolean);
}

/**
 * Listens for one phrase, and returns a function that cancels. Unless it is
 * cancelled, it calls either `onResult` with the alternatives, best first, or
 * `onError` with a value of ERROR_CODES or `failed`, exactly once.
 */
function startListening(options) {
  const { language, hints, onPartial, onLevel, onResult, onError } = options;
  if (!recognizer.isRecognitionAvailable()) {
    onError('unavailable');
    return () => {};
  }

  let hasStarted = false;
  let hasEnded = false;
  let transcripts = [];

  function finishListening(errorCode = 'no_speech') {
    endSession();
    // Android can follow a good partial result with an empty final one.
    if (transcripts.length > 0) {
      onResult(transcripts);
    } else {
      onError(errorCode);
    }
  }

  const subscriptions = [
    recognizer.addListener('start', () => {
      hasStarted = true;
    }),
    recognizer.addListener('volumechange', ({ value }) =>
      onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
    ),
    recognizer.addListener('result', ({ results }) => {
      const newTranscripts = listTranscripts(results);
      if (newTranscripts.length > 0) {
        transcripts = newTranscripts;
        onPartial(transcripts[0]);
      }
    }),
    // A cancelled session emits `aborted` and `end` later, possibly after the
    // next session has subscribed.
    recognizer.addListener('error', ({ error }) => {
      if (error !== 'aborted') {
        finishListening(ERROR_CODES[error] ?? 'failed');
      }
    }),
    recognizer.addListener('end', () => {
      if (hasStarted) {
        finishListening();
      }
    }),
  ];

  function endSession() {
    hasEnded = true;
    subscriptions.forEach(subscription => subscription.remove());
  }

  recognizer.start({
    lang: language,
    contextualStrings: hints,
    interimResults: true,
    maxAlternatives: 5,
    iosTaskHint: 'search',
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  });

  return function cancelListening() {
    if (!hasEnded) {
      endSession();
      recognizer.abort();
    }
  };
}

export const speechRecognition = { requestPermission, startListening };
