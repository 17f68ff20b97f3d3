import { SUPERSEDED_LIFE_MS } from '@core/backupApi/ledger';
import { MANIFEST_VERSION } from '@core/backupApi/manifest';
import type { BackupRemote } from '@core/backupApi/backupRemote';
import { isRefusal, refuseRequest } from '@core/backupApi/problems';
import type { DeletedFile, FileVersion } from '@core/sync/backupViews';
import { stateOf } from '@core/sync/entryState';

import type { Sql } from '../database/sqlDatabase';
import type { BackupContext } from './backupContext';
import { backupError } from './backupErrors';
import { changeEntry } from './downloads';
import { readEntry } from './entryVersions';
import { uploadAside } from './uploads';

/** Empty for a file that was never backed up. */
export async function listFileVersions(remote: BackupRemote, id: string): Promise<FileVersion[]> {
  const history = await remote.listHistory(id).catch((error: unknown) => {
    if (isRefusal(error, 'notFound')) return [];
    throw error;
  });
  const head = history.find(({ aside }) => !aside);
  return history.map((item) => ({
    ...item,
    current: item === head,
    restorable: item !== head && !item.deleted && !item.expired && item.version <= MANIFEST_VERSION,
  }));
}

/** Newest first. Their age is judged by the server's latest write, not by the phone's clock. */
export function listRecentlyDeleted(sql: Sql): Promise<DeletedFile[]> {
  return sql.all(
    `SELECT id, record ->> '$.remote.name' AS name, remote_format AS format, remote_updated_at AS deletedAt
     FROM backup_entries
     WHERE remote_deleted AND remote_format NOT IN ('folder', 'icon') AND id NOT IN (SELECT id FROM files)
       AND remote_updated_at >= (SELECT max(remote_updated_at) FROM backup_entries) - ?
     ORDER BY deletedAt DESC, id`,
    [SUPERSEDED_LIFE_MS],
  );
}

/**
 * Makes an older version the file's content, as an edit like any other. Without `rev` it takes the
 * last version before a deletion. What it replaces is in the history first.
 */
export async function restoreFileVersion(
  context: BackupContext,
  id: string,
  rev?: string,
): Promise<void> {
  const { remote } = context;
  const wanted =
    rev ?? (await listFileVersions(remote, id)).find((v) => !v.aside && !v.deleted)?.rev;
  if (wanted === undefined) throw refuseRequest('notFound');
  const revision = await remote.getRevision(id, wanted);
  const restored = stateOf(revision);
  if (!restored || revision.expired) throw refuseRequest('expired');
  if (revision.version > MANIFEST_VERSION) throw backupError('newerFormat');

  const entry = await uploadAside(context, await readEntry(context, id));
  const { local, record } = entry;
  if (record.doubted) throw backupError('notBackedUp');
  const { name, parentId } = local ?? restored;
  await changeEntry(context, entry, { target: { ...restored, name, parentId }, base: record.base });
}
