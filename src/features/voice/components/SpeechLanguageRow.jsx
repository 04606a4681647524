import { CardRow, OptionSheet, useDisclosure } from '../../../components';
import { useSpeechLanguage } from '../hooks/useSpeechLanguage';
import { SPEECH_LANGUAGE_OPTIONS } from '../utils/speechLanguages';

const TITLE = 'Voice search language';

export function SpeechLanguageRow() {
  const { language, setLanguage } = useSpeechLanguage();
  const sheet = useDisclosure();
  const { label } = SPEECH_LANGUAGE_OPTIONS.find(
    option => option.value === language,
  );

  return (
    <>
      <CardRow
        icon="mic-outline"
        title={TITLE}
        subtitle={label}
        accessibilityLabel={`${TITLE}: ${label}`}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={TITLE}
        options={SPEECH_LANGUAGE_OPTIONS}
        value={language}
        onSelect={setLanguage}
      />
    </>
  );
}
