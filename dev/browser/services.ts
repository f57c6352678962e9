import { launchImageLibraryAsync } from 'expo-image-picker';

import { DATABASE_VERSION, NewerDatabaseError } from '@/db/migrations';
import { readDeviceLocale } from '@/services/device/locale';
import { deviceNetworkMonitor } from '@/services/device/networkMonitor';
import { openDeviceSqlConnection } from '@/services/device/sqlConnection';
import type { SecureStore } from '@/services/secureStore';
import type { SqlConnection } from '@/services/sqlConnection';
import type { Services } from '@/state/services';

import { createFakeBilling } from '../fakes/billing';
import { createFakeNetworkMonitor } from '../fakes/networkMonitor';
import { createFakeNotificationScheduler } from '../fakes/notificationScheduler';
import { createFakePhotoSource } from '../fakes/photoSource';
import { selectServerClients } from '../serverClients';
import type { StandInSettings } from '../standInSettings';
import { browserFileExchange } from './fileExchange';
import { createBrowserPhotoStorage } from './photoStorage';

const localSecureStore: SecureStore = {
  readItem: async (key) => localStorage.getItem(key),
  writeItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

async function pickImageFiles(selectionLimit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
  return assets?.slice(0, selectionLimit).map((asset) => asset.uri) ?? [];
}

async function openSqlConnection(settings: StandInSettings): Promise<SqlConnection> {
  if (settings.database === 'unreadable') throw new Error('unable to open database file');
  if (settings.database === 'newer') throw new NewerDatabaseError(DATABASE_VERSION + 1);
  return openDeviceSqlConnection();
}

export function createBrowserServices(settings: StandInSettings, serverUrl: string): Services {
  return {
    ...selectServerClients(settings, serverUrl, localSecureStore),
    openSqlConnection: () => openSqlConnection(settings),
    openSystemSettings: async () => alert('On a phone, this opens the system Settings.'),
    billing: createFakeBilling(settings),
    clock: { getNow: () => Date.now() },
    fileExchange: browserFileExchange,
    locale: readDeviceLocale(),
    networkMonitor:
      settings.network === 'online' ? deviceNetworkMonitor : createFakeNetworkMonitor(false),
    notificationScheduler: createFakeNotificationScheduler(settings),
    photoSource: createFakePhotoSource(settings, pickImageFiles),
    photoStorage: createBrowserPhotoStorage(settings),
    secureStore: localSecureStore,
  };
}
