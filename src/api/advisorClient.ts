import { ApiError, type Schemas } from './errors';
import type { HttpClient } from './httpClient';

export const ADVISOR_TIMEOUT_MS = 20_000;

export interface AdvisorClient {
  /** Returns the reply's text, or rejects with an ApiError. */
  askQuestion(request: Schemas['AdvisorRequest']): Promise<string>;
}

export function createAdvisorClient(httpClient: HttpClient): AdvisorClient {
  return {
    async askQuestion(request) {
      const reply = await httpClient.sendAuthenticated<Schemas['AdvisorReply']>({
        method: 'POST',
        url: '/advisor',
        data: request,
        timeoutMs: ADVISOR_TIMEOUT_MS,
      });
      // A Wi-Fi sign-in page answers 200 too.
      if (typeof reply.text !== 'string') throw new ApiError('unreachable');
      return reply.text;
    },
  };
}
