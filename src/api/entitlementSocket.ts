import { isEntitlement } from '@/lib/isEntitlement';
import { computeReconnectDelayMs } from '@/lib/reconnectDelay';
import type { Entitlement } from '@/lib/tier';

import { getSessionEndCause, type Schemas, type SessionEndCause } from './errors';
import type { HttpClient } from './httpClient';

const CLOSE_CODES = {
  invalidMessage: 4400,
  notAuthenticated: 4401,
  accountDeleted: 4410,
} satisfies Record<string, Schemas['SocketCloseCode']>;

export interface EntitlementListener {
  onEntitlement(entitlement: Entitlement): void;
  /** No call follows this one. */
  onSessionEnd(cause: SessionEndCause): void;
}

/** Keeps a WebSocket to the server open, reconnecting with backoff. Returns the close function. */
export function openEntitlementSocket(
  httpClient: HttpClient,
  listener: EntitlementListener,
): () => void {
  let socket: WebSocket | null = null;
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  async function openSocket(rejectedTokens?: Schemas['Tokens']): Promise<void> {
    try {
      const tokens = await (rejectedTokens
        ? httpClient.refreshTokens(rejectedTokens)
        : httpClient.readTokens());
      if (isClosed) return;
      if (tokens) socket = createSocket(tokens);
      else listener.onSessionEnd('not_authenticated');
    } catch (error) {
      if (isClosed) return;
      const cause = getSessionEndCause(error);
      if (cause) listener.onSessionEnd(cause);
      else scheduleReconnect(rejectedTokens);
    }
  }

  function scheduleReconnect(rejectedTokens?: Schemas['Tokens']): void {
    const delayMs = computeReconnectDelayMs(failureCount);
    reconnectTimeoutId = setTimeout(() => openSocket(rejectedTokens), delayMs);
    failureCount += 1;
  }

  function createSocket(tokens: Schemas['Tokens']): WebSocket {
    const newSocket = new WebSocket(buildSocketUrl(httpClient.baseUrl));
    const authentication: Schemas['SocketAuthenticateMessage'] = {
      type: 'authenticate',
      accessToken: tokens.accessToken,
    };
    newSocket.onopen = () => newSocket.send(JSON.stringify(authentication));
    newSocket.onmessage = ({ data }) => {
      const entitlement = parseEntitlementMessage(data);
      if (isClosed || !entitlement) return;
      failureCount = 0;
      listener.onEntitlement(entitlement);
    };
    newSocket.onclose = ({ code }) => {
      if (isClosed || code === CLOSE_CODES.invalidMessage) return;
      if (code === CLOSE_CODES.accountDeleted) listener.onSessionEnd('account_deleted');
      else scheduleReconnect(code === CLOSE_CODES.notAuthenticated ? tokens : undefined);
    };
    return newSocket;
  }

  if (httpClient.baseUrl) void openSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimeoutId);
    socket?.close();
  };
}

function buildSocketUrl(baseUrl: string): string {
  return `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/entitlement`;
}

function parseEntitlementMessage(messageJson: string): Entitlement | null {
  try {
    const { type, entitlement } = JSON.parse(messageJson) as Schemas['SocketEntitlementMessage'];
    return type === 'entitlement' && isEntitlement(entitlement) ? entitlement : null;
  } catch {
    return null;
  }
}
