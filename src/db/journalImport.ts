import type { Journal } from '@/lib/journalFile/format';
import { planMerge, type MergeCounts, type StoredIndex } from '@/lib/journalFile/merge';

import { insertAdvisorMessages } from './advisorMessages';
import { writeBakes } from './bakes';
import type { Database, SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';
import { writeRecipes } from './recipes';

const BATCH_SIZE = 500;

/** Returns what `importJournal` would do, and writes nothing. */
export async function previewImport(database: Database, journal: Journal): Promise<MergeCounts> {
  return planMerge(journal, await database.runTransaction(readStoredIndex)).counts;
}

/** Merges `journal` by id in one transaction. The plan is made again, from the current rows. */
export function importJournal(database: Database, journal: Journal): Promise<MergeCounts> {
  return database.runTransaction(async (transaction) => {
    const { changes, counts } = planMerge(journal, await readStoredIndex(transaction));
    for (const batch of splitBatches(changes.recipes)) await writeRecipes(transaction, batch);
    for (const batch of splitBatches(changes.bakes)) await writeBakes(transaction, batch);
    await insertAdvisorMessages(transaction, changes.advisorMessages);
    return counts;
  });
}

function splitBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

async function readStoredIndex(transaction: SqlExecutor): Promise<StoredIndex> {
  // One JSON array a query crosses the native bridge faster than one row a record.
  async function readList<Item>(itemSql: string, sourceSql: string): Promise<Item[]> {
    const [items = []] = await queryDocuments<Item[]>(
      transaction,
      `SELECT json_group_array(${itemSql}) AS document FROM ${sourceSql}`,
    );
    return items;
  }

  async function readMapById(column: string, tableName: string): Promise<Map<string, string>> {
    return new Map(await readList<[string, string]>(`json_array(id, ${column})`, tableName));
  }

  return {
    recipeUpdateTimes: await readMapById('updated_at', 'recipes'),
    bakeUpdateTimes: await readMapById('updated_at', 'bakes'),
    unlinkedBakeIds: new Set(await readList<string>('id', 'bakes WHERE recipe_id IS NULL')),
    photoBakeIds: await readMapById('bake_id', 'photos'),
    advisorMessageIds: new Set(await readList<string>('id', 'advisor_messages')),
    answeredQuestionIds: new Set(
      await readList<string>('question_id', 'advisor_messages WHERE question_id IS NOT NULL'),
    ),
  };
}
