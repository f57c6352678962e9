import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getRemainingMs, MS_PER_SECOND, type Timer } from '@/lib/timer';
import type { Clock } from '@/services/clock';
import { useServices } from '@/state/appContext';

/** Evaluates `compute` on each second of `timer`, and re-renders only when its result changes. */
export function useTickingValue<Value extends string | number>(
  timer: Timer,
  compute: (now: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToTicks(timer, clock, onTick),
    [timer, clock],
  );
  return useSyncExternalStore(subscribe, () => compute(clock.getNow()));
}

function subscribeToTicks(timer: Timer, clock: Clock, onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  // Each timeout ends on a whole second of the time left, so the countdown never skips a digit.
  function scheduleTick(): void {
    const delayMs = getRemainingMs(timer, clock.getNow()) % MS_PER_SECOND || MS_PER_SECOND;
    timeoutId = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  if (timer.state === 'running') scheduleTick();
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}
