import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from '@/db/database';
import { serializeJournal } from '@/db/journalExport';
import { buildFileChunks, type Journal } from '@/lib/journalFile/format';
import { parseJournalFile } from '@/lib/journalFile/parse';

export const EXPORT_V1_TEXT = readFileSync(path.join(__dirname, 'fixtures/export-v1.json'), 'utf8');

export function buildJournal(records: Partial<Journal> = {}): Journal {
  return { recipes: [], bakes: [], advisorMessages: [], ...records };
}

/** Takes any values as records, so that a test can build an invalid file. */
export function buildFileText(fields: Record<string, unknown> = {}) {
  return JSON.stringify({ format: 'crumbnote-journal', version: 1, ...buildJournal(), ...fields });
}

export function parseFileText(text: string) {
  return parseJournalFile(new TextEncoder().encode(text));
}

export async function exportFileText(database: Database) {
  return buildFileChunks(await serializeJournal(database), 0).join('');
}

/** Returns the stored records, without the import's validation. */
export async function readJournal(database: Database): Promise<Journal> {
  const { recipes, bakes, advisorMessages } = JSON.parse(await exportFileText(database));
  return { recipes, bakes, advisorMessages };
}
