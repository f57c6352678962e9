import type { Recipe } from '@/lib/recipe';
import { splitSearchTerms } from '@/lib/search';

import type { SqlExecutor } from './database';

const PAGE_SIZE = 30;

export interface RecipeChoice extends Pick<Recipe, 'id' | 'name' | 'category'> {
  searchName: string;
}

/** Returns the page after `cursor` of the recipes that match `searchText`, ordered by name. */
export async function readRecipeChoicePage(
  executor: SqlExecutor,
  searchText: string,
  cursor: RecipeChoice | null,
): Promise<{ items: RecipeChoice[]; nextCursor: RecipeChoice | null }> {
  const terms = splitSearchTerms(searchText);
  const items = await executor.query<RecipeChoice>(
    `SELECT id, name, category, search_name AS searchName FROM recipes
     WHERE (search_name, id) > (?, ?) ${'AND instr(search_name, ?) '.repeat(terms.length)}
     ORDER BY search_name, id LIMIT ?`,
    [cursor?.searchName ?? '', cursor?.id ?? '', ...terms, PAGE_SIZE],
  );
  return { items, nextCursor: items[PAGE_SIZE - 1] ?? null };
}
