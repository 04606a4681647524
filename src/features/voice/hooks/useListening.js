import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '../../../services/ServicesContext';
import { useSpeechLanguage } from './useSpeechLanguage';
import { useStopOnLeave } from './useStopOnLeave';

/** Listens for one phrase at a time. `level` is a shared value from 0 to 1. */
export function useListening({ getHints, onResult, onError }) {
  const navigation = useNavigation();
  const { speechRecognition, textToSpeech } = useServices();
  const { language } = useSpeechLanguage();
  const [isListening, setIsListening] = useState(false);
  const [partialTranscript, setPartialTranscript] = useState('');
  const level = useSharedValue(0);
  const cancelSessionRef = useRef(null);

  const stopListening = useCallback(() => {
    cancelSessionRef.current?.();
    cancelSessionRef.current = null;
    setIsListening(false);
  }, []);
  useStopOnLeave(stopListening);

  function startSession() {
    stopListening();
    level.set(0);
    setPartialTranscript('');
    setIsListening(true);
    cancelSessionRef.current = speechRecognition.startListening({
      language,
      hints: getHints(),
      onPartial: setPartialTranscript,
      onLevel: value => level.set(withTiming(value, { duration: 120 })),
      onResult(transcripts) {
        setIsListening(false);
        onResult(transcripts);
      },
      onError(errorCode) {
        setIsListening(false);
        onError(errorCode);
      },
    });
  }

  async function startListening() {
    try {
      await textToSpeech.stop();
      // Android's permission dialog backgrounds the app, so the session starts after it.
      if (!(await speechRecognition.requestPermission())) {
        onError('permission_denied');
      } else if (navigation.isFocused()) {
        startSession();
      }
    } catch {
      stopListening();
      onError('failed');
    }
  }

  return {
    isListening,
    partialTranscript,
    level,
    startListening,
    stopListening,
  };
}
