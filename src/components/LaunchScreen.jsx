import { Image, StyleSheet, View } from 'react-native';

const LOGO = require('../assets/images/logo.png');
// The same as the native splash screen in app.config.js.
const SPLASH_BACKGROUND = '#0B1B32';

/** Continues the native splash screen while fonts and the stored session load. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Image accessibilityLabel="Tillbook" source={LOGO} style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SPLASH_BACKGROUND,
  },
  logo: { width: 112, height: 112 },
});
