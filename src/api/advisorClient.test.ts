/** @jest-environment node */
import { connectToLoopback, OLD_TOKENS } from '@test/loopbackClient';
import type { Reply } from '@test/loopbackServer';

import { createAdvisorClient } from './advisorClient';

const REQUEST = { question: 'Why is my loaf flat?' };

async function askLoopbackServer(reply: Reply) {
  const { httpClient } = await connectToLoopback(() => reply);
  return createAdvisorClient(httpClient).askQuestion(REQUEST);
}

afterEach(() => jest.useRealTimers());

test('posts the question with the access token', async () => {
  const { httpClient, server } = await connectToLoopback(() => [200, { text: 'Proof less.' }]);
  await createAdvisorClient(httpClient).askQuestion(REQUEST);
  expect(server.requests).toEqual([
    { route: 'POST /advisor', accessToken: OLD_TOKENS.accessToken, body: REQUEST },
  ]);
});

test('returns the reply’s text', async () => {
  expect(await askLoopbackServer([200, { text: 'Proof less.' }])).toBe('Proof less.');
});

test('a 429 rejects with the time until the limit resets', async () => {
  const error = { code: 'daily_limit_reached', retryAfterSeconds: 3600 };
  await expect(askLoopbackServer([429, error])).rejects.toMatchObject(error);
});

test('a proxy’s 502 page rejects as a server error', async () => {
  await expect(askLoopbackServer([502, '<h1>Bad Gateway</h1>'])).rejects.toMatchObject({
    code: 'server_error',
  });
});

test('a Wi-Fi sign-in page is not a reply', async () => {
  await expect(askLoopbackServer([200, '<h1>Sign in</h1>'])).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a server that does not answer in 20 seconds rejects with a timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { httpClient } = await connectToLoopback(() => {
    jest.advanceTimersByTime(20_000);
    return new Promise<Reply>(() => undefined);
  });
  await expect(createAdvisorClient(httpClient).askQuestion(REQUEST)).rejects.toMatchObject({
    code: 'timeout',
  });
});
