import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

/** A label with its value (text or an element). A value that doesn't fit moves to the next line. */
export function DetailRow({ label, value }) {
  return (
    <SplitRow>
      <AppText color="textSecondary">{label}</AppText>
      {isValidElement(value) ? (
        value
      ) : (
        <AppText variant="bodyStrong" selectable style={styles.value}>
          {value}
        </AppText>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, maxWidth: '100%' },
});
