import type { Bake } from '@/lib/bake';

import { BEST_FIRST, listBakes, listBestBakeIds, NEWEST_FIRST, type BakeCursor } from './bakePages';
import { BAKE_DOCUMENT } from './bakes';
import type { SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';

/** Returns the latest and the two highest rated bakes of a recipe: the default pair is among them. */
export function listPairCandidates(executor: SqlExecutor, recipeId: string): Promise<Bake[]> {
  return queryDocuments<Bake>(
    executor,
    `SELECT ${BAKE_DOCUMENT} AS document FROM bakes
     WHERE id IN (
       SELECT id FROM (SELECT id FROM bakes WHERE recipe_id = ? ORDER BY ${NEWEST_FIRST} LIMIT 1)
       UNION ALL
       SELECT id FROM (SELECT id FROM bakes WHERE recipe_id = ? ORDER BY ${BEST_FIRST} LIMIT 2))
     ORDER BY ${NEWEST_FIRST}`,
    [recipeId, recipeId],
  );
}

export interface HistoryEntry {
  bake: Bake;
  /** Null for the recipe's first bake. */
  previousBake: Bake | null;
  isBest: boolean;
}

/** Returns up to `limit` bakes of a recipe after `cursor`, newest first. */
export async function listHistoryEntries(
  executor: SqlExecutor,
  recipeId: string,
  cursor: BakeCursor | null,
  limit: number,
): Promise<HistoryEntry[]> {
  const bakes = await listBakes(executor, { recipeId }, cursor, limit + 1);
  const [bestBakeId] = await listBestBakeIds(executor, [recipeId]);
  return bakes.slice(0, limit).map((bake, index) => ({
    bake,
    previousBake: bakes[index + 1] ?? null,
    isBest: bake.id === bestBakeId,
  }));
}
