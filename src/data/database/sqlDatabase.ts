import pLimit from 'p-limit';

export type SqlValue = string | number | null | Uint8Array;

/** Runs statements with `?` parameters. */
export interface Sql {
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  run(statement: string, params?: SqlValue[]): Promise<{ changes: number; lastRowId: number }>;
  /** Runs several statements that take no parameters. */
  script(statements: string): Promise<void>;
}

export interface SqlDatabase extends Sql {
  /** All or nothing. Inside `work`, use only `tx`: a call on the database would wait for ever. */
  transaction<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
}

/**
 * Gives one connection to one caller at a time. expo-sqlite's own transactions absorb unrelated
 * queries on phones and cannot overlap in the browser.
 */
export function queueConnection(connection: Sql): SqlDatabase {
  const inTurn = pLimit(1);
  return {
    all: (statement, params) => inTurn(() => connection.all(statement, params)),
    run: (statement, params) => inTurn(() => connection.run(statement, params)),
    script: (statements) => inTurn(() => connection.script(statements)),
    transaction: (work) =>
      inTurn(async () => {
        await connection.script('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.script('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back by itself, and then refuses to do it again.
          await Promise.allSettled([connection.script('ROLLBACK')]);
          throw error;
        }
      }),
  };
}
