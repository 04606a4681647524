import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** A label with its value (text or an element). A value that doesn't fit moves to the next line. */
export function DetailRow({ label, value }) {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      {isValidElement(value) ? (
        value
      ) : (
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
