import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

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

/** `listener` receives the parameters of `Toast.show`. Returns the subscription. */
export function addToastListener(listener) {
  return DeviceEventEmitter.addListener(TOAST_EVENT, listener);
}
