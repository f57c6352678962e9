import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `leave` once the screen is in front and `isUnlocked` has turned true since it opened. */
export function useLeaveOnUnlock(isUnlocked: boolean, leave: () => void): void {
  const [wasUnlockedOnOpen] = useState(isUnlocked);
  const shouldLeave = useIsFocused() && isUnlocked && !wasUnlockedOnOpen;
  const leaveScreen = useEffectEvent(leave);
  useEffect(() => {
    if (shouldLeave) leaveScreen();
  }, [shouldLeave]);
}
