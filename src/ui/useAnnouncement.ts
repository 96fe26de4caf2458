import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Sends each new `message` to the screen reader. iOS ignores `role="alert"` and `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    if (Platform.OS === 'ios') {
      // Without `queue`, simultaneous messages interrupt each other.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
