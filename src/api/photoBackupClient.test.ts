/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { createMemorySecureStore } from '@dev/fakes/secureStore';
import { OLD_TOKENS } from '@test/loopbackClient';

import { createHttpClient } from './httpClient';
import { createPhotoBackupClient } from './photoBackupClient';

const PHOTO_ID = '00000003-0000-4000-8000-000000000001';
// Not valid UTF-8, so any conversion to text changes it.
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80, 0xfe, 0xff, 0xd9);

type Reply = [status: number, body?: string | Uint8Array];

const HANDLE_REPLY: Reply = [200, JSON.stringify({ handle: PHOTO_ID })];
const server = createServer();

/** Starts a loopback server that records raw request bodies. A null reply is never sent. */
async function connectClient(respond: () => Reply | null) {
  const requests: object[] = [];
  server.on('request', async (message, response) => {
    requests.push({
      route: `${message.method} ${message.url}`,
      contentType: message.headers['content-type'],
      bytes: [...(await buffer(message))],
    });
    const reply = respond();
    if (reply) response.writeHead(reply[0]).end(reply[1]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const httpClient = createHttpClient(`http://127.0.0.1:${port}`, createMemorySecureStore());
  await httpClient.saveTokens(OLD_TOKENS);
  return { client: createPhotoBackupClient(httpClient), requests };
}

afterEach(async () => {
  jest.useRealTimers();
  server.removeAllListeners('request').closeAllConnections();
  await once(server.close(), 'close');
});

test('uploads the exact bytes as image/jpeg', async () => {
  const { client, requests } = await connectClient(() => HANDLE_REPLY);
  await client.uploadPhoto(PHOTO_ID, JPEG_BYTES.buffer);
  expect(requests).toMatchObject([
    {
      route: `PUT /photos/${PHOTO_ID}`,
      contentType: 'image/jpeg',
      bytes: [...JPEG_BYTES],
    },
  ]);
});

test('an upload returns the handle', async () => {
  const { client } = await connectClient(() => HANDLE_REPLY);
  expect(await client.uploadPhoto(PHOTO_ID, JPEG_BYTES.buffer)).toBe(PHOTO_ID);
});

test.each<[string, Reply]>([
  ['photo_quota_exceeded', [409, '{"code":"photo_quota_exceeded"}']],
  ['rate_limited', [429, '<h1>Too Many Requests</h1>']],
  ['unreachable', [200, '<h1>Sign in</h1>']],
])('an upload rejects with %s for the reply %j', async (code, reply) => {
  const { client } = await connectClient(() => reply);
  await expect(client.uploadPhoto(PHOTO_ID, JPEG_BYTES.buffer)).rejects.toMatchObject({ code });
});

test('an upload that is not answered in 60 seconds rejects with a timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { client } = await connectClient(() => {
    jest.advanceTimersByTime(60_000);
    return null;
  });
  await expect(client.uploadPhoto(PHOTO_ID, JPEG_BYTES.buffer)).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('downloads the exact bytes', async () => {
  const { client } = await connectClient(() => [200, JPEG_BYTES]);
  expect(new Uint8Array(await client.downloadPhoto(PHOTO_ID))).toEqual(JPEG_BYTES);
});

test.each<[string, Reply]>([
  ['not_found', [404, '{"code":"not_found"}']],
  ['unreachable', [200, '<h1>Sign in</h1>']],
])('a download rejects with %s for the reply %j', async (code, reply) => {
  const { client } = await connectClient(() => reply);
  await expect(client.downloadPhoto(PHOTO_ID)).rejects.toMatchObject({ code });
});

test('deletes a photo by its id', async () => {
  const { client, requests } = await connectClient(() => [204]);
  await client.deletePhoto(PHOTO_ID);
  expect(requests).toMatchObject([{ route: `DELETE /photos/${PHOTO_ID}` }]);
});
