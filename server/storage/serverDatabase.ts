import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect } from 'kysely';

import type { EntryFormat } from '../../src/core/backupApi/manifest';
import { SERVER_MIGRATIONS } from './serverMigrations';

/** Flags are integers, which SQLite and PostgreSQL read alike. */
type Flag = number;

export interface RevisionRow {
  account_id: string;
  seq: number;
  entry_id: string;
  rev: string;
  anchor: string;
  version: number;
  name: string;
  parent_id: string | null;
  format: EntryFormat;
  deleted: Flag;
  aside: Flag;
  head: Flag;
  expired: Flag;
  /** What the row adds to the account's use. */
  size: number;
  updated_at: number;
  superseded_at: number | null;
  /** JSON. */
  parts: string;
}

interface Tables {
  /** An account without an address is being erased. */
  accounts: { id: string; email: string | null; used_bytes: number };
  sessions: { token_hash: string; account_id: string; used_at: number };
  sign_ins: {
    link_hash: string;
    code_hash: string;
    email: string;
    challenge: string;
    tries_left: number;
    created_at: number;
  };
  revisions: RevisionRow;
  blobs: { account_id: string; hash: string; size: number; stored_at: number };
}

export type ServerDatabase = Kysely<Tables>;

export async function openServerDatabase(path: string): Promise<ServerDatabase> {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // A commit is on disk before it is acknowledged, and erased rows leave no trace in the file.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });

  // Kysely runs SQLite migrations outside a transaction, where a crash would leave half a schema.
  const provider = { getMigrations: async () => SERVER_MIGRATIONS };
  database.exec('BEGIN IMMEDIATE');
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  database.exec('COMMIT');
  return db;
}
