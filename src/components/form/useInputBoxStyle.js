import { createThemedStyles, radii, sizes, spacing } from '../../theme';

/** The outlined box that text and select fields share. */
export function useInputBoxStyle({ isFocused, hasError }) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

// The second point of outline is a shadow, since a wider border would shift the text.
const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.inputFill,
  },
  focused: {
    borderColor: colors.focusOutline,
    boxShadow: `inset 0 0 0 1px ${colors.focusOutline}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
}));
