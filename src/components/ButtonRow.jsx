import { Children, createContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { useIsCompact } from './useIsCompact';

/** The most width that each of the buttons side by side can have, or null outside a row. */
export const ButtonWidthContext = createContext(null);

/** Equal-size buttons, stacked at large font sizes. */
export function ButtonRow({ children }) {
  const isCompact = useIsCompact();
  const buttons = Children.toArray(children);
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const buttonWidth = (rowWidth + spacing.md) / buttons.length - spacing.md;
  return (
    <View style={isCompact ? styles.column : styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={!isCompact && styles.cell}>
          <ButtonWidthContext value={isCompact ? null : buttonWidth}>
            {button}
          </ButtonWidthContext>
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
