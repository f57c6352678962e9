import { ApiError, type ApiErrorCode } from '@/api/errors';

export interface AdvisorFailure {
  reason: 'limit' | 'timeout' | 'unreachable' | 'unavailable' | 'account' | 'server' | 'storage';
  /** When the daily limit resets, in epoch milliseconds. */
  resetsAt?: number;
}

const REASONS_BY_CODE: Partial<Record<ApiErrorCode, AdvisorFailure['reason']>> = {
  daily_limit_reached: 'limit',
  rate_limited: 'limit',
  timeout: 'timeout',
  advisor_timeout: 'timeout',
  unreachable: 'unreachable',
  advisor_unavailable: 'unavailable',
  not_authenticated: 'account',
  account_deleted: 'account',
  pro_required: 'account',
};

export function toAdvisorFailure(error: unknown, now: number): AdvisorFailure {
  if (!(error instanceof ApiError)) return { reason: 'storage' };
  const { code, retryAfterSeconds } = error;
  return {
    reason: REASONS_BY_CODE[code] ?? 'server',
    resetsAt: retryAfterSeconds === undefined ? undefined : now + retryAfterSeconds * 1000,
  };
}
