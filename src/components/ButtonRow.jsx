import { Children, createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useIsCompact } from './useIsCompact';

export const IsInButtonRowContext = createContext(false);

/** Equal-size buttons, stacked at large font sizes. */
export function ButtonRow({ children }) {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={!isCompact && styles.cell}>
          <IsInButtonRowContext value={!isCompact}>
            {button}
          </IsInButtonRowContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
