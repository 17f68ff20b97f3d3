import type { Revision } from '@core/backupApi/manifest';
import { refuseRequest } from '@core/backupApi/problems';

import { raiseAnchor, readAccountRow } from './accountRow';
import type { BackupContext } from './backupContext';
import { listEntryIds, readRecord, withBase, writeRecord } from './entryRecords';
import type { EntryRecord } from './entryRecords';

/** Reads to the end, so that afterwards an entry without a remote is one that the server lacks. */
export async function readFeed({ library: { db }, remote, pace }: BackupContext): Promise<void> {
  for (let more = true; more;) {
    const account = await readAccountRow(db);
    const page = await remote.listChanges({
      after: account?.cursor ?? 0,
      anchor: account?.anchor ?? null,
    });
    const last = page.changes.at(-1);
    if (!last) return;
    await db.transaction(async (tx) => {
      for (const change of page.changes) {
        await pace();
        const record = await readRecord(tx, change.id);
        if (!isNewer(change, record.remote)) continue;
        await writeRecord(tx, { ...record, remote: change, aside: null });
      }
      await tx.run('UPDATE backup_account SET cursor = ?', [page.cursor]);
      await raiseAnchor(tx, last.anchor);
    });
    more = page.more;
  }
}

export function isNewer(revision: Revision, known: Revision | null): boolean {
  return known === null || revision.seq > known.seq;
}

/** The server went back to an older copy: nothing that it once said can be relied on. */
export async function forgetServerState({ library, pace, notify }: BackupContext): Promise<void> {
  await library.db.transaction(async (tx) => {
    for (const id of await listEntryIds(tx)) {
      await pace();
      const record = await readRecord(tx, id);
      await writeRecord(tx, {
        ...record,
        remote: null,
        aside: null,
        conflict: null,
        doubted: true,
      });
    }
    await tx.run('UPDATE backup_account SET cursor = 0, anchor = NULL');
  });
  notify({ kind: 'serverRestored' });
}

/** Moves a doubted base back to the newest revision that this phone and the server both had. */
export async function confirmBase(
  context: BackupContext,
  record: EntryRecord,
): Promise<EntryRecord> {
  const confirmed = withBase(record, await findSharedRevision(context, record));
  await context.library.db.transaction((tx) => writeRecord(tx, confirmed));
  return confirmed;
}

async function findSharedRevision(
  context: BackupContext,
  { id, remote: head, lineage }: EntryRecord,
): Promise<Revision | null> {
  if (!head || lineage.length === 0) return null;
  if (lineage.includes(head.rev)) return head;
  const history = await context.remote.listHistory(id);
  const headIndex = history.findIndex(({ anchor }) => anchor === head.anchor);
  if (headIndex < 0) throw refuseRequest('unknownAnchor');
  const shared = history.slice(headIndex).find(({ rev }) => lineage.includes(rev));
  return shared && !shared.expired ? context.remote.getRevision(id, shared.rev) : null;
}
