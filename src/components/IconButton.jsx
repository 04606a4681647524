import { createThemedStyles, radii, sizes } from '../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'textPrimary',
  plain: 'textPrimary',
  primary: 'onPrimary',
  brand: 'onBrand',
};

export function IconButton({
  icon,
  onPress,
  variant = 'outlined',
  badgeCount,
  color = ICON_COLORS[variant],
  size = 22,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  primary: { backgroundColor: colors.primary },
  brand: {
    width: 52,
    height: 52,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -5, right: -5 },
}));
