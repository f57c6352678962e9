import { z } from 'zod/v3';

import type { AdvisorMessage } from '../advisor';
import { mapIssueToFault } from './fieldSchemas';
import { FORMAT_NAME, FORMAT_VERSION, type CollectionName, type Journal } from './format';
import { InvalidFileError, InvalidRecordError, type FieldFault } from './problems';
import {
  advisorMessageSchema,
  createBakeSchema,
  recipeSchema,
  type RecordSchema,
} from './recordSchemas';

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number().int().positive(),
});

const recordListSchema = z.custom<unknown[]>(Array.isArray);
const collectionsSchema = z.object({
  recipes: recordListSchema,
  bakes: recordListSchema,
  advisorMessages: recordListSchema,
});

/** Validates a whole export file. Throws InvalidFileError or InvalidRecordError. */
export function parseJournalFile(bytes: Uint8Array): Journal {
  const content = parseJson(decodeText(bytes));

  const header = headerSchema.safeParse(content);
  if (!header.success) throw new InvalidFileError('notExport');
  if (header.data.version > FORMAT_VERSION) throw new InvalidFileError('newerVersion');

  const collections = collectionsSchema.safeParse(content);
  if (!collections.success) throw new InvalidFileError('incomplete');
  const { recipes, bakes, advisorMessages } = collections.data;
  const journal = {
    recipes: parseRecords('recipes', recipes, recipeSchema),
    bakes: parseRecords('bakes', bakes, createBakeSchema()),
    advisorMessages: parseRecords('advisorMessages', advisorMessages, advisorMessageSchema),
  };
  checkReplies(journal.advisorMessages);
  return journal;
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that is truncated inside a character fails as JSON, not as UTF-8.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new InvalidFileError('notUtf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text.trim() === '') throw new InvalidFileError('empty');
    throw new InvalidFileError(text.includes(`"${FORMAT_NAME}"`) ? 'incomplete' : 'notExport');
  }
}

function parseRecords<Output extends { id: string }>(
  collection: CollectionName,
  records: unknown[],
  schema: RecordSchema<Output>,
): Output[] {
  const seenIds = new Set<string>();
  return records.map((record, index) => {
    const result = schema.safeParse(record, { errorMap: mapIssueToFault });
    if (!result.success) {
      const { message, path } = result.error.issues[0] ?? { message: 'invalid', path: [] };
      throw new InvalidRecordError(record, {
        fault: message as FieldFault,
        collection,
        index,
        path,
      });
    }
    if (seenIds.has(result.data.id)) {
      throw new InvalidRecordError(record, {
        fault: 'duplicateId',
        collection,
        index,
        path: ['id'],
      });
    }
    seenIds.add(result.data.id);
    return result.data;
  });
}

/** Each reply must answer a different question of `messages`. */
function checkReplies(messages: AdvisorMessage[]): void {
  const questions = messages.filter((message) => message.role === 'user');
  const unansweredIds = new Set(questions.map((question) => question.id));
  for (const [index, message] of messages.entries()) {
    if (message.questionId === null) continue;
    if (!unansweredIds.has(message.questionId)) {
      throw new InvalidRecordError(message, {
        fault: 'unknownQuestion',
        collection: 'advisorMessages',
        index,
        path: ['questionId'],
      });
    }
    unansweredIds.delete(message.questionId);
  }
}
