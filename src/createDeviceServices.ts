import { openSettings } from 'expo-linking';

import { createServerClients } from './createServerClients';
import { unavailableBilling } from './services/billing';
import { deviceFileExchange } from './services/device/fileExchange';
import { readDeviceLocale } from './services/device/locale';
import { deviceNetworkMonitor } from './services/device/networkMonitor';
import { createDeviceNotificationScheduler } from './services/device/notificationScheduler';
import { devicePhotoSource } from './services/device/photoSource';
import { devicePhotoStorage } from './services/device/photoStorage';
import { deviceSecureStore } from './services/device/secureStore';
import { openDeviceSqlConnection } from './services/device/sqlConnection';
import type { Services } from './state/services';

export function createDeviceServices(serverUrl: string): Services {
  return {
    ...createServerClients(serverUrl, deviceSecureStore),
    openSqlConnection: openDeviceSqlConnection,
    openSystemSettings: openSettings,
    billing: unavailableBilling,
    clock: { getNow: Date.now },
    fileExchange: deviceFileExchange,
    locale: readDeviceLocale(),
    networkMonitor: deviceNetworkMonitor,
    notificationScheduler: createDeviceNotificationScheduler(),
    photoSource: devicePhotoSource,
    photoStorage: devicePhotoStorage,
    secureStore: deviceSecureStore,
  };
}
