import { openDatabase } from '@/db/database';
import { createFormatter } from '@/lib/format';

import type { AppContextValue } from './appContext';
import { loadEntitlement } from './entitlement';
import { dismissNotice } from './notice';
import type { Services } from './services';
import { loadSettings } from './settings';

/** Opens and migrates the database, and loads the stores that the first screen reads. */
export async function startApp(services: Services): Promise<AppContextValue> {
  dismissNotice();
  const [database] = await Promise.all([
    services.openSqlConnection().then(openDatabase),
    loadEntitlement(services.secureStore),
  ]);
  await loadSettings(database, services.locale);
  return { services, database, formatter: createFormatter(services.locale, services.clock.getNow) };
}
