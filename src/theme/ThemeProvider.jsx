import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

/** @param {{ preference: 'system' | 'light' | 'dark', children: import('react').ReactNode }} props */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a key of the theme's colours, and passes a colour value through. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
