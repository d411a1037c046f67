import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection, SqlValue } from './connection';

/** Uses the async API only: the sync one corrupts long results in the browser. */
export async function openSqlite(): Promise<Connection> {
  const sqlite = await openDatabaseAsync('records.db');
  return {
    script: (sql) => sqlite.execAsync(sql),
    async rows(sql, params) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        // Finalizing a failed statement repeats its error with less detail.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
