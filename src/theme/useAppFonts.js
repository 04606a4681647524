import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from './typography';

const FONT_ASSETS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semiBold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure the app runs in the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
