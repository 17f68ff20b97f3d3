import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from './sqlDatabase';

export async function openExpoConnection(): Promise<Sql> {
  const db = await openDatabaseAsync('library.db');
  // Every page costs the browser's file system a call, so pages are large. The browser build has no
  // write-ahead log, and keeps its rollback journal.
  await db.execAsync(`PRAGMA page_size = 32768; PRAGMA cache_size = -32000;
    PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`);
  return {
    all: (statement, params = []) => db.getAllAsync(statement, params),
    run: async (statement, params = []) => {
      const { changes, lastInsertRowId } = await db.runAsync(statement, params);
      return { changes, lastRowId: lastInsertRowId };
    },
    script: (statements) => db.execAsync(statements),
  };
}
