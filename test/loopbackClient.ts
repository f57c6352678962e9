import { createMemorySecureStore } from '@dev/fakes/secureStore';
import axios from 'axios';

import { createHttpClient } from '@/api/httpClient';

import { startLoopbackServer } from './loopbackServer';

export const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
export const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

// Under Node, axios would send loopback requests to the proxy that the environment names.
axios.defaults.proxy = false;

const runningServers: { stop(): Promise<void> }[] = [];
afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/** Returns an HttpClient that holds OLD_TOKENS, for a server that stops after the test. */
export async function connectToLoopback(respond: Parameters<typeof startLoopbackServer>[0]) {
  const server = await startLoopbackServer(respond);
  runningServers.push(server);
  const secureStore = createMemorySecureStore();
  const httpClient = createHttpClient(server.url, secureStore);
  await httpClient.saveTokens(OLD_TOKENS);
  return { server, httpClient, secureStore };
}
