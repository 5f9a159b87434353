import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack speak `message` when it changes. Browsers need `role="alert"` or `"status"` instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
