import type { RecordKind } from '@/lib/tier';

import type { SqlExecutor } from './database';

export type RecordCounts = Record<RecordKind, number>;

export interface BakeTotals {
  bakeCount: number;
  /** Null when there are no bakes. */
  averageRating: number | null;
}

export async function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  const [counts] = await executor.query<RecordCounts>(
    `SELECT (SELECT count(*) FROM recipes) AS recipes,
       (SELECT coalesce(sum(bake_count), 0) FROM bake_totals) AS bakes`,
  );
  return counts ?? { recipes: 0, bakes: 0 };
}

/** Returns the totals of one recipe, or of the whole journal when `recipeId` is null. */
export async function readBakeTotals(
  executor: SqlExecutor,
  recipeId: string | null,
): Promise<BakeTotals> {
  const [totals] = await executor.query<BakeTotals>(
    `SELECT coalesce(sum(bake_count), 0) AS bakeCount,
       total(rating_sum) / sum(bake_count) AS averageRating
     FROM bake_totals WHERE recipe_id = coalesce(?, recipe_id)`,
    [recipeId],
  );
  return totals ?? { bakeCount: 0, averageRating: null };
}
