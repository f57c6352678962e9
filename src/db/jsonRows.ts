import type { SqlValue } from '@/services/sqlConnection';

import type { SqlExecutor } from './database';

/**
 * Runs a query whose single column is named `document` and holds JSON. A record and its child
 * rows then cross the native bridge in one call.
 */
export async function queryDocuments<Document>(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Document[]> {
  const rows = await executor.query<{ document: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.document) as Document);
}

/** Returns SQL that turns the 0 or 1 of `expression` into a JSON boolean. */
export function toJsonBoolean(expression: string): string {
  return `json(iif(${expression}, 'true', 'false'))`;
}
