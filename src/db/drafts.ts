import type { SqlExecutor } from './database';
import { queryDocuments } from './jsonRows';

/** Returns the unvalidated form values stored under `draftKey`, or null. */
export async function findDraft(executor: SqlExecutor, draftKey: string): Promise<unknown> {
  const [formValues] = await queryDocuments<unknown>(
    executor,
    'SELECT form_values AS document FROM drafts WHERE draft_key = ?',
    [draftKey],
  );
  return formValues ?? null;
}

export async function saveDraft(
  executor: SqlExecutor,
  draftKey: string,
  formValues: unknown,
): Promise<void> {
  await executor.query('INSERT OR REPLACE INTO drafts (draft_key, form_values) VALUES (?, ?)', [
    draftKey,
    JSON.stringify(formValues),
  ]);
}

export async function deleteDraft(executor: SqlExecutor, draftKey: string): Promise<void> {
  await executor.query('DELETE FROM drafts WHERE draft_key = ?', [draftKey]);
}
