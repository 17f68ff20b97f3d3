import type { EntryFormat } from '@core/backupApi/manifest';
import type { EntryState } from '@core/sync/entryState';
import type { FolderTree, LibraryShape } from '@core/sync/planRun';

import type { Sql } from '../database/sqlDatabase';
import { deleteFileRow, insertFileRow, swapContent } from '../library/fileRows';
import type { StagedContent } from '../library/fileRows';
import type { Library } from '../library/libraryHandle';

/** A folder, a file or an icon of the library. */
export interface LocalRow extends Omit<EntryState, 'parts'> {
  editCount: number;
  /** Of a file. */
  contentCount: number | null;
  updatedAt: number | null;
  /** Of an icon. */
  blob: string | null;
}

/** A file's content as parts, true for as long as its content count stands. */
export interface ContentSnapshot extends Pick<EntryState, 'parts'> {
  contentCount: number | null;
}

const ICON_PART = 'icon.png';

export async function readLocalRow(sql: Sql, id: string): Promise<LocalRow | null> {
  const [row] = await sql.all<LocalRow>(
    `SELECT name, folder_id AS parentId, format, edit_count AS editCount,
       content_count AS contentCount, updated_at AS updatedAt, NULL AS blob FROM files WHERE id = ?
     UNION ALL SELECT name, parent_id, 'folder', edit_count, NULL, NULL, NULL FROM folders WHERE id = ?
     UNION ALL SELECT name, NULL, 'icon', edit_count, NULL, NULL, blob FROM icons WHERE id = ?`,
    [id, id, id],
  );
  return row ?? null;
}

/** Undefined for a file that was edited after the snapshot. */
export function knownStateOf(
  row: LocalRow,
  snapshot: ContentSnapshot | null,
): EntryState | undefined {
  const { name, parentId, format, blob, contentCount } = row;
  if (contentCount === null)
    return { name, parentId, format, parts: blob ? { [ICON_PART]: blob } : {} };
  if (snapshot?.contentCount !== contentCount) return undefined;
  return { name, parentId, format, parts: snapshot.parts };
}

/** Makes or changes the row. A file keeps its content unless `content` is given. */
export async function writeLocalRow(
  tx: Sql,
  id: string,
  { name, parentId, format, parts }: EntryState,
  updatedAt: number,
  content?: StagedContent,
): Promise<void> {
  const bump = 'edit_count = edit_count + 1';
  if (format === 'folder') {
    await tx.run(
      `INSERT INTO folders (id, name, parent_id, created_at) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, parent_id = excluded.parent_id, ${bump}`,
      [id, name, parentId, updatedAt],
    );
  } else if (format === 'icon') {
    await tx.run(
      `INSERT INTO icons (id, name, blob) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, blob = excluded.blob, ${bump}`,
      [id, name, Object.values(parts)[0] ?? null],
    );
  } else {
    const { changes } = await tx.run(
      `UPDATE files SET name = ?, folder_id = ?, updated_at = ?, ${bump} WHERE id = ?`,
      [name, parentId, updatedAt, id],
    );
    if (!content) return;
    if (changes > 0) return swapContent(tx, id, content);
    await insertFileRow(tx, { ...content, id, name, folderId: parentId, updatedAt });
    // A restored library would otherwise draw all its files at once.
    await tx.run('UPDATE files SET visible = 0 WHERE id = ?', [id]);
  }
}

/** False for a folder that still holds something. */
export async function deleteLocalRow(tx: Sql, id: string): Promise<boolean> {
  const children = await tx.all(
    'SELECT 1 FROM files WHERE folder_id = ? UNION SELECT 1 FROM folders WHERE parent_id = ?',
    [id, id],
  );
  if (children.length > 0) return false;
  await deleteFileRow(tx, id);
  await tx.run('DELETE FROM folders WHERE id = ?', [id]);
  await tx.run('DELETE FROM icons WHERE id = ?', [id]);
  return true;
}

export function readLocalTree(sql: Sql): Promise<FolderTree> {
  return readTree(sql, 'SELECT id, parent_id FROM folders');
}

/** Deleted folders are in it too, where they last stood. */
export function readRemoteTree(sql: Sql): Promise<FolderTree> {
  return readTree(
    sql,
    `SELECT id, remote_parent_id AS parent_id FROM backup_entries WHERE remote_format = 'folder'`,
  );
}

export async function readLibraryShape(sql: Sql): Promise<LibraryShape> {
  const [counts] = await sql.all<Pick<LibraryShape, 'localFileCount' | 'remoteFileCount'>>(
    `SELECT (SELECT count(*) FROM files) AS localFileCount, count(*) AS remoteFileCount
     FROM backup_entries WHERE NOT remote_deleted AND remote_format NOT IN ('folder', 'icon')`,
  );
  return {
    localTree: await readLocalTree(sql),
    remoteTree: await readRemoteTree(sql),
    localFileCount: counts?.localFileCount ?? 0,
    remoteFileCount: counts?.remoteFileCount ?? 0,
  };
}

export function announceChange({ events }: Library, format?: EntryFormat): void {
  events.emit({ type: format === 'icon' ? 'icons' : 'tree' });
}

async function readTree(sql: Sql, query: string): Promise<FolderTree> {
  const rows = await sql.all<{ id: string; parent_id: string | null }>(query);
  return new Map(rows.map((row) => [row.id, row.parent_id]));
}
