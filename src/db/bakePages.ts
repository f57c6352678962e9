import type { Bake } from '@/lib/bake';
import type { SqlValue } from '@/services/sqlConnection';

import { BAKE_DOCUMENT } from './bakes';
import type { SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';

export const NEWEST_FIRST = 'baked_at DESC, bakes.created_at DESC, bakes.id DESC';
export const BEST_FIRST = `rating DESC, ${NEWEST_FIRST}`;

export type BakeCursor = Pick<Bake, 'bakedAt' | 'createdAt' | 'id'>;

export interface BakeFilter {
  recipeId?: string;
  minRating?: number;
}

/** Returns up to `limit` bakes, newest first, that come after `cursor` in that order. */
export function listBakes(
  executor: SqlExecutor,
  filter: BakeFilter,
  cursor: BakeCursor | null,
  limit: number,
): Promise<Bake[]> {
  const conditions = ['true'];
  const parameters: SqlValue[] = [];
  if (filter.recipeId !== undefined) {
    conditions.push('recipe_id = ?');
    parameters.push(filter.recipeId);
  }
  if (filter.minRating !== undefined) {
    // The unary plus keeps SQLite on the date index, which needs no sort.
    conditions.push('+rating >= ?');
    parameters.push(filter.minRating);
  }
  if (cursor) {
    conditions.push('(baked_at, created_at, id) < (?, ?, ?)');
    parameters.push(cursor.bakedAt, cursor.createdAt, cursor.id);
  }
  return queryDocuments<Bake>(
    executor,
    `SELECT ${BAKE_DOCUMENT} AS document FROM bakes
     WHERE ${conditions.join(' AND ')} ORDER BY ${NEWEST_FIRST} LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns the highest rated bake, the newer on a tie, of each recipe with two bakes or more. */
export async function listBestBakeIds(
  executor: SqlExecutor,
  recipeIds: string[],
): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    `SELECT (
       SELECT id FROM bakes WHERE recipe_id = bake_totals.recipe_id ORDER BY ${BEST_FIRST} LIMIT 1
     ) AS id
     FROM bake_totals WHERE bake_count > 1 AND recipe_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recipeIds)],
  );
  return rows.map((row) => row.id);
}
