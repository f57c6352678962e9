import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ReceivedRequest {
  /** Such as "POST /purchases". */
  route: string;
  accessToken: string | undefined;
  body: unknown;
}

/** A string body is sent as HTML, and any other as JSON. */
export type Reply = [status: number, body?: unknown];

/** An HTTP server on a free loopback port, which records requests and answers with `respond`. */
export async function startLoopbackServer(
  respond: (request: ReceivedRequest) => Reply | Promise<Reply>,
) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      route: `${message.method} ${message.url}`,
      accessToken: message.headers.authorization?.replace('Bearer ', ''),
      body: JSON.parse((await text(message)) || 'null'),
    };
    requests.push(request);
    const [status, body] = await respond(request);
    const isHtml = typeof body === 'string';
    response.writeHead(status, { 'Content-Type': isHtml ? 'text/html' : 'application/json' });
    response.end(isHtml ? body : JSON.stringify(body));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  async function stop() {
    server.closeAllConnections();
    await new Promise((resolve) => server.close(resolve));
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests, stop };
}
