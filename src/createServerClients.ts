import { createAccountClient } from './api/accountClient';
import { createAdvisorClient } from './api/advisorClient';
import { createHttpClient } from './api/httpClient';
import { createPhotoBackupClient } from './api/photoBackupClient';
import type { SecureStore } from './services/secureStore';
import type { ServerClients } from './state/services';

export function createServerClients(baseUrl: string, secureStore: SecureStore): ServerClients {
  const httpClient = createHttpClient(baseUrl, secureStore);
  return {
    accountClient: createAccountClient(httpClient),
    advisorClient: createAdvisorClient(httpClient),
    photoBackupClient: createPhotoBackupClient(httpClient),
  };
}
