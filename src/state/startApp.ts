import { deferDatabase, openDatabase, type Database } from '@/db/database';
import { createFormatter } from '@/lib/format';

import type { AppContextValue } from './appContext';
import { loadEntitlement } from './entitlement';
import type { Services } from './services';
import { applyDefaultSettings, loadStoredSettings } from './settings';

export interface Startup {
  /** Its database holds each query until `journalOpening` resolves. */
  context: AppContextValue;
  entitlementLoading: Promise<void>;
  journalOpening: Promise<Database>;
}

/** Starts opening the journal without waiting, so that the first screen renders meanwhile. */
export function startApp(services: Services): Startup {
  applyDefaultSettings(services.locale);
  const journalOpening = openJournal(services);
  return {
    context: {
      services,
      database: deferDatabase(journalOpening),
      formatter: createFormatter(services.locale, services.clock.getNow),
    },
    entitlementLoading: loadEntitlement(services.secureStore),
    journalOpening,
  };
}

async function openJournal(services: Services): Promise<Database> {
  const database = await openDatabase(await services.openSqlConnection());
  await loadStoredSettings(database);
  return database;
}
