import { useSettings } from '../../../hooks/useSettings';
import { DEFAULT_SPEECH_LANGUAGE } from '../utils/speechLanguages';

export function useSpeechLanguage() {
  const { settings, updateSettings } = useSettings();
  return {
    language: settings.speechLanguage ?? DEFAULT_SPEECH_LANGUAGE,
    setLanguage: speechLanguage => updateSettings({ speechLanguage }),
  };
}
