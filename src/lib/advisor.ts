export const MAX_QUESTION_LENGTH = 2000;

export interface AdvisorMessage {
  id: string;
  role: 'user' | 'advisor';
  text: string;
  /** The linked bake, which may have been deleted since. */
  bakeId: string | null;
  /** For role 'advisor', the question that it answers. Null for role 'user'. */
  questionId: string | null;
  createdAt: string;
}

export interface AdvisorExchange {
  question: AdvisorMessage;
  /** Null until the advisor has answered. */
  replyText: string | null;
}
