import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls `stop`, which must be stable, when the user leaves the screen or the app. */
export function useStopOnLeave(stop) {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background') {
          stop();
        }
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [stop]),
  );
}
