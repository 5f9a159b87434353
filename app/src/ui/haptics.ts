import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects the call, which must not fail the user's action.
  HAPTICS[kind]().catch(() => undefined);
}
