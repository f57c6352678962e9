import type { components } from './schema';

export type Schemas = components['schemas'];

/** The server's codes, two for a request that got no answer, and one for the secure store. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable' | 'timeout' | 'token_store_failed';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** Why stored tokens will never work again: a deleted account, or a rejected refresh token. */
export type SessionEndCause = 'account_deleted' | 'not_authenticated';

/** Takes the error of `sendAuthenticated` or `refreshTokens`. Null means the session may be valid. */
export function getSessionEndCause(error: unknown): SessionEndCause | null {
  const code = getApiErrorCode(error);
  return code === 'account_deleted' || code === 'not_authenticated' ? code : null;
}
