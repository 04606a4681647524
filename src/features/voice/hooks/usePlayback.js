import { useCallback, useRef, useState } from 'react';

import { showErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStopOnLeave } from './useStopOnLeave';

export function usePlayback() {
  const { textToSpeech } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);
  const activeSpeechRef = useRef(null);

  const stopPlayback = useCallback(() => {
    if (activeSpeechRef.current) {
      activeSpeechRef.current = null;
      setIsPlaying(false);
      textToSpeech.stop();
    }
  }, [textToSpeech]);
  useStopOnLeave(stopPlayback);

  async function playText(text) {
    const speech = textToSpeech.speak(text);
    activeSpeechRef.current = speech;
    setIsPlaying(true);
    await speech.catch(() =>
      showErrorToast(
        "Couldn't read this aloud",
        "Check text-to-speech in your phone's settings.",
      ),
    );
    // Speech that was stopped can end after the next one has begun.
    if (activeSpeechRef.current === speech) {
      activeSpeechRef.current = null;
      setIsPlaying(false);
    }
  }

  return { isPlaying, playText, stopPlayback };
}
