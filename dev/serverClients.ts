import Constants from 'expo-constants';

import { createServerClients } from '@/createServerClients';
import type { SecureStore } from '@/services/secureStore';
import type { ServerClients } from '@/state/services';

import { createFakeAccountClient } from './fakes/accountClient';
import { createFakeAdvisorClient } from './fakes/advisorClient';
import { createFakePhotoBackupClient } from './fakes/photoBackupClient';
import type { StandInSettings } from './standInSettings';

const DEV_SERVER_PORT = 8000;

/** A phone cannot reach the dev server at localhost, so the host is the one that Metro uses. */
export function getDevServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
}

export function selectServerClients(
  settings: StandInSettings,
  serverUrl: string,
  secureStore: SecureStore,
): ServerClients {
  if (settings.server === 'real') return createServerClients(serverUrl, secureStore);
  return {
    accountClient: createFakeAccountClient(settings),
    advisorClient: createFakeAdvisorClient(settings),
    photoBackupClient: createFakePhotoBackupClient(settings),
  };
}
