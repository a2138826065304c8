import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '../../../design-system';
import { TIME_WARNINGS } from '../countdown';
import { isSessionOnScreen } from '../sessionNavigation';
import { useHasPassed } from './useServerTime';

/** Returns the latest warning that is due for a chat that ends at `endsAt`. */
export function useTimeWarning(endsAt: string | null) {
  const { early, final } = TIME_WARNINGS;
  const isEarlyDue = useHasPassed(endsAt, -early.remainingSeconds * 1000);
  const isFinalDue = useHasPassed(endsAt, -final.remainingSeconds * 1000);
  if (isFinalDue) return final;
  return isEarlyDue ? early : null;
}

/** Gives a haptic and an announcement once for each warning. */
export function useTimeWarningFeedback(sessionId: string, endsAt: string | null): void {
  const warning = useTimeWarning(endsAt);
  useEffect(() => {
    if (!warning) return;
    haptics.warning();
    // On the session's screen, the banner announces the warning.
    if (!isSessionOnScreen(sessionId)) AccessibilityInfo.announceForAccessibility(warning.message);
  }, [sessionId, warning]);
}
