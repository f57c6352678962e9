import BetterSqlite from 'better-sqlite3';

import { openDatabase } from '@/db/database';
import type { SqlConnection } from '@/services/sqlConnection';

interface TestSqlConnection extends SqlConnection {
  /** Makes each statement for which `shouldFail` returns true throw. Null ends the failures. */
  failStatements(shouldFail: ((sql: string) => boolean) | null): void;
}

/** Real SQLite in memory. `close` keeps the data, so that a restarted app can open it again. */
export function createTestSqlConnection(serializedDatabase?: Buffer): TestSqlConnection {
  const sqlite = new BetterSqlite(serializedDatabase ?? ':memory:');
  let shouldFail: ((sql: string) => boolean) | null = null;

  function runStatement<Result>(sql: string, run: () => Result): Result {
    if (shouldFail?.(sql)) throw new Error('database or disk is full');
    try {
      return run();
    } catch (error) {
      // The native module's error class belongs to the first test file that loaded it.
      throw new Error(error.message);
    }
  }

  return {
    executeScript: async (sql) => void runStatement(sql, () => sqlite.exec(sql)),
    query: async (sql, parameters) =>
      runStatement(sql, () => {
        const statement = sqlite.prepare(sql);
        if (statement.reader) return statement.all(parameters).map((row) => ({ ...row }));
        statement.run(parameters);
        return [];
      }),
    close: async () => undefined,
    failStatements: (predicate) => void (shouldFail = predicate),
  };
}

export function openTestDatabase() {
  return openDatabase(createTestSqlConnection());
}

export function isWriteStatement(sql: string) {
  return /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
}
