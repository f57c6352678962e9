import type { AdvisorExchange, AdvisorMessage } from '@/lib/advisor';

import type { SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';

/** An `AdvisorMessage` as JSON, for a query on the table `advisor_messages`. */
export const ADVISOR_MESSAGE_DOCUMENT = `json_object(
  'id', id, 'role', role, 'text', text, 'bakeId', bake_id, 'questionId', question_id,
  'createdAt', created_at
)`;

export type QuestionCursor = Pick<AdvisorMessage, 'createdAt' | 'id'>;

/** Returns up to `limit` exchanges, newest first, whose question is older than `cursor`. */
export function listExchanges(
  executor: SqlExecutor,
  cursor: QuestionCursor | null,
  limit: number,
): Promise<AdvisorExchange[]> {
  return queryDocuments<AdvisorExchange>(
    executor,
    `SELECT json_object(
       'question', ${ADVISOR_MESSAGE_DOCUMENT},
       'replyText', (SELECT text FROM advisor_messages WHERE question_id = question.id)
     ) AS document
     FROM advisor_messages AS question
     WHERE role = 'user' ${cursor ? 'AND (created_at, id) < (?, ?)' : ''}
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    cursor ? [cursor.createdAt, cursor.id, limit] : [limit],
  );
}

/** Skips a stored id, a second reply to a question, and a reply whose question is not stored. */
export async function insertAdvisorMessages(
  executor: SqlExecutor,
  messages: AdvisorMessage[],
): Promise<void> {
  // Questions go first, so that the replies find them.
  for (const role of ['user', 'advisor']) {
    const messagesOfRole = messages.filter((message) => message.role === role);
    if (messagesOfRole.length === 0) continue;
    await executor.query(
      `INSERT INTO advisor_messages (id, role, text, bake_id, question_id, created_at)
       SELECT value ->> 'id', value ->> 'role', value ->> 'text', value ->> 'bakeId',
         value ->> 'questionId', value ->> 'createdAt'
       FROM json_each(?)
       WHERE value ->> 'questionId' IS NULL
         OR value ->> 'questionId' IN (SELECT id FROM advisor_messages)
       ON CONFLICT DO NOTHING`,
      [JSON.stringify(messagesOfRole)],
    );
  }
}
