import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notificationScheduler';

import type { StandInSettings } from '../standInSettings';

interface FakeNotificationScheduler extends NotificationScheduler {
  /** Returns every notification that was scheduled and not cancelled. */
  listNotifications(): LocalNotification[];
  /** With no subscriber, this is the tap that launches the app. */
  tapNotification(id: string): void;
}

/** Keeps notifications in memory and shows none. `settings.notifications` is the permission. */
export function createFakeNotificationScheduler(
  settings: StandInSettings,
): FakeNotificationScheduler {
  const notifications = new Map<string, LocalNotification>();
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  async function getPermission(): Promise<NotificationPermission> {
    return { isGranted: settings.notifications === 'granted', canAskAgain: false };
  }

  return {
    getPermission,
    requestPermission: getPermission,
    schedule: async (notification) => void notifications.set(notification.id, notification),
    listIds: async () => [...notifications.keys()],
    cancel: async (id) => void notifications.delete(id),
    cancelAll: async () => notifications.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTapId) listener(launchTapId);
      launchTapId = null;
      return () => void (tapListener = null);
    },
    listNotifications: () => [...notifications.values()],
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
  };
}
