import { createFakeTextToSpeech } from '../fakes/textToSpeech';

const LISTENING_DURATION_MS = 2000;
const SPEAKING_DURATION_PER_CHARACTER_MS = 60;

/**
 * Hears a demo dealer's name. A browser test replaces that by setting
 * `globalThis.previewSpeech` to `{ partial, transcripts, errorCode }`; with
 * neither of the last two, listening continues until it is cancelled.
 */
export const speechRecognition = {
  requestPermission: async () => true,
  startListening({ onPartial, onLevel, onResult, onError }) {
    const { partial, transcripts, errorCode } = globalThis.previewSpeech ?? {
      partial: 'Green Valley',
      transcripts: ['Green Valley Agro.'],
    };
    const timers = [
      setInterval(() => onLevel(Math.random()), 150),
      setTimeout(() => onPartial(partial ?? ''), LISTENING_DURATION_MS / 4),
      setTimeout(finishListening, LISTENING_DURATION_MS),
    ];

    function cancelListening() {
      timers.forEach(timer => clearTimeout(timer));
    }

    function finishListening() {
      if (transcripts) {
        cancelListening();
        onResult(transcripts);
      } else if (errorCode) {
        cancelListening();
        onError(errorCode);
      }
    }

    return cancelListening;
  },
};

/** Logs the text, and "speaks" for about as long as a voice would. */
export function createTextToSpeech() {
  const speaker = createFakeTextToSpeech();

  return {
    stop: speaker.stop,
    async speak(text) {
      console.info(`Speaking: ${text}`);
      const duration = text.length * SPEAKING_DURATION_PER_CHARACTER_MS;
      const timer = setTimeout(speaker.finish, duration);
      await speaker.speak(text);
      clearTimeout(timer);
    },
  };
}
