import type { SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';

// The key of an edit draft is one of these prefixes followed by its record's id.
export const RECIPE_PREFIX = 'recipe:';
export const EDITED_BAKE_PREFIX = 'bake:edit:';

/** The `updated_at` of the record that `draft_key` edits. Null for the draft of a new record. */
const RECORD_UPDATED_AT = `coalesce(
  (SELECT updated_at FROM recipes WHERE id = replace(draft_key, '${RECIPE_PREFIX}', '')),
  (SELECT updated_at FROM bakes WHERE id = replace(draft_key, '${EDITED_BAKE_PREFIX}', '')))`;

/**
 * Returns the unvalidated form values stored under `draftKey`, or null. Ignores an edit draft whose
 * record has changed since it was written, because saving it would revert that change.
 */
export async function findDraft(executor: SqlExecutor, draftKey: string): Promise<unknown> {
  const [formValues] = await queryDocuments<unknown>(
    executor,
    `SELECT json_remove(form_values, '$.recordUpdatedAt') AS document FROM drafts
     WHERE draft_key = ? AND form_values ->> '$.recordUpdatedAt' IS ${RECORD_UPDATED_AT}`,
    [draftKey],
  );
  return formValues ?? null;
}

export async function saveDraft(
  executor: SqlExecutor,
  draftKey: string,
  formValues: unknown,
): Promise<void> {
  await executor.query(
    `INSERT OR REPLACE INTO drafts (draft_key, form_values)
     SELECT draft_key, json_set(form_values, '$.recordUpdatedAt', ${RECORD_UPDATED_AT})
     FROM (SELECT ? AS draft_key, ? AS form_values)`,
    [draftKey, JSON.stringify(formValues)],
  );
}

export async function deleteDraft(executor: SqlExecutor, draftKey: string): Promise<void> {
  await executor.query('DELETE FROM drafts WHERE draft_key = ?', [draftKey]);
}
