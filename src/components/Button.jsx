import { useContext } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useColor } from '../theme';
import { AppText } from './AppText';
import { ButtonWidthContext } from './ButtonRow';
import { Icon } from './Icon';
import { useIsCovered } from './sheets/OverlayProvider';
import { Touchable } from './Touchable';
import { useGuardedPress } from './useGuardedPress';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  tonal: 'brand',
  dashed: 'brand',
  approve: 'onDecision',
  reject: 'onDecision',
  danger: 'error',
};

const AVERAGE_CHARACTER_WIDTH = 7.5;
const ICON_AND_PADDING_WIDTH = 46;

/** False if an icon would wrap `label` onto a second line. */
function useCanFitIcon(label, widthInRow) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth =
    label.length * AVERAGE_CHARACTER_WIDTH + ICON_AND_PADDING_WIDTH;
  return contentWidth * fontScale <= (widthInRow ?? width - 2 * spacing.gutter);
}

/** When `onPress` returns a promise, the button is busy until it settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const widthInRow = useContext(ButtonWidthContext);
  const isInRow = widthInRow !== null;
  const canFitIcon = useCanFitIcon(label, widthInRow);
  const labelColor = useColor(
    isDisabled ? 'textSecondary' : LABEL_COLORS[variant],
  );
  const { isPending, handlePress } = useGuardedPress(onPress);
  // A press that awaits the user's answer in a sheet is not work in progress.
  const isCovered = useIsCovered();
  const isWorking = isBusy || (isPending && !isCovered);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isWorking}
      disabled={isDisabled || isWorking}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        styles[variant],
        isInRow && styles.stretched,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isWorking && styles.hidden]}>
        {icon && canFitIcon ? (
          <Icon isInline name={icon} color={labelColor} />
        ) : null}
        <AppText
          variant="bodyStrong"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isWorking ? (
        <ActivityIndicator
          aria-hidden
          color={labelColor}
          style={styles.spinner}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  spinner: { position: 'absolute', alignSelf: 'center' },
  stretched: { flexGrow: 1 },
  hidden: { opacity: 0 },
  disabled: {
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.controlOutline,
  },
  tonal: { backgroundColor: colors.brandContainer },
  dashed: { borderColor: colors.brand, borderStyle: 'dashed' },
  approve: { backgroundColor: colors.approve },
  reject: { backgroundColor: colors.reject },
  danger: { backgroundColor: colors.surface, borderColor: colors.error },
}));
