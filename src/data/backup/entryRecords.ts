import type { EntryWrite } from '@core/backupApi/backupRemote';
import type { Revision } from '@core/backupApi/manifest';
import type { SyncState } from '@core/model/library';
import type { ConflictListing } from '@core/sync/backupViews';
import { isFileFormat, sameState, stateOf } from '@core/sync/entryState';
import type { EntryState } from '@core/sync/entryState';

import type { Sql } from '../database/sqlDatabase';
import { knownStateOf, readLocalRow } from './localRows';
import type { ContentSnapshot } from './localRows';

/** All that backup knows of one folder, file or icon. */
export interface EntryRecord {
  id: string;
  base: Revision | null;
  remote: Revision | null;
  /** The revs of the latest bases, newest first. */
  lineage: string[];
  /** The server was restored, and may have lost the base. */
  doubted: boolean;
  /** A write whose answer has not been stored. It is only ever sent again unchanged. */
  pending: Pick<EntryWrite, 'manifest' | 'over'> | null;
  snapshot: ContentSnapshot | null;
  conflict: Omit<ConflictListing, 'id'> | null;
  /** The local state that was last stored as an aside. A later head lets that expire, so it ends this. */
  aside: EntryState | null;
  deletionApproved: boolean;
}

const LINEAGE_LENGTH = 32;
const NO_ROW_COUNT = -1;

export async function readRecord(sql: Sql, id: string): Promise<EntryRecord> {
  const [row] = await sql.all<{ record: string }>(
    'SELECT record FROM backup_entries WHERE id = ?',
    [id],
  );
  if (row) return JSON.parse(row.record);
  return {
    id,
    base: null,
    remote: null,
    lineage: [],
    doubted: false,
    pending: null,
    snapshot: null,
    conflict: null,
    aside: null,
    deletionApproved: false,
  };
}

/** A new base ends whatever was asked or agreed about the old one. */
export function withBase(record: EntryRecord, base: Revision | null): EntryRecord {
  const lineage = base ? [...new Set([base.rev, ...record.lineage])].slice(0, LINEAGE_LENGTH) : [];
  return {
    ...record,
    base,
    lineage,
    doubted: false,
    conflict: null,
    aside: null,
    deletionApproved: false,
  };
}

/** Stores the record with all that follows from it: the file's state and the blobs to spare. */
export async function writeRecord(tx: Sql, record: EntryRecord): Promise<void> {
  const { id, base, remote, pending, conflict } = record;
  const row = await readLocalRow(tx, id);
  const snapshot = row && record.snapshot;
  const local = row && knownStateOf(row, snapshot);
  const unchanged = local !== undefined && sameState(local, stateOf(base));
  const settled =
    unchanged && base?.rev === remote?.rev && !pending && !conflict && !record.doubted;

  await tx.run('INSERT OR REPLACE INTO backup_entries VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    id,
    settled ? (row?.editCount ?? NO_ROW_COUNT) : null,
    Number(pending !== null),
    Number(conflict !== null),
    remote?.format ?? null,
    remote?.parentId ?? null,
    remote && Number(remote.deleted),
    remote?.updatedAt ?? null,
    JSON.stringify({ ...record, snapshot }),
  ]);
  await pinParts(tx, id, [base, remote, pending?.manifest, snapshot]);
  if (row && isFileFormat(row.format)) {
    const backedUp: SyncState = unchanged && remote ? 'synced' : 'dirty';
    await tx.run('UPDATE files SET sync_state = ?, cloud_path = ? WHERE id = ?', [
      conflict ? 'conflict' : base ? backedUp : 'local',
      base || remote ? id : null,
      id,
    ]);
  }
}

/** The entries that may need a step. For all others, a run reads nothing. */
export async function listUnsettledIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `WITH library (id, edit_count) AS (
       SELECT id, edit_count FROM folders UNION ALL SELECT id, edit_count FROM files
       UNION ALL SELECT id, edit_count FROM icons
     )
     SELECT id FROM library LEFT JOIN backup_entries USING (id) WHERE settled_count IS NOT edit_count
     UNION
     SELECT id FROM backup_entries
     WHERE settled_count IS NOT ? AND id NOT IN (SELECT id FROM library)
     ORDER BY id`,
    [NO_ROW_COUNT],
  );
  return rows.map(({ id }) => id);
}

export async function listEntryIds(sql: Sql, condition = 'TRUE'): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM backup_entries WHERE ${condition} ORDER BY id`,
  );
  return rows.map(({ id }) => id);
}

async function pinParts(
  tx: Sql,
  id: string,
  holders: (Pick<EntryState, 'parts'> | null | undefined)[],
): Promise<void> {
  const owner = `backup:${id}`;
  const hashes = new Set(holders.flatMap((holder) => Object.values(holder?.parts ?? {})));
  await tx.run('DELETE FROM blob_pins WHERE owner = ?', [owner]);
  if (hashes.size === 0) return;
  await tx.run('INSERT INTO blob_pins (owner, hash) SELECT ?, value FROM json_each(?)', [
    owner,
    JSON.stringify([...hashes]),
  ]);
}
