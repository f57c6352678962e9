import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { insertAdvisorMessages } from '@/db/advisorMessages';
import { deleteDraft, findDraft, saveDraft } from '@/db/drafts';
import type { AdvisorMessage } from '@/lib/advisor';
import { createId } from '@/lib/ids';
import { useDatabase, useServices } from '@/state/appContext';
import { useDatabaseMutation, useDatabaseQuery } from '@/state/queries';

const DRAFT_KEY = 'advisorQuestion';

export interface QuestionDraft {
  text: string;
  changeText: (text: string) => void;
  /** Stores the draft as a question. The text stays in the composer if that fails. */
  submit: (bakeId: string | null) => void;
}

export function useStoredDraftText(): UseQueryResult<string> {
  return useDatabaseQuery(['editor', DRAFT_KEY], async (database) => {
    const draft = await findDraft(database, DRAFT_KEY);
    return typeof draft === 'string' ? draft : '';
  });
}

/** The composer's text, stored on each change so that leaving the screen loses nothing. */
export function useQuestionDraft(
  initialText: string,
  onQuestionStored: (question: AdvisorMessage) => void,
): QuestionDraft {
  const database = useDatabase();
  const { clock } = useServices();
  const [text, setText] = useState(initialText);
  // A ref, because a second tap comes before the next render.
  const isSubmittingRef = useRef(false);

  const storeMutation = useDatabaseMutation('advisor', async (target, question: AdvisorMessage) => {
    await target.runTransaction(async (transaction) => {
      await insertAdvisorMessages(transaction, [question]);
      await deleteDraft(transaction, DRAFT_KEY);
    });
    setText('');
    onQuestionStored(question);
  });

  function changeText(newText: string): void {
    setText(newText);
    // The composer still holds the text after a failed draft write, and Send reports failures.
    saveDraft(database, DRAFT_KEY, newText).catch(() => undefined);
  }

  function submit(bakeId: string | null): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const question: AdvisorMessage = {
      id: createId(),
      role: 'user',
      text: text.trim(),
      bakeId,
      questionId: null,
      createdAt: new Date(clock.getNow()).toISOString(),
    };
    storeMutation.mutate(question, {
      onSettled: () => {
        isSubmittingRef.current = false;
      },
    });
  }

  return { text, changeText, submit };
}
