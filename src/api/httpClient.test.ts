/** @jest-environment node */
import { createMemorySecureStore } from '@dev/fakes/secureStore';
import { connectToLoopback, NEW_TOKENS, OLD_TOKENS } from '@test/loopbackClient';
import type { ReceivedRequest, Reply } from '@test/loopbackServer';

import { createHttpClient } from './httpClient';

const REQUEST = { url: '/entitlement' };
const REFRESH_ROUTE = 'POST /token/refresh';
const TOKEN_REJECTION: Reply = [401, { code: 'not_authenticated' }];

function acceptOnlyNewToken({ route, accessToken }: ReceivedRequest): Reply {
  if (route === REFRESH_ROUTE) return [200, NEW_TOKENS];
  return accessToken === NEW_TOKENS.accessToken ? [200, { isAccepted: true }] : TOKEN_REJECTION;
}

describe('tokens', () => {
  test('an authenticated request carries the access token', async () => {
    const { httpClient, server } = await connectToLoopback(() => [204]);
    await httpClient.sendAuthenticated(REQUEST);
    expect(server.requests).toMatchObject([{ accessToken: OLD_TOKENS.accessToken }]);
  });

  test('without tokens, an authenticated request is not sent', async () => {
    const { httpClient, server } = await connectToLoopback(() => [204]);
    await httpClient.saveTokens(null);
    await expect(httpClient.sendAuthenticated(REQUEST)).rejects.toMatchObject({
      code: 'not_authenticated',
    });
    expect(server.requests).toEqual([]);
  });

  test('an expired token is refreshed and stored, and the request is repeated', async () => {
    const { httpClient } = await connectToLoopback(acceptOnlyNewToken);
    expect(await httpClient.sendAuthenticated(REQUEST)).toEqual({ isAccepted: true });
    expect(await httpClient.readTokens()).toEqual(NEW_TOKENS);
  });

  test('concurrent requests share one refresh', async () => {
    const { httpClient, server } = await connectToLoopback(acceptOnlyNewToken);
    await Promise.all(Array.from({ length: 8 }, () => httpClient.sendAuthenticated(REQUEST)));
    expect(server.requests.filter(({ route }) => route === REFRESH_ROUTE)).toHaveLength(1);
  });

  test('a rejection that arrives after the refresh reuses the new tokens', async () => {
    const { httpClient, server } = await connectToLoopback(acceptOnlyNewToken);
    await httpClient.refreshTokens(OLD_TOKENS);
    expect(await httpClient.refreshTokens(OLD_TOKENS)).toEqual(NEW_TOKENS);
    expect(server.requests).toHaveLength(1);
  });

  test('a rejected refresh token fails the request without another attempt', async () => {
    const { httpClient, server } = await connectToLoopback(() => TOKEN_REJECTION);
    await expect(httpClient.sendAuthenticated(REQUEST)).rejects.toMatchObject({
      code: 'not_authenticated',
    });
    expect(server.requests.map(({ route }) => route)).toEqual(['GET /entitlement', REFRESH_ROUTE]);
  });

  test.each<[string, Reply]>([
    ['a server error', [500, { code: 'server_error' }]],
    ['a Wi-Fi sign-in page', [200, '<h1>Sign in</h1>']],
  ])('a refresh answered by %s keeps the stored tokens', async (_, reply) => {
    const { httpClient } = await connectToLoopback(() => reply);
    await expect(httpClient.refreshTokens(OLD_TOKENS)).rejects.toThrow();
    expect(await httpClient.readTokens()).toEqual(OLD_TOKENS);
  });

  test('a refresh does not restore a session that ended during the request', async () => {
    const { httpClient } = await connectToLoopback(async () => {
      await httpClient.saveTokens(null);
      return [200, NEW_TOKENS];
    });
    await httpClient.refreshTokens(OLD_TOKENS);
    expect(await httpClient.readTokens()).toBeNull();
  });

  test('a request succeeds when the refreshed tokens cannot be stored', async () => {
    const { httpClient, secureStore } = await connectToLoopback(acceptOnlyNewToken);
    jest.spyOn(secureStore, 'writeItem').mockRejectedValue(new Error('Keystore failure'));
    expect(await httpClient.sendAuthenticated(REQUEST)).toEqual({ isAccepted: true });
  });

  test('an unreadable secure store is not mistaken for a missing session', async () => {
    const { httpClient, secureStore } = await connectToLoopback(() => [204]);
    jest.spyOn(secureStore, 'readItem').mockRejectedValue(new Error('Keystore failure'));
    await expect(httpClient.sendAuthenticated(REQUEST)).rejects.toMatchObject({
      code: 'token_store_failed',
    });
  });
});

describe('errors', () => {
  test('a server that never answers is a timeout', async () => {
    const { httpClient } = await connectToLoopback(() => new Promise(() => undefined));
    await expect(httpClient.send({ ...REQUEST, timeoutMs: 50 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test('a stopped server is unreachable', async () => {
    const { httpClient, server } = await connectToLoopback(() => [204]);
    await server.stop();
    await expect(httpClient.send(REQUEST)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test.each(['send', 'sendAuthenticated'] as const)(
    'with no server URL, %s is unreachable',
    async (methodName) => {
      const httpClient = createHttpClient('', createMemorySecureStore());
      await expect(httpClient[methodName](REQUEST)).rejects.toMatchObject({ code: 'unreachable' });
    },
  );

  test('an error carries the server’s code and retry delay', async () => {
    const body = { code: 'daily_limit_reached', retryAfterSeconds: 90 };
    const { httpClient } = await connectToLoopback(() => [429, body]);
    await expect(httpClient.send(REQUEST)).rejects.toMatchObject(body);
  });

  test.each([
    [404, 'not_found'],
    [413, 'payload_too_large'],
    [429, 'rate_limited'],
    [502, 'server_error'],
  ])('a proxy’s HTML page with status %i is %s', async (status, code) => {
    const { httpClient } = await connectToLoopback(() => [status, '<h1>Error</h1>']);
    await expect(httpClient.send(REQUEST)).rejects.toMatchObject({ code });
  });
});
