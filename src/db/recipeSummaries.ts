import type { Photo } from '@/lib/bake';
import type { Category } from '@/lib/recipe';
import { splitSearchTerms } from '@/lib/search';

import { BEST_FIRST, NEWEST_FIRST } from './bakePages';
import type { SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';
import type { BakeTotals } from './totals';

export interface RecipeSummary extends BakeTotals {
  id: string;
  name: string;
  category: Category;
  lastBakedAt: string | null;
  /** The first photo of the best bake, or else of the latest. */
  coverPhoto: Pick<Photo, 'id' | 'localUri'> | null;
}

export interface RecipeFilter {
  searchText: string;
  category: Category | null;
}

/**
 * Returns a page of recipes, the most recently edited or baked first. Each subquery on `bakes`
 * reads one index entry, so the cost does not grow with the number of bakes.
 */
export function listRecipeSummaries(
  executor: SqlExecutor,
  filter: RecipeFilter,
  offset: number,
  limit: number,
): Promise<RecipeSummary[]> {
  return queryDocuments<RecipeSummary>(
    executor,
    `WITH page AS (
       SELECT id, name, category, search_name,
         max(updated_at, coalesce(${selectFirstBake('created_at', 'recipes', NEWEST_FIRST)}, ''))
           AS used_at
       FROM recipes
       WHERE category = coalesce(?, category)
         AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_name, value) = 0)
       ORDER BY used_at DESC, search_name, id LIMIT ? OFFSET ?)
     SELECT json_object(
       'id', id, 'name', name, 'category', category,
       'bakeCount', coalesce(bake_count, 0), 'averageRating', 1.0 * rating_sum / bake_count,
       'lastBakedAt', ${selectFirstBake('baked_at', 'page', NEWEST_FIRST)},
       'coverPhoto', json(coalesce(${selectPhoto(BEST_FIRST)}, ${selectPhoto(NEWEST_FIRST)}))
     ) AS document
     FROM page LEFT JOIN bake_totals ON bake_totals.recipe_id = page.id
     ORDER BY used_at DESC, search_name, id`,
    [filter.category, JSON.stringify(splitSearchTerms(filter.searchText)), limit, offset],
  );
}

/** Returns a subquery for `column` of the first bake, in `order`, of the `recipeTable` row. */
function selectFirstBake(column: string, recipeTable: string, order: string): string {
  return `(SELECT bakes.${column} FROM bakes WHERE bakes.recipe_id = ${recipeTable}.id
           ORDER BY ${order} LIMIT 1)`;
}

function selectPhoto(bakeOrder: string): string {
  return `(SELECT json_object('id', photos.id, 'localUri', local_uri) FROM photos
           WHERE bake_id = ${selectFirstBake('id', 'page', bakeOrder)}
           ORDER BY sort_index LIMIT 1)`;
}
