import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import type { Timer } from '@/lib/timer';
import { useServices } from '@/state/appContext';
import { useForegroundEffect } from '@/state/useForegroundEffect';

import { useRemainingSeconds } from './Countdown';
import { FinishedTimerAlert } from './FinishedTimerAlert';
import { useNotificationSync } from './useNotificationSync';
import { useOpenTimers } from './useOpenTimers';
import { useTimerActions } from './useTimerActions';
import { reloadTimers, useTimersQuery } from './useTimersQuery';

/** Runs on every screen: reconciles notifications, opens a tapped one, and alerts in the app. */
export function TimerMonitor(): ReactNode {
  const { data: timers = [] } = useTimersQuery();
  const actions = useTimerActions();
  const syncNotifications = useNotificationSync();
  // Also kept in memory, so that the alert closes when the acknowledgement cannot be stored.
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);

  useForegroundEffect(() => void syncNotifications());
  useTimerRemovalEffect(timers, () => void syncNotifications());

  const runningTimers = timers.filter((timer) => timer.state === 'running');
  const unseenTimers = timers.filter(
    ({ id, state, isAcknowledged }) =>
      state === 'done' && !isAcknowledged && !acknowledgedIds.includes(id),
  );

  function acknowledgeTimers(): void {
    const timerIds = unseenTimers.map((timer) => timer.id);
    setAcknowledgedIds((previousIds) => [...previousIds, ...timerIds]);
    void actions.acknowledgeTimers(timerIds);
  }

  return (
    <>
      <NotificationTapListener />
      {runningTimers.map((timer) => (
        <ExpiryWatcher key={timer.id} timer={timer} />
      ))}
      {isNonEmpty(unseenTimers) && (
        <FinishedTimerAlert
          key={unseenTimers[0].id}
          timers={unseenTimers}
          actions={actions}
          onAcknowledge={acknowledgeTimers}
        />
      )}
    </>
  );
}

function NotificationTapListener(): null {
  const { notificationScheduler } = useServices();
  const openTimers = useEffectEvent(useOpenTimers());
  useEffect(
    () => notificationScheduler.subscribeToTaps((timerId) => openTimers(timerId)),
    [notificationScheduler],
  );
  return null;
}

/** Reloads the timers when `timer` reaches zero, which changes its state to done. */
function ExpiryWatcher({ timer }: { timer: Timer }): null {
  const queryClient = useQueryClient();
  const isExpired = useRemainingSeconds(timer) === 0;
  useEffect(() => {
    if (isExpired) reloadTimers(queryClient);
  }, [isExpired, queryClient]);
  return null;
}

/** Logging a bake deletes done timers in SQL, which leaves their notifications to be removed. */
function useTimerRemovalEffect(timers: Timer[], effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  const previousCountRef = useRef(timers.length);
  useEffect(() => {
    if (timers.length < previousCountRef.current) runEffect();
    previousCountRef.current = timers.length;
  }, [timers.length]);
}

function isNonEmpty(timers: Timer[]): timers is [Timer, ...Timer[]] {
  return timers.length > 0;
}
