import type { Recipe } from '@/lib/recipe';
import { normalizeSearchText } from '@/lib/search';

import type { Database, SqlExecutor } from './database';
import { queryDocuments, toJsonBoolean } from './jsonRows';

/** A `Recipe` as JSON, for a query on the table `recipes`. */
export const RECIPE_DOCUMENT = `json_object(
  'id', recipes.id, 'name', recipes.name, 'category', category, 'yieldText', yield_text,
  'ovenTemp', oven_temp, 'tempUnit', temp_unit, 'notes', notes,
  'createdAt', created_at, 'updatedAt', updated_at,
  'ingredients', (
    SELECT json_group_array(json_object(
      'id', id, 'name', name, 'grams', grams, 'isFlour', ${toJsonBoolean('is_flour')}, 'role', role
    ) ORDER BY sort_index) FROM ingredients WHERE recipe_id = recipes.id),
  'stages', (
    SELECT json_group_array(json_object(
      'id', id, 'name', name, 'kind', kind, 'minutes', minutes, 'instruction', instruction
    ) ORDER BY sort_index) FROM stages WHERE recipe_id = recipes.id)
)`;

export async function findRecipe(executor: SqlExecutor, recipeId: string): Promise<Recipe | null> {
  const [recipe] = await queryDocuments<Recipe>(
    executor,
    `SELECT ${RECIPE_DOCUMENT} AS document FROM recipes WHERE id = ?`,
    [recipeId],
  );
  return recipe ?? null;
}

export function saveRecipe(database: Database, recipe: Recipe): Promise<void> {
  return database.runTransaction((transaction) => writeRecipes(transaction, [recipe]));
}

/** Inserts or replaces `recipes` by id, in a fixed number of statements. */
export async function writeRecipes(transaction: SqlExecutor, recipes: Recipe[]): Promise<void> {
  const recipesJson = JSON.stringify(
    recipes.map((recipe) => ({ ...recipe, searchName: normalizeSearchText(recipe.name) })),
  );
  const statements = [
    // "WHERE true" stops SQLite from parsing ON CONFLICT as a join constraint.
    `INSERT INTO recipes (
       id, name, search_name, category, yield_text, oven_temp, temp_unit, notes, created_at,
       updated_at)
     SELECT value ->> 'id', value ->> 'name', value ->> 'searchName', value ->> 'category',
       value ->> 'yieldText', value ->> 'ovenTemp', value ->> 'tempUnit', value ->> 'notes',
       value ->> 'createdAt', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, search_name = excluded.search_name, category = excluded.category,
       yield_text = excluded.yield_text, oven_temp = excluded.oven_temp,
       temp_unit = excluded.temp_unit, notes = excluded.notes, updated_at = excluded.updated_at`,
    `DELETE FROM ingredients WHERE recipe_id IN (SELECT value ->> 'id' FROM json_each(?))`,
    `DELETE FROM stages WHERE recipe_id IN (SELECT value ->> 'id' FROM json_each(?))`,
    `INSERT INTO ingredients (recipe_id, id, name, grams, is_flour, role, sort_index)
     SELECT recipe.value ->> 'id', item.value ->> 'id', item.value ->> 'name',
       item.value ->> 'grams', item.value ->> 'isFlour', item.value ->> 'role', item.key
     FROM json_each(?) AS recipe, json_each(recipe.value, '$.ingredients') AS item`,
    `INSERT INTO stages (recipe_id, id, name, kind, minutes, instruction, sort_index)
     SELECT recipe.value ->> 'id', item.value ->> 'id', item.value ->> 'name',
       item.value ->> 'kind', item.value ->> 'minutes', item.value ->> 'instruction', item.key
     FROM json_each(?) AS recipe, json_each(recipe.value, '$.stages') AS item`,
  ];
  for (const statement of statements) {
    await transaction.query(statement, [recipesJson]);
  }
}

/** Deletes a recipe. Bakes that are kept lose their link and keep their snapshot. */
export function deleteRecipe(
  database: Database,
  recipeId: string,
  bakeHandling: 'keep' | 'delete',
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (bakeHandling === 'delete') {
      await transaction.query('DELETE FROM bakes WHERE recipe_id = ?', [recipeId]);
    }
    await transaction.query('DELETE FROM recipes WHERE id = ?', [recipeId]);
  });
}
