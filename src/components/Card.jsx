import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

export function Card({
  isSelected = false,
  hasError = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        isSelected && styles.selected,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

/** A card with a divider between each two children. */
export function CardList({ children, style }) {
  return (
    <Card style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** The second line of a list card: `text` or `left`, then `right`. */
export function CardFooter({ text, left, right }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.footer}>
      <View style={[styles.footerLeft, isCompact && styles.fullLine]}>
        {left ?? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {text}
          </AppText>
        )}
      </View>
      {right}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  divider: {
    height: 1,
    marginVertical: spacing.md,
    backgroundColor: colors.divider,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.cardGap,
    marginBottom: -2,
    paddingTop: spacing.cardGap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerLeft: { flexGrow: 1, flexBasis: 110 },
  fullLine: { flexBasis: '100%' },
}));
