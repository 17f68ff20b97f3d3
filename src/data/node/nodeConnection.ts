import Database from 'better-sqlite3';

import type { Sql } from '../database/sqlDatabase';

/** better-sqlite3 keeps the error class of the first Jest file that loads it, unknown to the next. */
async function withPlainErrors<T>(work: () => T): Promise<T> {
  try {
    return work();
  } catch (error) {
    const { message, code } = error as Error & { code?: string };
    throw Object.assign(new Error(message), { code });
  }
}

/** The same SQLite behind the app's interface, for the command line and the tests. */
export function openNodeConnection(path: string): Sql & { close(): void } {
  const db = new Database(path);
  const statements = new Map<string, Database.Statement>();
  const prepare = (text: string): Database.Statement => {
    if (!statements.has(text)) statements.set(text, db.prepare(text));
    return statements.get(text) as Database.Statement;
  };
  return {
    all: <Row>(statement: string, params = []) =>
      withPlainErrors(() => prepare(statement).all(params) as Row[]),
    run: (statement, params = []) =>
      withPlainErrors(() => {
        const { changes, lastInsertRowid } = prepare(statement).run(params);
        return { changes, lastRowId: Number(lastInsertRowid) };
      }),
    script: (script) => withPlainErrors(() => void db.exec(script)),
    close: () => db.close(),
  };
}
