import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

import { migrateDatabase } from './migrations';

/** The database or an open transaction on it. */
export interface SqlExecutor {
  query<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits everything that `work` runs on `transaction`, or nothing. A query on the database
   * itself waits for the transaction, so `work` must not await one.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;');
    await migrateDatabase(connection, (work) => runAtomically(connection, work));
  } catch (error) {
    await connection.close();
    throw error;
  }

  // One connection behind a queue: a query never runs inside another caller's transaction.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const transaction: SqlExecutor = {
    query: (sql, parameters = []) => connection.query(sql, parameters),
  };
  return {
    query: (sql, parameters) => enqueueTask(() => transaction.query(sql, parameters)),
    runTransaction: (work) => enqueueTask(() => runAtomically(connection, () => work(transaction))),
  };
}

/** Returns a database whose calls wait for `opening`, and reject if it does. */
export function deferDatabase(opening: Promise<Database>): Database {
  return {
    query: async (sql, parameters) => (await opening).query(sql, parameters),
    runTransaction: async (work) => (await opening).runTransaction(work),
  };
}

async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
