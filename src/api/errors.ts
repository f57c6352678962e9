import type { components } from './schema';

export type Schemas = components['schemas'];

/** The server's codes, and two for a request that got no answer. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable' | 'timeout';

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
