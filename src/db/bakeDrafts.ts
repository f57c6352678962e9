import type { SqlExecutor } from './database';
import { EDITED_BAKE_PREFIX } from './drafts';

const NEW_BAKE_PREFIX = 'bake:new:';

/** Each recipe has its own draft, so that logging one recipe never restores another's input. */
export function buildNewBakeDraftKey(recipeId: string | undefined): string {
  return NEW_BAKE_PREFIX + (recipeId ?? '');
}

export function buildEditedBakeDraftKey(bakeId: string): string {
  return EDITED_BAKE_PREFIX + bakeId;
}

interface NewBakeDraftSummary {
  /** The recipe that the editor was opened with, which is part of the draft's key. */
  recipeId: string | null;
  name: string | null;
}

export async function findNewestBakeDraft(
  executor: SqlExecutor,
): Promise<NewBakeDraftSummary | null> {
  // INSERT OR REPLACE gives the most recently written draft the highest rowid.
  const [summary] = await executor.query<NewBakeDraftSummary>(
    `SELECT nullif(substr(draft_key, ?), '') AS recipeId, form_values ->> '$.snapshot.name' AS name
     FROM drafts WHERE draft_key LIKE ? ORDER BY rowid DESC LIMIT 1`,
    [NEW_BAKE_PREFIX.length + 1, `${NEW_BAKE_PREFIX}%`],
  );
  return summary ?? null;
}

export async function listDraftPhotoUris(
  executor: SqlExecutor,
  draftKey: string,
): Promise<string[]> {
  const rows = await executor.query<{ localUri: string }>(
    `SELECT value ->> 'localUri' AS localUri FROM drafts, json_each(form_values, '$.photos')
     WHERE draft_key = ?`,
    [draftKey],
  );
  return rows.map((row) => row.localUri);
}

export async function deleteDraftsOfDeletedBakes(executor: SqlExecutor): Promise<void> {
  await executor.query(
    `DELETE FROM drafts
     WHERE draft_key LIKE ? AND NOT EXISTS (SELECT 1 FROM bakes WHERE id = substr(draft_key, ?))`,
    [`${EDITED_BAKE_PREFIX}%`, EDITED_BAKE_PREFIX.length + 1],
  );
}
