import { RECORD_SEPARATOR, type SerializedJournal } from '@/lib/journalFile/format';

import { ADVISOR_MESSAGE_DOCUMENT } from './advisorMessages';
import { BAKE_DOCUMENT } from './bakes';
import type { Database, SqlExecutor } from './database';
import { RECIPE_DOCUMENT } from './recipes';

const BATCH_SIZE = 1000;

/** Reads every journal record as JSON text, from one consistent state of the database. */
export function serializeJournal(database: Database): Promise<SerializedJournal> {
  return database.runTransaction(async (transaction) => ({
    recipes: await serializeTable(transaction, 'recipes', RECIPE_DOCUMENT),
    bakes: await serializeTable(transaction, 'bakes', BAKE_DOCUMENT),
    advisorMessages: await serializeTable(
      transaction,
      'advisor_messages',
      ADVISOR_MESSAGE_DOCUMENT,
    ),
  }));
}

/** SQLite joins each batch, so that JavaScript neither parses nor serializes a record. */
async function serializeTable(
  transaction: SqlExecutor,
  tableName: string,
  documentSql: string,
): Promise<string[]> {
  const batches: string[] = [];
  let lastRowId = 0;
  for (;;) {
    const [batch] = await transaction.query<{ text: string | null; lastRowId: number }>(
      `SELECT group_concat(document, ?) AS text, max(row_id) AS lastRowId FROM (
         SELECT rowid AS row_id, ${documentSql} AS document FROM ${tableName}
         WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
      [RECORD_SEPARATOR, lastRowId, BATCH_SIZE],
    );
    if (!batch?.text) return batches;
    batches.push(batch.text);
    lastRowId = batch.lastRowId;
  }
}
