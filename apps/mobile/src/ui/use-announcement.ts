import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack read `message` whenever it changes. iOS has no live regions, and
 * Android's miss a view that mounts with its text. Browsers rely on the roles `alert` and `status`.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS === 'web') return;
    // Queued, so that the errors of several fields do not interrupt each other.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
