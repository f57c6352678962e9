/** @jest-environment node */
import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { connectToLoopback, NEW_TOKENS, OLD_TOKENS } from '@test/loopbackClient';
import type { Reply } from '@test/loopbackServer';

import { createAccountClient } from './accountClient';

const PURCHASE = { receipt: 'dev-receipt:1', email: 'baker@example.com' };
const SESSION: Reply = [200, { entitlement: PRO_ENTITLEMENT, tokens: NEW_TOKENS }];
const ACCOUNT_DELETED: Reply = [401, { code: 'account_deleted' }];

test('registering a purchase stores the session’s tokens', async () => {
  const { httpClient } = await connectToLoopback(() => SESSION);
  expect(await createAccountClient(httpClient).registerPurchase(PURCHASE)).toEqual(PRO_ENTITLEMENT);
  expect(await httpClient.readTokens()).toEqual(NEW_TOKENS);
});

test('a new purchase is sent with the existing session', async () => {
  const { httpClient, server } = await connectToLoopback(() => SESSION);
  await createAccountClient(httpClient).registerPurchase(PURCHASE);
  expect(server.requests).toEqual([
    { route: 'POST /purchases', accessToken: OLD_TOKENS.accessToken, body: PURCHASE },
  ]);
});

test('the tokens of a deleted account do not block a purchase', async () => {
  const { httpClient } = await connectToLoopback(({ accessToken }) =>
    accessToken ? ACCOUNT_DELETED : SESSION,
  );
  expect(await createAccountClient(httpClient).registerPurchase(PURCHASE)).toEqual(PRO_ENTITLEMENT);
});

test('an address that the server rejects does not block a purchase', async () => {
  const { httpClient } = await connectToLoopback(({ body }) =>
    'email' in (body as object) ? [400, { code: 'invalid_request' }] : SESSION,
  );
  expect(await createAccountClient(httpClient).registerPurchase(PURCHASE)).toEqual(PRO_ENTITLEMENT);
});

test('confirming a restore code stores the session’s tokens', async () => {
  const { httpClient } = await connectToLoopback(() => SESSION);
  await createAccountClient(httpClient).confirmRestoreCode(PURCHASE.email, '123456');
  expect(await httpClient.readTokens()).toEqual(NEW_TOKENS);
});

test('a Wi-Fi sign-in page is not an entitlement', async () => {
  const { httpClient } = await connectToLoopback(() => [200, '<h1>Sign in</h1>']);
  await expect(createAccountClient(httpClient).getEntitlement()).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('deleting an account that is already deleted succeeds', async () => {
  const { httpClient } = await connectToLoopback(() => ACCOUNT_DELETED);
  await expect(createAccountClient(httpClient).deleteAccount()).resolves.toBeUndefined();
});
