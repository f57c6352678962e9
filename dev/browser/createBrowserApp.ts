import type { ComponentType } from 'react';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/createApp';
import { openDatabase } from '@/db/database';
import { saveEntitlement } from '@/state/entitlement';
import type { Services } from '@/state/services';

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

async function loadJournal(services: Services, parameters: Record<string, string>): Promise<void> {
  const { journal, recipes = 50, bakes = 2000 } = parameters;
  const connection = await services.openSqlConnection();
  const database = await openDatabase(connection);
  if (journal === 'sample') await loadSampleJournal(database, services.photoStorage);
  if (journal === 'edge-cases') await loadEdgeCaseJournal(database);
  if (journal === 'large') {
    await loadLargeJournal(database, { recipeCount: Number(recipes), bakeCount: Number(bakes) });
  }
  await connection.close();
}

export async function createBrowserApp(): Promise<ComponentType> {
  const oneTimeParameters = takeUrlParameters(ONE_TIME_PARAMETER_NAMES);
  const storedParameters: Record<string, string> = {
    ...JSON.parse(localStorage.getItem(PARAMETERS_KEY) ?? '{}'),
    ...takeUrlParameters(STORED_PARAMETER_NAMES),
  };
  localStorage.setItem(PARAMETERS_KEY, JSON.stringify(storedParameters));

  const services = createBrowserServices(
    parseStandInSettings(storedParameters),
    storedParameters.serverUrl ?? getDevServerUrl(),
  );
  if (oneTimeParameters.pro) {
    const isPro = oneTimeParameters.pro === 'on';
    await saveEntitlement(services.secureStore, { ...PRO_ENTITLEMENT, isPro });
  }
  if (oneTimeParameters.journal) await loadJournal(services, oneTimeParameters);

  // As on a phone, a tab that is not shown is not laid out.
  enableScreens();
  return createApp(services);
}
