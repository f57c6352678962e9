import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../sqlConnection';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('crumbnote.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
