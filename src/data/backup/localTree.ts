import { refuseRequest } from '@core/backupApi/problems';
import type { BackupNotice } from '@core/sync/backupViews';
import { pathTo } from '@core/sync/planRun';

import type { Sql } from '../database/sqlDatabase';
import { readRecord, withBase, writeRecord } from './entryRecords';
import { readLocalRow, readLocalTree, readRemoteTree, writeLocalRow } from './localRows';

/** Brings back a folder that this phone lacks, with its ancestors, as the server last had them. */
export async function reviveFolder(tx: Sql, id: string | null): Promise<void> {
  if (id === null || (await readLocalRow(tx, id))) return;
  const path = pathTo(await readRemoteTree(tx), id);
  const localTree = await readLocalTree(tx);
  const present = path.map((folderId) => localTree.has(folderId)).lastIndexOf(true);
  let parentId = path[present] ?? null;
  for (const folderId of path.slice(present + 1)) {
    const record = await readRecord(tx, folderId);
    if (!record.remote) throw refuseRequest('deadParent');
    await writeLocalRow(tx, folderId, { ...record.remote, parentId }, record.remote.updatedAt);
    await writeRecord(tx, withBase(record, record.remote));
    parentId = folderId;
  }
}

/**
 * Readies `parentId` to take the folder `id`. If local moves have put it inside that folder, they
 * came later than the server's, and are undone.
 */
export async function untangleFolder(
  tx: Sql,
  id: string,
  parentId: string | null,
): Promise<BackupNotice[]> {
  const isInside = async (folderId: string | null): Promise<boolean> =>
    pathTo(await readLocalTree(tx), folderId).includes(id);
  if (!(await isInside(parentId))) return [];

  const path = pathTo(await readRemoteTree(tx), parentId);
  if (path.includes(id)) throw refuseRequest('cycle');
  const notices: BackupNotice[] = [];
  for (const [index, folderId] of path.entries()) {
    await reviveFolder(tx, folderId);
    const row = await readLocalRow(tx, folderId);
    if (!row || !(await isInside(folderId))) continue;
    await writeLocalRow(tx, folderId, { ...row, parentId: path[index - 1] ?? null, parts: {} }, 0);
    const { base } = await readRecord(tx, folderId);
    if (base?.parentId !== row.parentId)
      notices.push({ kind: 'overruled', what: 'place', name: row.name, localName: row.name });
  }
  return notices;
}
