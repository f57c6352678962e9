import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { listTimers, replaceTimers } from '@/db/timers';
import { t } from '@/i18n';
import {
  createTimer,
  exceedsTimerLimit,
  MAX_ACTIVE_TIMER_COUNT,
  pauseTimer,
  resumeTimer,
  type Timer,
  type TimerRequest,
} from '@/lib/timer';
import { addTimer, restoreTimers } from '@/lib/timerPosition';
import { useDatabase, useServices } from '@/state/appContext';
import { showNotice } from '@/state/notice';
import { playSelectionHaptic } from '@/ui/haptics';

import { useNotificationSync } from './useNotificationSync';
import { reloadTimers } from './useTimersQuery';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface TimerActions {
  /** Resolves to false when no timer was stored. */
  startTimer(request: TimerRequest): Promise<boolean>;
  togglePause(timer: Timer): Promise<void>;
  /** Shows `message` with an Undo button. */
  removeTimers(timers: Timer[], message: string): Promise<void>;
  acknowledgeTimers(timerIds: string[]): Promise<void>;
}

class TimerLimitError extends Error {}

/** Each action stores its change before it touches a notification, so a failure leaves no orphan. */
export function useTimerActions(): TimerActions {
  const { clock } = useServices();
  const syncNotifications = useNotificationSync();
  const updateTimers = useTimerUpdate();
  const acceptTap = useDoubleTapFilter();

  async function scheduleNotification(): Promise<void> {
    const status = await syncNotifications({ shouldRequestPermission: true });
    if (status === 'failed') showNotice({ message: t('timers.alerts.notScheduled') });
  }

  async function startTimer(request: TimerRequest): Promise<boolean> {
    if (!acceptTap(request.label)) return false;
    const newTimer = createTimer(request, clock.getNow());
    const isStored = await updateTimers((timers) => addTimer(timers, newTimer));
    if (isStored) void scheduleNotification();
    return isStored;
  }

  async function togglePause({ id, state }: Timer): Promise<void> {
    if (!acceptTap()) return;
    const isResuming = state === 'paused';
    const change = isResuming ? resumeTimer : pauseTimer;
    const isStored = await updateTimers((timers) =>
      timers.map((timer) => (timer.id === id ? change(timer, clock.getNow()) : timer)),
    );
    if (isStored) await (isResuming ? scheduleNotification() : syncNotifications());
  }

  async function undoRemoval(removedTimers: Timer[]): Promise<void> {
    const isStored = await updateTimers((timers) => restoreTimers(timers, removedTimers));
    if (isStored) await syncNotifications();
  }

  async function removeTimers(removedTimers: Timer[], message: string): Promise<void> {
    if (!acceptTap()) return;
    const isStored = await updateTimers((timers) =>
      timers.filter((timer) => !removedTimers.some(({ id }) => id === timer.id)),
    );
    if (!isStored) return;
    showNotice({
      message,
      action: { label: t('common.undo'), onPress: () => void undoRemoval(removedTimers) },
    });
    await syncNotifications();
  }

  async function acknowledgeTimers(timerIds: string[]): Promise<void> {
    await updateTimers((timers) =>
      timers.map((timer) =>
        timerIds.includes(timer.id) ? { ...timer, isAcknowledged: true } : timer,
      ),
    );
  }

  return { startTimer, togglePause, removeTimers, acknowledgeTimers };
}

/** The returned function stores the result of `update`, or shows why not and resolves to false. */
function useTimerUpdate(): (update: (timers: Timer[]) => Timer[]) => Promise<boolean> {
  const { clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  return async (update) => {
    try {
      await database.runTransaction(async (transaction) => {
        const timers = update(await listTimers(transaction, clock.getNow()));
        if (exceedsTimerLimit(timers)) throw new TimerLimitError();
        await replaceTimers(transaction, timers);
      });
    } catch (error) {
      const message =
        error instanceof TimerLimitError
          ? t('timers.limitReached', { max: MAX_ACTIVE_TIMER_COUNT })
          : t('common.error.save');
      showNotice({ message });
      return false;
    }
    reloadTimers(queryClient);
    return true;
  };
}

/**
 * The returned function is false for the second tap of a double tap. Every action moves or replaces
 * buttons, so that tap could reach another timer. A start passes its `startLabel`, and is filtered
 * only after a start with the same label.
 */
function useDoubleTapFilter(): (startLabel?: string) => boolean {
  const { clock } = useServices();
  const lastTapRef = useRef<{ time: number; startLabel?: string }>({ time: -Infinity });

  return (startLabel) => {
    const time = clock.getNow();
    const lastTap = lastTapRef.current;
    const isWithinInterval = Math.abs(time - lastTap.time) < DOUBLE_TAP_INTERVAL_MS;
    const isDistinctStart = startLabel !== undefined && startLabel !== lastTap.startLabel;
    if (isWithinInterval && !isDistinctStart) return false;

    lastTapRef.current = { time, startLabel };
    playSelectionHaptic();
    return true;
  };
}
