import { router, useSegments } from 'expo-router';

/**
 * Returns a function that opens the Timers tab from any screen, with `timerId` first. An editor
 * with unsaved input asks before it closes.
 */
export function useOpenTimers(): (timerId?: string) => void {
  const isOnTabs = useSegments()[0] === '(tabs)';
  return (timerId) => {
    const href = { pathname: '/timers', params: timerId ? { timerId } : {} };
    // From a stack screen, `navigate` would push a second set of tabs over it.
    if (isOnTabs) router.navigate(href);
    else router.dismissTo(href);
  };
}
