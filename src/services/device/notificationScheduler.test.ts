import { requireNativeModule } from 'expo-modules-core';
import { AndroidImportance, DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createDeviceNotificationScheduler } from './notificationScheduler';

// expo-notifications runs unmocked. Each native module below it is one shared set of mocks.
jest.mock('expo-modules-core', () => {
  const methodNamesByModule = {
    ExpoNotificationChannelManager: ['setNotificationChannelAsync'],
    ExpoNotificationPermissionsModule: ['getPermissionsAsync', 'requestPermissionsAsync'],
    ExpoNotificationPresenter: [
      'getPresentedNotificationsAsync',
      'dismissNotificationAsync',
      'dismissAllNotificationsAsync',
    ],
    ExpoNotificationScheduler: [
      'getAllScheduledNotificationsAsync',
      'scheduleNotificationAsync',
      'cancelScheduledNotificationAsync',
      'cancelAllScheduledNotificationsAsync',
    ],
    ExpoNotificationsEmitter: ['getLastNotificationResponse', 'clearLastNotificationResponse'],
    ExpoNotificationsHandlerModule: ['handleNotificationAsync'],
    NotificationsServerRegistrationModule: ['getRegistrationInfoAsync'],
  };
  const modulesCore = jest.requireActual('expo-modules-core');
  const nativeModules = {};
  function getNativeModule(name) {
    // jest-expo provides this module, which makes libraries behave as they do in Expo Go.
    if (name === 'ExpoGo') return null;
    if (!/Notification|Badge|PushToken/.test(name)) return modulesCore.requireNativeModule(name);
    const methodNames = [...(methodNamesByModule[name] ?? []), 'addListener', 'removeListeners'];
    nativeModules[name] ??= Object.fromEntries(
      methodNames.map((methodName) => [methodName, jest.fn(async () => null)]),
    );
    return nativeModules[name];
  }
  return { ...modulesCore, requireNativeModule: getNativeModule };
});

const channels = requireNativeModule('ExpoNotificationChannelManager');
const permissions = requireNativeModule('ExpoNotificationPermissionsModule');
const presenter = requireNativeModule('ExpoNotificationPresenter');
const nativeScheduler = requireNativeModule('ExpoNotificationScheduler');
const emitter = requireNativeModule('ExpoNotificationsEmitter');
const handler = requireNativeModule('ExpoNotificationsHandlerModule');

const NOTIFICATION = { id: 'timer-1', title: 'Proof', body: 'Done', deliverAt: 1_800_000_000_000 };
const scheduler = createDeviceNotificationScheduler();

function buildNativeNotification(identifier: string) {
  return { date: 0, request: { identifier, content: {}, trigger: null } };
}

function buildNativeResponse(identifier: string) {
  return {
    actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
    notification: buildNativeNotification(identifier),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  channels.setNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.HIGH });
  permissions.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  permissions.requestPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  emitter.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  test('prompts when the status is denied but the system can still ask', async () => {
    expect(await scheduler.requestPermission()).toEqual({ isGranted: true, canAskAgain: true });
  });

  test('does not prompt when the system cannot ask again', async () => {
    permissions.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await scheduler.requestPermission()).toEqual({ isGranted: false, canAskAgain: false });
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reading the permission does not prompt', async () => {
    expect(await scheduler.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    test('asks for alerts and sound, and no badge', async () => {
      await scheduler.requestPermission();

      expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith({
        allowAlert: true,
        allowSound: true,
      });
    });
  }

  if (Platform.OS === 'android') {
    test('creates a high-importance channel before it prompts', async () => {
      await scheduler.requestPermission();

      expect(channels.setNotificationChannelAsync).toHaveBeenCalledWith(
        'timers',
        expect.objectContaining({ name: 'Timers', importance: AndroidImportance.HIGH }),
      );
      expect(channels.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        permissions.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });

    test('a channel that the baker turned off counts as denied', async () => {
      permissions.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
      channels.setNotificationChannelAsync.mockResolvedValue({
        importance: AndroidImportance.NONE,
      });

      expect(await scheduler.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
    });
  }
});

describe('scheduling', () => {
  test('schedules a time-sensitive notification with sound at an absolute time', async () => {
    await scheduler.schedule(NOTIFICATION);

    expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'timer-1',
      {
        title: 'Proof',
        body: 'Done',
        sound: true,
        interruptionLevel: 'timeSensitive',
        priority: 'high',
      },
      { type: 'date', timestamp: 1_800_000_000_000, channelId: 'timers' },
    );
  });

  test('rounds the delivery time up to a whole second', async () => {
    await scheduler.schedule({ ...NOTIFICATION, deliverAt: 1_800_000_000_001 });

    const [, , trigger] = nativeScheduler.scheduleNotificationAsync.mock.calls[0];
    expect(trigger.timestamp).toBe(1_800_000_001_000);
  });

  test('rejects when the system refuses the notification', async () => {
    nativeScheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));

    await expect(scheduler.schedule(NOTIFICATION)).rejects.toThrow('Refused');
  });

  test('lists pending and delivered notifications', async () => {
    nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
      buildNativeNotification('pending').request,
    ]);
    presenter.getPresentedNotificationsAsync.mockResolvedValue([
      buildNativeNotification('delivered'),
    ]);

    expect(await scheduler.listIds()).toEqual(['pending', 'delivered']);
  });

  test('cancel removes a notification whether pending or delivered', async () => {
    await scheduler.cancel('timer-1');

    expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer-1');
    expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('timer-1');
  });

  test('cancelAll removes pending and delivered notifications', async () => {
    await scheduler.cancelAll();

    expect(nativeScheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('a notification that is due in the foreground is shown with sound', async () => {
    const notification = buildNativeNotification('timer-1');

    DeviceEventEmitter.emit('onHandleNotification', { id: 'timer-1', notification });
    await new Promise((resolve) => setImmediate(resolve));

    expect(handler.handleNotificationAsync).toHaveBeenCalledWith('timer-1', {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  test('reports taps until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = scheduler.subscribeToTaps(listener);

    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', buildNativeResponse('first'));
    unsubscribe();
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', buildNativeResponse('second'));

    expect(listener.mock.calls).toEqual([['first']]);
  });

  test('reports the tap that launched the app, and clears it', () => {
    emitter.getLastNotificationResponse.mockReturnValue(buildNativeResponse('timer-1'));
    const listener = jest.fn();

    const unsubscribe = scheduler.subscribeToTaps(listener);
    unsubscribe();

    expect(listener.mock.calls).toEqual([['timer-1']]);
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
