import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import type { SecureStore } from '@/services/secureStore';

import { ApiError, getApiErrorCode, type Schemas } from './errors';

const TOKENS_KEY = 'tokens';
const DEFAULT_TIMEOUT_MS = 20_000;

export type HttpRequest = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'data' | 'headers' | 'responseType'
> & { timeoutMs?: number };

/** Each request rejects with an ApiError. */
export interface HttpClient {
  /** Empty in a build with no server, whose requests all fail as unreachable. */
  baseUrl: string;
  send<Body>(request: HttpRequest): Promise<Body>;
  /** Sends the access token, and refreshes it once if the server rejects it. */
  sendAuthenticated<Body>(request: HttpRequest): Promise<Body>;
  readTokens(): Promise<Schemas['Tokens'] | null>;
  /** Null deletes the stored tokens. */
  saveTokens(tokens: Schemas['Tokens'] | null): Promise<void>;
  /** Replaces `rejectedTokens`. Concurrent callers share one request. */
  refreshTokens(rejectedTokens: Schemas['Tokens']): Promise<Schemas['Tokens']>;
}

export function createHttpClient(baseUrl: string, secureStore: SecureStore): HttpClient {
  let pendingRefresh: Promise<Schemas['Tokens']> | null = null;

  async function sendRequest<Body>({ timeoutMs, ...request }: HttpRequest): Promise<Body> {
    if (!baseUrl) throw new ApiError('unreachable');
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      return (await axios<Body>({ ...request, baseURL: baseUrl, signal: controller.signal })).data;
    } catch (error) {
      throw toApiError(error);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function readTokens(): Promise<Schemas['Tokens'] | null> {
    try {
      const tokensJson = await secureStore.readItem(TOKENS_KEY);
      return tokensJson ? (JSON.parse(tokensJson) as Schemas['Tokens']) : null;
    } catch {
      throw new ApiError('token_store_failed');
    }
  }

  async function saveTokens(tokens: Schemas['Tokens'] | null): Promise<void> {
    try {
      if (tokens) await secureStore.writeItem(TOKENS_KEY, JSON.stringify(tokens));
      else await secureStore.deleteItem(TOKENS_KEY);
    } catch {
      throw new ApiError('token_store_failed');
    }
  }

  async function requestTokens(rejectedTokens: Schemas['Tokens']): Promise<Schemas['Tokens']> {
    const storedTokens = await readTokens();
    if (storedTokens && storedTokens.accessToken !== rejectedTokens.accessToken) {
      return storedTokens;
    }
    const data: Schemas['TokenRefreshRequest'] = { refreshToken: rejectedTokens.refreshToken };
    const tokens = await sendRequest<Schemas['Tokens']>({
      method: 'POST',
      url: '/token/refresh',
      data,
    });
    // A Wi-Fi sign-in page answers 200 too, and must not replace the stored tokens.
    if (!tokens?.refreshToken) throw new ApiError('unreachable');
    // A restore or an account deletion may have replaced the session during the request.
    if ((await readTokens())?.refreshToken === rejectedTokens.refreshToken) {
      // The old refresh token stays valid, so a failed write only costs another refresh.
      await saveTokens(tokens).catch(() => undefined);
    }
    return tokens;
  }

  function refreshTokens(rejectedTokens: Schemas['Tokens']): Promise<Schemas['Tokens']> {
    pendingRefresh ??= requestTokens(rejectedTokens).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendAuthenticated<Body>(request: HttpRequest): Promise<Body> {
    const tokens = await readTokens();
    if (!tokens) throw new ApiError(baseUrl ? 'not_authenticated' : 'unreachable');
    try {
      return await sendRequest<Body>(addAuthorization(request, tokens));
    } catch (error) {
      if (getApiErrorCode(error) !== 'not_authenticated') throw error;
      return sendRequest<Body>(addAuthorization(request, await refreshTokens(tokens)));
    }
  }

  return { baseUrl, send: sendRequest, sendAuthenticated, readTokens, saveTokens, refreshTokens };
}

function addAuthorization(request: HttpRequest, tokens: Schemas['Tokens']): HttpRequest {
  return {
    ...request,
    headers: { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` },
  };
}

// For a response with no readable error body: one from a proxy, or to a binary download.
const ERROR_CODES_BY_STATUS: Record<number, Schemas['ErrorCode']> = {
  401: 'not_authenticated',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('timeout');
  if (!isAxiosError<Partial<Schemas['ApiError']> | null>(error) || !error.response) {
    return new ApiError('unreachable');
  }
  const { data, status } = error.response;
  const code = data?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'server_error';
  return new ApiError(code, data?.retryAfterSeconds);
}
