import { ADVISOR_TIMEOUT_MS, type AdvisorClient } from '@/api/advisorClient';
import { ApiError, type Schemas } from '@/api/errors';

import type { StandInSettings } from '../standInSettings';

export const FAKE_REPLY_DELAY_MS = 1200;
const LIMIT_RESET_SECONDS = 3 * 60 * 60;

export const CANNED_REPLIES = {
  general:
    'Go by the dough rather than the clock. It is ready when it has grown by about half, and a floured fingertip leaves a dent that fills back slowly.',
  linkedBake:
    'The extra water and the longer proof both loosen the dough, and a cooler oven lets it spread before the crust sets.\n\nChange one thing next time: keep the water, and go back to the shorter proof.',
};

interface FakeAdvisorClient extends AdvisorClient {
  requests: Schemas['AdvisorRequest'][];
}

function waitForDelay(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

export function createFakeAdvisorClient(settings: StandInSettings): FakeAdvisorClient {
  const requests: Schemas['AdvisorRequest'][] = [];
  return {
    requests,
    async askQuestion(request) {
      requests.push(request);
      switch (settings.advisor) {
        case 'limit':
          throw new ApiError('daily_limit_reached', LIMIT_RESET_SECONDS);
        case 'error':
          throw new ApiError('advisor_failed');
        case 'timeout':
          await waitForDelay(ADVISOR_TIMEOUT_MS);
          throw new ApiError('timeout');
        case 'reply':
          await waitForDelay(FAKE_REPLY_DELAY_MS);
          return request.bake ? CANNED_REPLIES.linkedBake : CANNED_REPLIES.general;
      }
    },
  };
}
