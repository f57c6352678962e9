import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { insertAdvisorMessages } from '@/db/advisorMessages';
import { deleteDraft, findDraft, saveDraft } from '@/db/drafts';
import type { AdvisorMessage } from '@/lib/advisor';
import { createId } from '@/lib/ids';
import { useDatabase, useServices } from '@/state/appContext';
import { useDatabaseMutation, useDatabaseQuery } from '@/state/queries';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';

const DRAFT_KEY = 'advisorQuestion';
export const DRAFT_DEBOUNCE_MS = 250;

export interface QuestionDraft {
  text: string;
  changeText: (text: string) => void;
  /** Stores the draft as a question. The text stays in the composer if that fails. */
  submit: (bakeId: string | null) => void;
  isSubmitting: boolean;
}

export function useStoredDraftText(): UseQueryResult<string> {
  return useDatabaseQuery(['editor', DRAFT_KEY], async (database) => {
    const draft = await findDraft(database, DRAFT_KEY);
    return typeof draft === 'string' ? draft : '';
  });
}

/** The composer's text, stored after each pause in typing so that leaving the screen loses nothing. */
export function useQuestionDraft(
  initialText: string,
  onQuestionStored: (question: AdvisorMessage) => void,
): QuestionDraft {
  const database = useDatabase();
  const { clock } = useServices();
  const [text, setText] = useState(initialText);
  // Not cleared on unmount, so that the last change is still stored.
  const saveTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const storeMutation = useDatabaseMutation('advisor', async (target, question: AdvisorMessage) => {
    await target.runTransaction(async (transaction) => {
      await insertAdvisorMessages(transaction, [question]);
      await deleteDraft(transaction, DRAFT_KEY);
    });
    setText('');
    onQuestionStored(question);
  });

  const submission = useExclusiveMutation((bakeId: string | null) => {
    clearTimeout(saveTimeoutRef.current);
    return storeMutation.mutateAsync({
      id: createId(),
      role: 'user',
      text: text.trim(),
      bakeId,
      questionId: null,
      createdAt: new Date(clock.getNow()).toISOString(),
    });
  });

  function changeText(newText: string): void {
    setText(newText);
    clearTimeout(saveTimeoutRef.current);
    saveTimeoutRef.current = setTimeout(() => {
      // The composer still holds the text after a failed draft write, and Send reports failures.
      saveDraft(database, DRAFT_KEY, newText).catch(() => undefined);
    }, DRAFT_DEBOUNCE_MS);
  }

  return { text, changeText, submit: submission.start, isSubmitting: submission.isPending };
}
