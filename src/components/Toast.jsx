import { useEffect, useState } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { WindowOverlay } from './WindowOverlay';

const TOAST_EVENT = 'toastRequested';
const VISIBILITY_MS = { success: 3000, info: 3000, error: 5000 };

function showToast(type, text, detail) {
  DeviceEventEmitter.emit(TOAST_EVENT, {
    type,
    text1: text,
    text2: detail,
    visibilityTime: VISIBILITY_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(
    detail ? `${text}. ${detail}` : text,
  );
}

export function showSuccessToast(text, detail) {
  showToast('success', text, detail);
}

export function showErrorToast(text, detail) {
  showToast('error', text, detail);
}

export function showInfoToast(text, detail) {
  showToast('info', text, detail);
}

const TOAST_CONFIG = {
  success: props => (
    <ToastCard {...props} icon="checkmark-circle" iconColor="success" />
  ),
  error: props => (
    <ToastCard {...props} icon="alert-circle" iconColor="error" />
  ),
  info: props => (
    <ToastCard {...props} icon="information-circle" iconColor="brand" />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState({ id: 0, params: null });

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(TOAST_EVENT, params =>
      setRequest(({ id }) => ({ id: id + 1, params })),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (request.params) {
      Toast.show(request.params);
    }
  }, [request]);

  // iOS stacks overlays and modal screens in mount order, so each toast mounts a new overlay.
  return (
    <WindowOverlay key={request.id} isModal={false}>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />
    </WindowOverlay>
  );
}

function ToastCard({ text1, text2, isVisible, icon, iconColor }) {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {text2 ? (
          <AppText variant="caption" color="textSecondary">
            {text2}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: isDark ? colors.surfaceVariant : colors.inputFill,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  text: { flexShrink: 1 },
}));
