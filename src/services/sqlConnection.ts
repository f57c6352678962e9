export type SqlValue = string | number | null;

/** One open SQLite connection, with no queueing or transaction logic of its own. */
export interface SqlConnection {
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, which are empty for a plain write. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
