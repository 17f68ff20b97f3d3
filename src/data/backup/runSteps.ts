import type { BackupContext } from './backupContext';
import { backupError } from './backupErrors';
import { changeEntry, removeEntry } from './downloads';
import { withBase, writeRecord } from './entryRecords';
import type { EntryRecord } from './entryRecords';
import type { Entry } from './entryVersions';
import { announceChange } from './localRows';
import { uploadAside, uploadEntry, uploadTombstone } from './uploads';

/** Carries out the entry's plan. True if that may have made room for another step. */
export async function takeStep(context: BackupContext, entry: Entry): Promise<boolean> {
  const { plan, record } = entry;
  switch (plan.action) {
    case 'adopt':
      await context.library.db.transaction((tx) =>
        writeRecord(tx, withBase(record, record.remote)),
      );
      announceChange(context.library);
      return false;
    case 'upload':
      context.onTransfer(0);
      await uploadEntry(context, entry);
      announceChange(context.library);
      return true;
    case 'download':
      context.onTransfer(0);
      await changeEntry(context, entry, { ...plan, base: record.remote });
      return true;
    case 'deleteRemote':
      return uploadTombstone(context, entry);
    case 'deleteLocal':
      return removeEntry(context, entry);
    case 'conflict':
      await uploadAside(context, await markConflict(context, entry));
      return false;
    case 'tooNew':
      throw backupError('newerFormat');
  }
}

export async function unmarkConflict(
  { library }: BackupContext,
  record: EntryRecord,
): Promise<void> {
  await library.db.transaction((tx) => writeRecord(tx, { ...record, conflict: null }));
  announceChange(library);
}

async function markConflict(context: BackupContext, entry: Entry): Promise<Entry> {
  const { local, record } = entry;
  const name = (local ?? record.remote)?.name ?? '';
  const deletedOn = !local ? 'local' : record.remote?.deleted ? 'remote' : null;
  if (record.conflict?.name === name && record.conflict.deletedOn === deletedOn) return entry;

  const marked = { ...record, conflict: { name, deletedOn } } as const;
  await context.library.db.transaction((tx) => writeRecord(tx, marked));
  announceChange(context.library);
  if (!record.conflict) context.notify({ kind: 'conflict', id: record.id, name });
  return { ...entry, record: marked };
}
