import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Props for the view that shows an announced message: browsers speak only live regions. */
export const LIVE_REGION = Platform.OS === 'web' ? { 'aria-live': 'polite' } : {};

/** Has the screen reader speak `message` whenever it, or `occasion`, changes. */
export function useAnnouncement(message, occasion) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, occasion]);
}
