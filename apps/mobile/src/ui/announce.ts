import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say `message`. Browsers read live regions by themselves. */
export function announce(message: string): void {
  // VoiceOver drops an announcement that comes while it is speaking, unless it is queued.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
