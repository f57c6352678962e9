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

/** True when the stored tokens will never work again. Pass an error from after the refresh. */
export function isSessionEndedError(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code === 'not_authenticated' || code === 'account_deleted';
}
