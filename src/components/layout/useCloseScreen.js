import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back, for use after an `await`. It does nothing if the user has
 * already left, since it would then close another screen.
 */
export function useCloseScreen() {
  const navigation = useNavigation();

  return function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
