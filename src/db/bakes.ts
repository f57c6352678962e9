import type { Bake } from '@/lib/bake';

import type { Database, SqlExecutor } from './database';
import { queryDocuments, toJsonBoolean } from './jsonRows';

/** A `Bake` as JSON, for a query on the table `bakes`. */
export const BAKE_DOCUMENT = `json_object(
  'id', bakes.id, 'recipeId', bakes.recipe_id, 'bakedAt', baked_at, 'rating', rating,
  'notes', bakes.notes, 'snapshot', json(snapshot), 'actualOvenTemp', actual_oven_temp,
  'actualStageMinutes', json(actual_stage_minutes),
  'createdAt', bakes.created_at, 'updatedAt', bakes.updated_at,
  'modifications', (
    SELECT json_group_array(CASE kind
      WHEN 'weight' THEN json_object(
        'kind', kind, 'id', id, 'ingredientId', ingredient_id, 'ingredientName', ingredient_name,
        'fromValue', from_value, 'toValue', to_value, 'isFlour', ${toJsonBoolean('is_flour')},
        'role', role)
      WHEN 'swap' THEN json_object(
        'kind', kind, 'id', id, 'ingredientName', ingredient_name,
        'fromValue', from_value, 'toValue', to_value)
      ELSE json_object('kind', kind, 'id', id, 'text', text)
    END ORDER BY sort_index) FROM modifications WHERE bake_id = bakes.id),
  'photos', (
    SELECT json_group_array(json_object(
      'id', id, 'localUri', local_uri, 'remoteHandle', remote_handle,
      'uploadState', upload_state, 'createdAt', photos.created_at
    ) ORDER BY sort_index) FROM photos WHERE bake_id = bakes.id)
)`;

export async function findBake(executor: SqlExecutor, bakeId: string): Promise<Bake | null> {
  const [bake] = await queryDocuments<Bake>(
    executor,
    `SELECT ${BAKE_DOCUMENT} AS document FROM bakes WHERE id = ?`,
    [bakeId],
  );
  return bake ?? null;
}

export function saveBake(database: Database, bake: Bake): Promise<void> {
  return database.runTransaction((transaction) => writeBakes(transaction, [bake]));
}

/**
 * Inserts or replaces `bakes` by id, in a fixed number of statements. A stored photo keeps its
 * backup state, and a bake whose recipe no longer exists is stored unlinked.
 */
export async function writeBakes(transaction: SqlExecutor, bakes: Bake[]): Promise<void> {
  const modificationsJson = JSON.stringify(
    bakes.map(({ id, modifications }) => ({ id, modifications })),
  );
  const photosJson = JSON.stringify(bakes.map(({ id, photos }) => ({ id, photos })));

  // The JSONB copy is parsed once a bake, not once a column.
  // "WHERE true" stops SQLite from parsing ON CONFLICT as a join constraint.
  await transaction.query(
    `WITH bake AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO bakes (
       id, recipe_id, baked_at, rating, notes, snapshot, actual_oven_temp, actual_stage_minutes,
       created_at, updated_at)
     SELECT value ->> 'id', (SELECT recipes.id FROM recipes WHERE recipes.id = value ->> 'recipeId'),
       value ->> 'bakedAt', value ->> 'rating', value ->> 'notes', value -> 'snapshot',
       value ->> 'actualOvenTemp', value -> 'actualStageMinutes',
       value ->> 'createdAt', value ->> 'updatedAt'
     FROM bake WHERE true
     ON CONFLICT (id) DO UPDATE SET
       recipe_id = excluded.recipe_id, baked_at = excluded.baked_at, rating = excluded.rating,
       notes = excluded.notes, snapshot = excluded.snapshot,
       actual_oven_temp = excluded.actual_oven_temp,
       actual_stage_minutes = excluded.actual_stage_minutes, updated_at = excluded.updated_at`,
    [JSON.stringify(bakes)],
  );
  await transaction.query(
    `DELETE FROM modifications WHERE bake_id IN (SELECT value ->> 'id' FROM json_each(?))`,
    [modificationsJson],
  );
  await transaction.query(
    `INSERT INTO modifications (
       bake_id, sort_index, id, kind, ingredient_id, ingredient_name, from_value, to_value,
       is_flour, role, text)
     SELECT bake.value ->> 'id', item.key, item.value ->> 'id', item.value ->> 'kind',
       item.value ->> 'ingredientId', item.value ->> 'ingredientName', item.value ->> 'fromValue',
       item.value ->> 'toValue', item.value ->> 'isFlour', item.value ->> 'role',
       item.value ->> 'text'
     FROM json_each(?) AS bake, json_each(bake.value, '$.modifications') AS item`,
    [modificationsJson],
  );
  await transaction.query(
    `DELETE FROM photos
     WHERE bake_id IN (SELECT value ->> 'id' FROM json_each(?))
       AND id NOT IN (
         SELECT item.value ->> 'id'
         FROM json_each(?) AS bake, json_each(bake.value, '$.photos') AS item)`,
    [photosJson, photosJson],
  );
  await transaction.query(
    `INSERT INTO photos (id, bake_id, sort_index, local_uri, remote_handle, upload_state, created_at)
     SELECT item.value ->> 'id', bake.value ->> 'id', item.key, item.value ->> 'localUri',
       item.value ->> 'remoteHandle', item.value ->> 'uploadState', item.value ->> 'createdAt'
     FROM json_each(?) AS bake, json_each(bake.value, '$.photos') AS item WHERE true
     ON CONFLICT (id) DO UPDATE SET sort_index = excluded.sort_index`,
    [photosJson],
  );
}

export async function deleteBake(executor: SqlExecutor, bakeId: string): Promise<void> {
  await executor.query('DELETE FROM bakes WHERE id = ?', [bakeId]);
}
