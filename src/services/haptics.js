import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function playFeedback(type) {
  // A missing vibration must not fail the action that it accompanies.
  notificationAsync(type).catch(() => {});
}

export const haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyWarning: () => playFeedback(NotificationFeedbackType.Warning),
};
