import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the sentence. */
export function announce(sentence: string): void {
  AccessibilityInfo.announceForAccessibility(sentence);
}
