import { create } from 'zustand';

import { listTimers } from '@/db/timers';
import { getEndTime } from '@/lib/timer';
import { useDatabase, useFormatter, useServices, type AppContextValue } from '@/state/appContext';

import { describeCompletion } from './timerText';

type NotificationStatus = 'ok' | 'denied' | 'failed';

interface SyncOptions {
  shouldRequestPermission?: boolean;
}

/** The outcome of the latest sync. */
export const useNotificationStatusStore = create<{ status: NotificationStatus }>(() => ({
  status: 'ok',
}));

// Syncs run one at a time: an earlier one could otherwise schedule what a later one cancelled.
let queueTail: Promise<unknown> = Promise.resolve();

/** Returns a function that makes the system's notifications match the stored timers. */
export function useNotificationSync(): (options?: SyncOptions) => Promise<NotificationStatus> {
  const app = { services: useServices(), database: useDatabase(), formatter: useFormatter() };
  return async (options = {}) => {
    const result = queueTail
      .then(() => syncNotifications(app, options))
      .catch((): NotificationStatus => 'failed');
    queueTail = result;
    const status = await result;
    useNotificationStatusStore.setState({ status });
    return status;
  };
}

async function syncNotifications(
  { services, database, formatter }: AppContextValue,
  { shouldRequestPermission = false }: SyncOptions,
): Promise<NotificationStatus> {
  const { clock, notificationScheduler: scheduler } = services;
  const permission = await (shouldRequestPermission
    ? scheduler.requestPermission()
    : scheduler.getPermission());
  const timers = await listTimers(database, clock.getNow());

  // A done timer keeps its notification until it is dismissed.
  const expectedIds = timers.filter((timer) => timer.state !== 'paused').map((timer) => timer.id);
  const orphanIds = (await scheduler.listIds()).filter((id) => !expectedIds.includes(id));
  await Promise.all(orphanIds.map((id) => scheduler.cancel(id)));

  if (!permission.isGranted) {
    const isAwaitingFirstPrompt = permission.canAskAgain && timers.length === 0;
    return isAwaitingFirstPrompt ? 'ok' : 'denied';
  }

  // Listed notifications are scheduled again too: a force stop on Android clears their alarms.
  for (const timer of timers) {
    const deliverAt = getEndTime(timer);
    if (deliverAt === null || deliverAt <= clock.getNow()) continue;
    await scheduler.schedule({ id: timer.id, deliverAt, ...describeCompletion(timer, formatter) });
  }
  return 'ok';
}
