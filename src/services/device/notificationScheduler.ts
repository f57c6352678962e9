import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import { MS_PER_SECOND } from '@/lib/timer';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../notificationScheduler';

const CHANNEL_ID = 'timers';
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

/** Creates the Android channel if it is missing. The baker's changes to it are kept. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('timers.notification.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    // The alarm stream is audible while the ringer is silenced.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  // Android 13 shows no permission prompt until a channel exists.
  const channel = await ensureChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    return { isGranted: false, canAskAgain: false };
  }
  // `status` is not used: Android can report 'denied' before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return { isGranted: granted, canAskAgain };
}

async function requestPermission(): Promise<NotificationPermission> {
  const permission = await getPermission();
  if (permission.isGranted || !permission.canAskAgain) return permission;
  const { granted, canAskAgain } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return { isGranted: granted, canAskAgain };
}

async function scheduleNotification({
  id,
  title,
  body,
  deliverAt,
}: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.HIGH,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to a whole second, and rejects the result if it is in the past.
      date: Math.ceil(deliverAt / MS_PER_SECOND) * MS_PER_SECOND,
      channelId: CHANNEL_ID,
    },
  });
}

async function listIds(): Promise<string[]> {
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
  const requests = [...pendingRequests, ...presentedNotifications.map(({ request }) => request)];
  return requests.map((request) => request.identifier);
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function cancelAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The system keeps the last response, which the next subscriber would otherwise receive again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that is due while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    schedule: scheduleNotification,
    listIds,
    cancel: cancelNotification,
    cancelAll,
    subscribeToTaps,
  };
}
