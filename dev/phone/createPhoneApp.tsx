import { reloadAppAsync } from 'expo';
import { getItem, setItem } from 'expo-secure-store';
import type { ComponentType, ReactNode } from 'react';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/createDeviceServices';
import { openDatabase, type Database } from '@/db/database';

import { createFakeBilling } from '../fakes/billing';
import { loadLargeJournal } from '../sample/largeJournal';
import { loadSampleJournal } from '../sample/sampleJournal';
import { getDevServerUrl, selectServerClients } from '../serverClients';
import { parseStandInSettings, type StandInSettings } from '../standInSettings';
import { DevMenu } from './DevMenu';

const SETTINGS_KEY = 'standInSettings';

export function createPhoneApp(): ComponentType {
  const settings = parseStandInSettings(JSON.parse(getItem(SETTINGS_KEY) ?? '{}'));
  const deviceServices = createDeviceServices(getDevServerUrl());
  const services = {
    ...deviceServices,
    ...selectServerClients(settings, getDevServerUrl(), deviceServices.secureStore),
    billing: createFakeBilling(settings),
  };

  async function loadJournal(load: (database: Database) => Promise<void>): Promise<void> {
    await load(await openDatabase(await services.openSqlConnection()));
    await reloadAppAsync();
  }

  function applySettings(changedSettings: StandInSettings): void {
    setItem(SETTINGS_KEY, JSON.stringify(changedSettings));
    void reloadAppAsync();
  }

  const App = createApp(services);
  return function PhoneApp(): ReactNode {
    return (
      <DevMenu
        settings={settings}
        onApplySettings={applySettings}
        onLoadSample={() =>
          loadJournal((database) => loadSampleJournal(database, services.photoStorage))
        }
        onLoadLarge={() =>
          loadJournal((database) =>
            loadLargeJournal(database, { recipeCount: 50, bakeCount: 2000 }),
          )
        }
      >
        <App />
      </DevMenu>
    );
  };
}
