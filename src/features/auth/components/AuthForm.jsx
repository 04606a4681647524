import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Form } from '../../../components';
import { BrandHero } from './BrandHero';

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_MARGIN = 96;

/** A full-screen form under the brand hero. */
export function AuthForm({ form, children, ...heroProps }) {
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <Form
        form={form}
        header={<BrandHero {...heroProps} />}
        keyboardMargin={KEYBOARD_MARGIN}
      >
        {children}
      </Form>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
