import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Two children at opposite ends of a line. The second moves to the next line if it doesn't fit. */
export function SplitRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
