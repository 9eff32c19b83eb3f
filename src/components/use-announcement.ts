import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends message to the screen reader on mount and on each change. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
