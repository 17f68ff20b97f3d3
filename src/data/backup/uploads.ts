import type { EntryWrite } from '@core/backupApi/backupRemote';
import { MANIFEST_VERSION } from '@core/backupApi/manifest';
import type { Manifest, Revision } from '@core/backupApi/manifest';
import { isRefusal, refuseRequest } from '@core/backupApi/problems';
import type { BlobHash } from '@core/model/feature';
import { sameState, stateOf } from '@core/sync/entryState';
import type { EntryState } from '@core/sync/entryState';

import { raiseAnchor, readAccountRow } from './accountRow';
import type { BackupContext } from './backupContext';
import { isNewer } from './changeFeed';
import { readRecord, withBase, writeRecord } from './entryRecords';
import type { EntryRecord } from './entryRecords';
import { readEntry } from './entryVersions';
import type { Entry } from './entryVersions';

// After these the write is known not to have happened. After any other failure it may have.
const FINAL_REFUSALS = [
  'stale',
  'missingParts',
  'deadParent',
  'cycle',
  'folderNotEmpty',
  'kindChanged',
  'invalid',
  'tooLarge',
  'quota',
] as const;

/** Makes the local state the head, and first brings back any ancestor that the server lacks. */
export async function uploadEntry(context: BackupContext, { local, record }: Entry): Promise<void> {
  if (!local) return;
  const { db } = context.library;
  if (local.parentId !== null && !stateOf((await readRecord(db, local.parentId)).remote)) {
    const parent = await readEntry(context, local.parentId);
    if (parent.record.pending) throw refuseRequest('deadParent');
    await uploadEntry(context, parent);
  }
  await writeHead(context, record, manifestOf(context, local));
}

/** False while the server has something alive in the folder. */
export async function uploadTombstone(context: BackupContext, { record }: Entry): Promise<boolean> {
  const theirs = stateOf(record.remote);
  const children = await context.library.db.all(
    'SELECT 1 FROM backup_entries WHERE remote_parent_id = ? AND NOT remote_deleted LIMIT 1',
    [record.id],
  );
  if (!theirs || children.length > 0) return false;
  await writeHead(context, record, { ...manifestOf(context, theirs), deleted: true, parts: {} });
  return true;
}

/** Puts the local state into the file's history, unless the server has it already. */
export async function uploadAside(context: BackupContext, entry: Entry): Promise<Entry> {
  const { local, record } = entry;
  if (!local || sameState(local, record.aside) || sameState(local, stateOf(record.remote)))
    return entry;
  const write = { id: record.id, manifest: manifestOf(context, local), over: 'aside' } as const;
  const { anchor } = await commitWithParts(context, write);
  const saved = { ...record, aside: local };
  await context.library.db.transaction(async (tx) => {
    await writeRecord(tx, saved);
    await raiseAnchor(tx, anchor);
  });
  return { ...entry, record: saved };
}

/** The base becomes what was sent, whatever has been edited since. */
export async function sendPending(context: BackupContext, record: EntryRecord): Promise<void> {
  const { id, pending } = record;
  if (!pending) return;
  const { db } = context.library;
  const dropPending = () => db.transaction((tx) => writeRecord(tx, { ...record, pending: null }));
  const answer = await commitWithParts(context, { id, ...pending }, dropPending);
  // A replay after 90 days is answered without the parts.
  const sent = { ...answer, parts: pending.manifest.parts };
  const remote = isNewer(sent, record.remote) ? sent : record.remote;
  await db.transaction(async (tx) => {
    await writeRecord(tx, { ...withBase(record, sent), remote, pending: null });
    await raiseAnchor(tx, sent.anchor);
  });
}

async function writeHead(
  context: BackupContext,
  record: EntryRecord,
  manifest: Manifest,
): Promise<void> {
  const frozen = {
    ...record,
    pending: { manifest, over: record.remote && { rev: record.remote.rev } },
  };
  await context.library.db.transaction((tx) => writeRecord(tx, frozen));
  await sendPending(context, frozen);
}

/** The first refusal names the parts that the server lacks, so no finished part is sent twice. */
async function commitWithParts(
  context: BackupContext,
  write: Omit<EntryWrite, 'anchor'>,
  onNotWritten?: () => Promise<void>,
): Promise<Revision> {
  const anchor = (await readAccountRow(context.library.db))?.anchor ?? null;
  let partsMissing = false;
  try {
    return await context.remote.commit({ ...write, anchor }).catch(async (error: unknown) => {
      if (!isRefusal(error, 'missingParts')) throw error;
      partsMissing = true;
      const own = new Set(Object.values(write.manifest.parts));
      await sendParts(context, error.problem.missing?.filter((hash) => own.has(hash)) ?? []);
      partsMissing = false;
      return context.remote.commit({ ...write, anchor });
    });
  } catch (error) {
    if (partsMissing || isRefusal(error, ...FINAL_REFUSALS)) await onNotWritten?.();
    throw error;
  }
}

async function sendParts(context: BackupContext, hashes: BlobHash[]): Promise<void> {
  for (const [index, hash] of hashes.entries()) {
    await context.pace();
    await context.remote.putBlob(hash, await context.library.blobs.open(hash), {
      onProgress: (fraction) => context.onTransfer((index + fraction) / hashes.length),
    });
  }
}

function manifestOf({ library }: BackupContext, state: EntryState): Manifest {
  return { ...state, version: MANIFEST_VERSION, rev: library.newId(), deleted: false };
}
