import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { buildAdvisorRequest } from '@/api/advisorRequest';
import { insertAdvisorMessages } from '@/db/advisorMessages';
import { findBake } from '@/db/bakes';
import { t } from '@/i18n';
import type { AdvisorMessage } from '@/lib/advisor';
import { createId } from '@/lib/ids';
import { useDatabase, useServices } from '@/state/appContext';

import { toAdvisorFailure, type AdvisorFailure } from './advisorFailure';

const MUTATION_KEY = ['advisorReply'];

export interface ReplyRequest {
  questionId: string;
  isPending: boolean;
  failure: AdvisorFailure | null;
}

interface ReplyRequests {
  /** The latest request for each question since the app started. */
  requestsByQuestionId: Map<string, ReplyRequest>;
  hasPendingRequest: boolean;
  /** Asks a stored question and stores its reply. Does nothing while a request is pending. */
  requestReply: (question: AdvisorMessage) => void;
}

/**
 * The requests live in the mutation cache, so they outlive the screen and end with the process.
 * A stored question with no reply and no request was therefore interrupted.
 */
export function useReplyRequests(): ReplyRequests {
  const { advisorClient, clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function fetchReply(question: AdvisorMessage): Promise<void> {
    const bake = question.bakeId === null ? null : await findBake(database, question.bakeId);
    const text = await advisorClient.askQuestion(buildAdvisorRequest(question.text, bake));
    await insertAdvisorMessages(database, [
      {
        id: createId(),
        role: 'advisor',
        text,
        bakeId: question.bakeId,
        questionId: question.id,
        createdAt: new Date(clock.getNow()).toISOString(),
      },
    ]);
    // Awaited, so that the request stays pending until the reply is on screen.
    await queryClient.invalidateQueries({ queryKey: ['advisor'] });
    AccessibilityInfo.announceForAccessibility(t('advisor.chat.reply', { text }));
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (question: AdvisorMessage) =>
      fetchReply(question).catch((error) => toAdvisorFailure(error, clock.getNow())),
    gcTime: Infinity,
  });

  const requests = useMutationState<ReplyRequest>({
    filters: { mutationKey: MUTATION_KEY, predicate: ({ state }) => state.status !== 'idle' },
    select: ({ state }) => ({
      questionId: (state.variables as AdvisorMessage).id,
      isPending: state.status === 'pending',
      failure: (state.data as AdvisorFailure | undefined) ?? null,
    }),
  });

  return {
    requestsByQuestionId: new Map(requests.map((request) => [request.questionId, request])),
    hasPendingRequest: requests.some((request) => request.isPending),
    requestReply(question) {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(question);
    },
  };
}
