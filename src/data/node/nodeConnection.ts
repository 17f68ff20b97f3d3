import Database from 'better-sqlite3';

import type { Sql } from '../database/sqlDatabase';

/** The same SQLite behind the app's interface, for the command line and the tests. */
export function openNodeConnection(path: string): Sql & { close(): void } {
  const db = new Database(path);
  const statements = new Map<string, Database.Statement>();
  const prepare = (text: string): Database.Statement => {
    if (!statements.has(text)) statements.set(text, db.prepare(text));
    return statements.get(text) as Database.Statement;
  };
  return {
    all: async <Row>(statement: string, params = []) => prepare(statement).all(params) as Row[],
    run: async (statement, params = []) => {
      const { changes, lastInsertRowid } = prepare(statement).run(params);
      return { changes, lastRowId: Number(lastInsertRowid) };
    },
    script: async (script) => void db.exec(script),
    close: () => db.close(),
  };
}
