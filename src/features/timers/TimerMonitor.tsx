import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { Timer } from '@/lib/timer';
import { useServices } from '@/state/appContext';
import { useForegroundEffect } from '@/state/useForegroundEffect';

import { useRemainingSeconds } from './Countdown';
import { FinishedTimerAlert } from './FinishedTimerAlert';
import { useNotificationSync } from './useNotificationSync';
import { useTimerActions } from './useTimerActions';
import { reloadTimers, useTimers } from './useTimers';

/** Runs on every screen: reconciles notifications, opens a tapped one, and alerts in the app. */
export function TimerMonitor(): ReactNode {
  const { notificationScheduler } = useServices();
  const { data: timers = [] } = useTimers();
  const actions = useTimerActions();
  const syncNotifications = useNotificationSync();
  // Also kept in memory, so that the alert closes when the acknowledgement cannot be stored.
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);

  useForegroundEffect(() => void syncNotifications());
  useEffect(() => notificationScheduler.subscribeToTaps(openTimer), [notificationScheduler]);

  const runningTimers = timers.filter((timer) => timer.state === 'running');
  const unseenTimers = timers.filter(
    ({ id, state, isAcknowledged }) =>
      state === 'done' && !isAcknowledged && !acknowledgedIds.includes(id),
  );

  function acknowledgeTimers(): void {
    const timerIds = unseenTimers.map((timer) => timer.id);
    setAcknowledgedIds((previousIds) => [...previousIds, ...timerIds]);
    void actions.acknowledge(timerIds);
  }

  return (
    <>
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

/** Reloads the timers when `timer` reaches zero, which changes its state to done. */
function ExpiryWatcher({ timer }: { timer: Timer }): null {
  const queryClient = useQueryClient();
  const isExpired = useRemainingSeconds(timer) === 0;
  useEffect(() => {
    if (isExpired) reloadTimers(queryClient);
  }, [isExpired, queryClient]);
  return null;
}

function openTimer(timerId: string): void {
  router.navigate({ pathname: '/timers', params: { timerId } });
}

function isNonEmpty(timers: Timer[]): timers is [Timer, ...Timer[]] {
  return timers.length > 0;
}
