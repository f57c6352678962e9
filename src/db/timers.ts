import { getTimerState, sortTimers, type Timer } from '@/lib/timer';

import type { SqlExecutor } from './database';
import { queryDocuments, toJsonBoolean } from './jsonRows';

const IS_RECIPE_DELETED = `NOT EXISTS (SELECT 1 FROM recipes WHERE id = position ->> 'recipeId')`;

/** Returns every timer with its state at `now`, in the order of `sortTimers`. */
export async function listTimers(executor: SqlExecutor, now: number): Promise<Timer[]> {
  const storedTimers = await queryDocuments<Omit<Timer, 'state'>>(
    executor,
    `SELECT json_object(
       'id', id, 'label', label, 'durationMs', duration_ms, 'remainingMs', remaining_ms,
       'startedAt', started_at, 'isAcknowledged', ${toJsonBoolean('is_acknowledged')},
       'position', json_set(position, '$.isRecipeDeleted', ${toJsonBoolean(IS_RECIPE_DELETED)})
     ) AS document
     FROM timers`,
  );
  return sortTimers(storedTimers.map((timer) => ({ ...timer, state: getTimerState(timer, now) })));
}

/** Rewrites the whole table, which the timer limit keeps small. */
export async function replaceTimers(transaction: SqlExecutor, timers: Timer[]): Promise<void> {
  await transaction.query('DELETE FROM timers');
  await transaction.query(
    `INSERT INTO timers (id, label, duration_ms, remaining_ms, started_at, is_acknowledged, position)
     SELECT value ->> 'id', value ->> 'label', value ->> 'durationMs', value ->> 'remainingMs',
       value ->> 'startedAt', value ->> 'isAcknowledged', value ->> 'position'
     FROM json_each(?)`,
    [JSON.stringify(timers)],
  );
}
