import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Form, HeaderGradient } from '../../../components';
import { spacing } from '../../../theme';
import { BrandHero } from './BrandHero';

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_MARGIN = 96;

/** A full-screen form under the brand hero. */
export function AuthForm({ form, heading, children, ...heroProps }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [heroHeight, setHeroHeight] = useState(0);

  const header = (
    <>
      <BrandHero
        {...heroProps}
        onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}
      />
      {heading ? (
        <AppText
          variant="amount"
          accessibilityRole="header"
          style={styles.heading}
        >
          {heading}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={styles.screen}>
      {isFocused ? <StatusBar style="light" /> : null}
      <Form
        form={form}
        header={header}
        topInset={insets.top}
        keyboardMargin={KEYBOARD_MARGIN}
      >
        {children}
        <View style={{ height: insets.bottom }} />
      </Form>
      {/* The top of the hero stays behind the status bar while the form scrolls. */}
      <View style={[styles.statusBarBackground, { height: insets.top }]}>
        <HeaderGradient style={{ height: heroHeight }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heading: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
  },
});
