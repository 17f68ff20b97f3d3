import { seqOfAnchor } from '@core/backupApi/manifest';

import type { Sql } from '../database/sqlDatabase';

export interface BackupOwner {
  server: string;
  accountId: string;
  email: string;
}

export interface AccountRow extends BackupOwner {
  cursor: number;
  anchor: string | null;
  lastBackupAt: number | null;
}

export async function readAccountRow(sql: Sql): Promise<AccountRow | null> {
  const [row] = await sql.all<AccountRow>(
    `SELECT server, account_id AS accountId, email, cursor, anchor, last_backup_at AS lastBackupAt
     FROM backup_account`,
  );
  return row ?? null;
}

export function isSameOwner(a: BackupOwner, b: BackupOwner): boolean {
  return a.server === b.server && a.accountId === b.accountId;
}

export async function raiseAnchor(tx: Sql, anchor: string): Promise<void> {
  await tx.run(
    'UPDATE backup_account SET anchor = ? WHERE anchor IS NULL OR CAST(anchor AS INTEGER) < ?',
    [anchor, seqOfAnchor(anchor)],
  );
}

/** Keeps the library, and drops all that was known or queued for the previous account. */
export async function replaceOwner(tx: Sql, owner: BackupOwner | null): Promise<void> {
  await tx.script(`
    DELETE FROM backup_account;
    DELETE FROM blob_pins WHERE owner IN (SELECT 'backup:' || id FROM backup_entries);
    DELETE FROM backup_entries;
    UPDATE files SET sync_state = 'local', cloud_path = NULL;
  `);
  if (!owner) return;
  await tx.run(
    'INSERT INTO backup_account (only_row, server, account_id, email) VALUES (1, ?, ?, ?)',
    [owner.server, owner.accountId, owner.email],
  );
}
