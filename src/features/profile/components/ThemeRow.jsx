import { CardRow, OptionSheet, useDisclosure } from '../../../components';
import { useSettings } from '../../../hooks/useSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'Same as phone', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function ThemeRow() {
  const { settings, updateSettings } = useSettings();
  const sheet = useDisclosure();
  const { label } = THEME_OPTIONS.find(
    option => option.value === settings.themePreference,
  );

  return (
    <>
      <CardRow
        icon="contrast-outline"
        title="Theme"
        subtitle={label}
        accessibilityLabel={`Theme: ${label}`}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.themePreference}
        onSelect={themePreference => updateSettings({ themePreference })}
      />
    </>
  );
}
