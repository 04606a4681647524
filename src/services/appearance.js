import { Appearance } from 'react-native';

export const appearance = {
  /** Sets the theme of the system's own UI within the app, such as the keyboard and the pickers. */
  setTheme(preference) {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  },
};
