import { splitSearchTerms } from '@/lib/search';
import {
  addMonths,
  MAX_RATING_POINT_COUNT,
  MONTHS_PER_PERIOD,
  toMonth,
  TOP_RECIPE_COUNT,
  type MonthCount,
  type MonthlyPeriod,
  type RatingPoint,
  type RecipeTotals,
} from '@/lib/statistics';

import type { SqlExecutor } from './database';

export interface RatingHistory {
  recipe: RecipeTotals;
  points: RatingPoint[];
}

const SELECT_RECIPE_TOTALS = `
  SELECT recipes.id, name, bake_count AS bakeCount, 1.0 * rating_sum / bake_count AS averageRating
  FROM bake_totals JOIN recipes ON recipes.id = recipe_id`;
const MOST_BAKED_FIRST = 'bake_count DESC, search_name, recipes.id';

export function listTopRecipes(executor: SqlExecutor): Promise<RecipeTotals[]> {
  return executor.query<RecipeTotals>(
    `${SELECT_RECIPE_TOTALS} ORDER BY averageRating DESC, ${MOST_BAKED_FIRST} LIMIT ?`,
    [TOP_RECIPE_COUNT],
  );
}

/** Returns a page of the recipes that have bakes and match `searchText`, most baked first. */
export function listBakedRecipes(
  executor: SqlExecutor,
  searchText: string,
  offset: number,
  limit: number,
): Promise<RecipeTotals[]> {
  const terms = splitSearchTerms(searchText);
  const conditions = ['true', ...terms.map(() => 'instr(search_name, ?) > 0')];
  return executor.query<RecipeTotals>(
    `${SELECT_RECIPE_TOTALS} WHERE ${conditions.join(' AND ')}
     ORDER BY ${MOST_BAKED_FIRST} LIMIT ? OFFSET ?`,
    [...terms, limit, offset],
  );
}

/**
 * Returns the ratings of `preferredRecipeId`, or of the most baked recipe when that one has no
 * bakes. Returns null when no recipe has a bake.
 */
export async function findRatingHistory(
  executor: SqlExecutor,
  preferredRecipeId: string | null,
): Promise<RatingHistory | null> {
  const [recipe] = await executor.query<RecipeTotals>(
    `${SELECT_RECIPE_TOTALS} ORDER BY recipes.id IS ? DESC, ${MOST_BAKED_FIRST} LIMIT 1`,
    [preferredRecipeId],
  );
  if (!recipe) return null;

  // ntile gives each bake its own point until there are more bakes than points.
  const points = await executor.query<RatingPoint>(
    `SELECT min(baked_at) AS firstDay, max(baked_at) AS lastDay, count(*) AS bakeCount,
       avg(rating) AS averageRating
     FROM (
       SELECT baked_at, rating, ntile(?) OVER (ORDER BY baked_at, created_at, id) AS point_index
       FROM bakes WHERE recipe_id = ?)
     GROUP BY point_index ORDER BY point_index`,
    [MAX_RATING_POINT_COUNT, recipe.id],
  );
  return { recipe, points };
}

/** Counts the bakes of each month in a period. Period 0 is the most recent, and 1 precedes it. */
export async function readMonthlyPeriod(
  executor: SqlExecutor,
  today: string,
  periodIndex: number,
): Promise<MonthlyPeriod> {
  // Separate subqueries, because SQLite reads only a lone min or max from the end of an index.
  const [range] = await executor.query<{ firstDay: string | null; lastDay: string | null }>(
    `SELECT (SELECT min(baked_at) FROM bakes) AS firstDay,
       (SELECT max(baked_at) FROM bakes) AS lastDay`,
  );
  // A bake logged in an earlier time zone can be dated after today.
  const newestDay = range?.lastDay && range.lastDay > today ? range.lastDay : today;
  const lastMonth = addMonths(toMonth(newestDay), -periodIndex * MONTHS_PER_PERIOD);
  const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_PERIOD);
  const months = Array.from({ length: MONTHS_PER_PERIOD }, (_, index) =>
    addMonths(firstMonth, index),
  );

  const counts = await executor.query<MonthCount>(
    `SELECT value AS month,
       (SELECT count(*) FROM bakes WHERE baked_at BETWEEN value || '-01' AND value || '-31')
         AS bakeCount
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(months)],
  );
  const hasEarlierBakes = toMonth(range?.firstDay ?? today) < firstMonth;
  return { index: periodIndex, firstMonth, lastMonth, counts, hasEarlierBakes };
}
