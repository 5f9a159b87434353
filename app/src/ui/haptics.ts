import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

type HapticKind = 'selection' | 'success' | 'error';

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Unlike the calls above on Android, these obey the system's touch feedback setting and need no permission. */
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function playHaptic(kind: HapticKind): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind]) : IOS_HAPTICS[kind]();
  // A device that lacks the effect rejects the call, which must not fail the user's action.
  playback.catch(() => undefined);
}
