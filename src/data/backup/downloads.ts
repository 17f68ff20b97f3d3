import type { Revision } from '@core/backupApi/manifest';
import { AppError } from '@core/model/appError';
import { isFileFormat, sameContent } from '@core/sync/entryState';
import type { EntryState } from '@core/sync/entryState';
import type { Overruled } from '@core/sync/planEntry';

import type { Sql } from '../database/sqlDatabase';
import { changedMeanwhile, discardDocument } from '../library/documentRows';
import type { StagedContent } from '../library/fileRows';
import { stageParts } from '../transfer/fileParts';
import type { BackupContext } from './backupContext';
import { backupError } from './backupErrors';
import { withBase, writeRecord } from './entryRecords';
import type { Entry } from './entryVersions';
import { announceChange, deleteLocalRow, readLocalRow, writeLocalRow } from './localRows';
import { reviveFolder, untangleFolder } from './localTree';

export interface LocalChange {
  target: EntryState;
  overruled?: Overruled[];
  /** The entry's base afterwards. Whatever differs from it is uploaded. */
  base: Revision | null;
  /** Content to take in place of the target's parts. */
  merged?: StagedContent;
  alsoDo?(tx: Sql): Promise<void>;
}

/** Fetches and reads all that the change needs, then applies it whole, unless the user edited meanwhile. */
export async function changeEntry(
  context: BackupContext,
  entry: Entry,
  change: LocalChange,
): Promise<void> {
  const { library } = context;
  const { target, merged, overruled = [] } = change;
  const { id } = entry.record;
  const apply = async (content?: StagedContent): Promise<void> => {
    const notices = await library.db.transaction(async (tx) => {
      await requireUnedited(tx, entry);
      await reviveFolder(tx, target.parentId);
      const reverted =
        target.format === 'folder' ? await untangleFolder(tx, id, target.parentId) : [];
      await writeLocalRow(tx, id, target, library.now(), content);
      const contentCount = (await readLocalRow(tx, id))?.contentCount ?? null;
      const snapshot = merged ? null : { contentCount, parts: target.parts };
      await writeRecord(tx, { ...withBase(entry.record, change.base), snapshot });
      await change.alsoDo?.(tx);
      return reverted;
    });
    announceChange(library, target.format);
    if (content) library.events.emit({ type: 'content', fileId: id });
    const names = { name: target.name, localName: entry.local?.name ?? target.name };
    for (const what of overruled) notices.push({ kind: 'overruled', what, ...names });
    for (const notice of notices) context.notify(notice);
  };

  if (merged || (entry.local && sameContent(entry.local, target))) return apply(merged);
  if (isFileFormat(target.format)) return withStaged(context, target, apply);
  await fetchParts(context, target);
  return apply();
}

/** False while a folder still holds something on this phone. */
export async function removeEntry({ library }: BackupContext, entry: Entry): Promise<boolean> {
  const { record } = entry;
  const removed = await library.db.transaction(async (tx) => {
    await requireUnedited(tx, entry);
    if (!(await deleteLocalRow(tx, record.id))) return false;
    await writeRecord(tx, withBase(record, record.remote));
    return true;
  });
  if (removed) announceChange(library, entry.row?.format);
  return removed;
}

/** Lends a file's content as a document, which goes afterwards unless `work` gave it to a file. */
export async function withStaged<T>(
  context: BackupContext,
  state: EntryState,
  work: (content: StagedContent) => Promise<T>,
): Promise<T> {
  const { library, signal } = context;
  await fetchParts(context, state);
  const format = state.format as StagedContent['format'];
  const content = await stageParts(library, format, state.parts, { signal }).catch(
    (error: unknown) => {
      throw error instanceof AppError ? backupError('unreadableDownload') : error;
    },
  );
  try {
    return await work(content);
  } finally {
    const { documentId } = content;
    const owners = await library.db.all('SELECT 1 FROM files WHERE document_id = ?', [documentId]);
    if (owners.length === 0) await discardDocument(library.db, documentId);
  }
}

async function fetchParts(context: BackupContext, { parts }: EntryState): Promise<void> {
  const { blobs } = context.library;
  const hashes = [...new Set(Object.values(parts))];
  for (const [index, hash] of hashes.entries()) {
    await context.pace();
    if (await blobs.has(hash)) continue;
    const bytes = await context.remote.getBlob(hash, {
      onProgress: (fraction) => context.onTransfer((index + fraction) / hashes.length),
    });
    if ((await blobs.put(bytes)) !== hash) throw backupError('damagedDownload');
  }
}

async function requireUnedited(tx: Sql, { record, row }: Entry): Promise<void> {
  if ((await readLocalRow(tx, record.id))?.editCount !== row?.editCount) throw changedMeanwhile();
}
