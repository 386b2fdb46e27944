import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a message that appears away from its focus. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
