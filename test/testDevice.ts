import { createFakeAccountClient } from '@dev/fakes/accountClient';
import { createFakeAdvisorClient } from '@dev/fakes/advisorClient';
import { createFakeBilling } from '@dev/fakes/billing';
import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { createFakeFileExchange } from '@dev/fakes/fileExchange';
import { createFakeNetworkMonitor } from '@dev/fakes/networkMonitor';
import { createFakeNotificationScheduler } from '@dev/fakes/notificationScheduler';
import { createFakePhotoBackupClient } from '@dev/fakes/photoBackupClient';
import { createFakePhotoSource } from '@dev/fakes/photoSource';
import { createMemoryPhotoStorage } from '@dev/fakes/photoStorage';
import { createMemorySecureStore } from '@dev/fakes/secureStore';
import { parseStandInSettings, type StandInSettings } from '@dev/standInSettings';

import { writeBakes } from '@/db/bakes';
import { openDatabase } from '@/db/database';
import { writeRecipes } from '@/db/recipes';
import type { Bake } from '@/lib/bake';
import type { LocaleConventions } from '@/lib/format';
import type { Recipe } from '@/lib/recipe';
import { saveEntitlement } from '@/state/entitlement';

import { createTestSqlConnection } from './sqlConnection';

export interface TestDeviceOptions {
  recipes?: Recipe[];
  bakes?: Bake[];
  /** The contents of a SQLite file to start from. */
  databaseFile?: Buffer;
  isPro?: boolean;
  settings?: Partial<StandInSettings>;
  locale?: Partial<LocaleConventions>;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Noon on Sunday 10 January 2027, local time. */
export const START_TIME = new Date(2027, 0, 10, 12).getTime();

/** The clock follows Jest's fake timers, and `advance` adds time without running any timer. */
function createTestClock() {
  let offset = START_TIME - Date.now();
  return {
    getNow: () => Date.now() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
  };
}

/** A phone's storage and services, which outlive a restart of the app. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const { recipes = [], bakes = [] } = options;
  jest.useFakeTimers();
  const settings = parseStandInSettings(options.settings ?? {});
  const connection = createTestSqlConnection(options.databaseFile);
  const services = {
    openSqlConnection: async () => connection,
    openSystemSettings: jest.fn(async () => undefined),
    accountClient: createFakeAccountClient(settings),
    advisorClient: createFakeAdvisorClient(settings),
    billing: createFakeBilling(settings),
    clock: createTestClock(),
    fileExchange: createFakeFileExchange(),
    locale: { decimalSeparator: '.', uses24HourClock: false, tempUnit: 'C', ...options.locale },
    networkMonitor: createFakeNetworkMonitor(settings.network === 'online'),
    notificationScheduler: createFakeNotificationScheduler(settings),
    photoBackupClient: createFakePhotoBackupClient(settings),
    photoSource: createFakePhotoSource(settings, async () => ['library://picked.heic']),
    photoStorage: createMemoryPhotoStorage(settings),
    secureStore: createMemorySecureStore(),
  };

  const database = await openDatabase(connection);
  await database.runTransaction(async (transaction) => {
    await writeRecipes(transaction, recipes);
    await writeBakes(transaction, bakes);
  });
  for (const photo of bakes.flatMap((bake) => bake.photos)) {
    await services.photoStorage.importPhoto(`library://${photo.id}`, photo.localUri);
  }
  if (options.isPro) await saveEntitlement(services.secureStore, PRO_ENTITLEMENT);

  return { services, settings, connection, database };
}
