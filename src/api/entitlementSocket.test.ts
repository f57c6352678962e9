import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { createMemorySecureStore } from '@dev/fakes/secureStore';

import { openEntitlementSocket } from './entitlementSocket';
import { ApiError } from './errors';
import { createHttpClient } from './httpClient';

const ENTITLEMENT_MESSAGE = JSON.stringify({ type: 'entitlement', entitlement: PRO_ENTITLEMENT });
const NETWORK_FAILURE_CODE = 1006;
const ONE_HOUR_MS = 3_600_000;

let sockets: FakeSocket[] = [];

class FakeSocket {
  send = jest.fn();
  close = jest.fn(() => this.onclose({ code: 1000 }));
  onopen = () => undefined;
  onmessage = (_event: { data: string }) => undefined;
  onclose = (_event: { code: number }) => undefined;

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

async function openSocket(baseUrl = 'https://api.crumbnote.example') {
  const httpClient = createHttpClient(baseUrl, createMemorySecureStore());
  await httpClient.saveTokens({ accessToken: 'old-access', refreshToken: 'old-refresh' });
  const refreshTokens = jest
    .spyOn(httpClient, 'refreshTokens')
    .mockResolvedValue({ accessToken: 'new-access', refreshToken: 'new-refresh' });
  const listener = { onEntitlement: jest.fn(), onSessionEnd: jest.fn() };
  const close = openEntitlementSocket(httpClient, listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, close, refreshTokens };
}

async function closeFromServer(code: number, waitMs: number) {
  sockets.at(-1).onclose({ code });
  await jest.advanceTimersByTimeAsync(waitMs);
}

test('the access token is sent in the first message and not in the URL', async () => {
  await openSocket();
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.crumbnote.example/ws/entitlement');
  expect(sockets[0].send.mock.calls).toEqual([
    ['{"type":"authenticate","accessToken":"old-access"}'],
  ]);
});

test('an entitlement message reaches the listener', async () => {
  const { listener } = await openSocket();
  sockets[0].onmessage({ data: ENTITLEMENT_MESSAGE });
  expect(listener.onEntitlement).toHaveBeenCalledWith(PRO_ENTITLEMENT);
});

test.each(['not JSON', 'null', '{"type":"entitlement","entitlement":{}}'])(
  'the malformed message %s is ignored',
  async (data) => {
    const { listener } = await openSocket();
    sockets[0].onmessage({ data });
    expect(listener.onEntitlement).not.toHaveBeenCalled();
  },
);

test('the reconnect delay grows with each failure', async () => {
  await openSocket();
  await closeFromServer(NETWORK_FAILURE_CODE, 1000);
  await closeFromServer(NETWORK_FAILURE_CODE, 1000);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1000);
  expect(sockets).toHaveLength(3);
});

test('a message resets the reconnect delay', async () => {
  await openSocket();
  await closeFromServer(NETWORK_FAILURE_CODE, 1000);
  sockets[1].onmessage({ data: ENTITLEMENT_MESSAGE });
  await closeFromServer(NETWORK_FAILURE_CODE, 1000);
  expect(sockets).toHaveLength(3);
});

test('an expired token is refreshed before reconnecting', async () => {
  await openSocket();
  await closeFromServer(4401, 1000);
  sockets[1].onopen();
  expect(sockets[1].send).toHaveBeenCalledWith(expect.stringContaining('new-access'));
});

test('a refresh that gets no answer is retried', async () => {
  const { refreshTokens } = await openSocket();
  refreshTokens.mockRejectedValueOnce(new ApiError('unreachable'));
  await closeFromServer(4401, 3000);
  expect(sockets).toHaveLength(2);
});

test('a rejected refresh token ends the session', async () => {
  const { listener, refreshTokens } = await openSocket();
  refreshTokens.mockRejectedValue(new ApiError('not_authenticated'));
  await closeFromServer(4401, ONE_HOUR_MS);
  expect(listener.onSessionEnd.mock.calls).toEqual([['not_authenticated']]);
});

test('a deleted account ends the session', async () => {
  const { listener } = await openSocket();
  await closeFromServer(4410, 0);
  expect(listener.onSessionEnd.mock.calls).toEqual([['account_deleted']]);
});

test.each([4400, 4410])('close code %i is final', async (code) => {
  await openSocket();
  await closeFromServer(code, ONE_HOUR_MS);
  expect(sockets).toHaveLength(1);
});

test('a socket that the app closes stays closed', async () => {
  const { close } = await openSocket();
  close();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('closing cancels a scheduled reconnect', async () => {
  const { close } = await openSocket();
  await closeFromServer(NETWORK_FAILURE_CODE, 0);
  close();
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(sockets).toHaveLength(1);
});

test('with no server URL, no socket is opened', async () => {
  await openSocket('');
  expect(sockets).toEqual([]);
});
