import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';

const ACTION_WIDTH = 104;
// A panel extends under the card, so that no gap shows at the card's rounded corners.
const OVERLAP = radii.card * 2;

/** The coloured panel under a swiped row. `decision` is 'approve' or 'reject'. */
export function SwipePanel({ decision, label, isBusy }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const icon = decision === 'approve' ? 'checkmark-circle' : 'close-circle';

  return (
    <View aria-hidden style={[styles.panel, styles[`${decision}Panel`]]}>
      {isBusy ? (
        <ActivityIndicator color={colors.onDecision} />
      ) : (
        <Icon name={icon} size={26} color="onDecision" />
      )}
      <AppText variant="label" color="onDecision" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

/**
 * The button over a revealed panel. It lies outside `ReanimatedSwipeable`, whose
 * invisible right container covers the left one and takes its touches.
 */
export function SwipeButton({ decision, label, isBusy, onPress }) {
  const styles = useStyles();

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[`${decision}Button`],
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: ACTION_WIDTH + OVERLAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
  approvePanel: {
    marginRight: -OVERLAP,
    paddingRight: OVERLAP,
    backgroundColor: colors.approve,
  },
  rejectPanel: {
    marginLeft: -OVERLAP,
    paddingLeft: OVERLAP,
    backgroundColor: colors.reject,
  },
  button: { position: 'absolute', top: 0, bottom: 0, width: ACTION_WIDTH },
  approveButton: { left: 0 },
  rejectButton: { right: 0 },
  pressed: { backgroundColor: colors.background, opacity: 0.25 },
}));
