import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a message when it appears. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Whether the phone is set to reduce motion. */
export function usePrefersReducedMotion(): boolean {
  const [isReduced, setReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
