import type { Schemas } from './errors';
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
      return reply.text;
    },
  };
}
