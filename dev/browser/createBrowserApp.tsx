import type { ComponentType, ReactNode } from 'react';

import { App } from '@/App';
import { openDatabase } from '@/db/database';
import type { SqlConnection } from '@/services/sqlConnection';
import { saveEntitlement } from '@/state/entitlement';

import { PRO_ENTITLEMENT } from '../fakes/entitlement';
import { loadEdgeCaseJournal } from '../sample/edgeCaseJournal';
import { loadLargeJournal } from '../sample/largeJournal';
import { loadSampleJournal } from '../sample/sampleJournal';
import { getDevServerUrl } from '../serverClients';
import { parseStandInSettings, STAND_IN_NAMES } from '../standInSettings';
import { createBrowserServices } from './services';

const PARAMETERS_KEY = 'devParameters';
const STORED_PARAMETER_NAMES = [...STAND_IN_NAMES, 'serverUrl'];
const ONE_TIME_PARAMETER_NAMES = ['journal', 'bakes', 'recipes', 'pro'];

/** Removes `names` from the address, so that a reload does not apply them again. */
function takeUrlParameters(names: string[]): Record<string, string> {
  const url = new URL(location.href);
  const entries = [...url.searchParams].filter(([name]) => names.includes(name));
  entries.forEach(([name]) => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return Object.fromEntries(entries);
}

export function createBrowserApp(): ComponentType {
  const { journal, bakes, recipes, pro } = takeUrlParameters(ONE_TIME_PARAMETER_NAMES);
  const parameters: Record<string, string> = {
    ...JSON.parse(localStorage.getItem(PARAMETERS_KEY) ?? '{}'),
    ...takeUrlParameters(STORED_PARAMETER_NAMES),
  };
  localStorage.setItem(PARAMETERS_KEY, JSON.stringify(parameters));

  const browserServices = createBrowserServices(
    parseStandInSettings(parameters),
    parameters.serverUrl ?? getDevServerUrl(),
  );
  if (pro)
    void saveEntitlement(browserServices.secureStore, { ...PRO_ENTITLEMENT, isPro: pro === 'on' });

  async function openSqlConnection(): Promise<SqlConnection> {
    const connection = await browserServices.openSqlConnection();
    if (journal === 'sample') {
      await loadSampleJournal(await openDatabase(connection), browserServices.photoStorage);
    } else if (journal === 'edge-cases') {
      await loadEdgeCaseJournal(await openDatabase(connection));
    } else if (journal === 'large') {
      await loadLargeJournal(await openDatabase(connection), {
        recipeCount: Number(recipes ?? 50),
        bakeCount: Number(bakes ?? 2000),
      });
    }
    return connection;
  }

  const services = { ...browserServices, openSqlConnection };
  return function BrowserApp(): ReactNode {
    return <App services={services} />;
  };
}
