import { ApiError, getApiErrorCode } from '@/api/errors';
import { t } from '@/i18n';

const DEFAULT_WAIT_SECONDS = 3600;
const MAX_MINUTES_WITHOUT_HOURS = 60;

function describeRateLimit(error: unknown): string {
  const waitSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  const minutes = Math.ceil((waitSeconds ?? DEFAULT_WAIT_SECONDS) / 60);
  return minutes <= MAX_MINUTES_WITHOUT_HOURS
    ? t('pro.request.rateLimitedMinutes', { count: minutes })
    : t('pro.request.rateLimitedHours', { count: Math.ceil(minutes / 60) });
}

/** Returns the baker's message for a failed AccountClient request. */
export function describeRequestError(error: unknown): string {
  switch (getApiErrorCode(error)) {
    case 'unreachable':
    case 'timeout':
      return t('pro.request.unreachable');
    case 'rate_limited':
      return describeRateLimit(error);
    case 'token_store_failed':
      return t('pro.request.tokenStoreFailed');
    case 'not_authenticated':
      return t('pro.request.signedOut');
    // The address is the only field that the server checks more strictly than the form.
    case 'invalid_request':
      return t('pro.email.invalid');
    case 'wrong_code':
      return t('pro.restore.code.wrong');
    case 'code_expired':
      return t('pro.restore.code.expired');
    case 'too_many_attempts':
      return t('pro.restore.code.tooManyAttempts');
    default:
      return t('pro.request.failed');
  }
}
