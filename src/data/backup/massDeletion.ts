import type { MassDeletion } from '@core/sync/planRun';

import type { BackupContext } from './backupContext';
import { withBase, writeRecord } from './entryRecords';
import type { EntryRecord } from './entryRecords';
import { readEntry } from './entryVersions';
import { announceChange } from './localRows';

/** Lets the deletions go ahead, or has the next run bring the entries back where they are missing. */
export async function answerMassDeletion(
  context: BackupContext,
  { action, ids }: MassDeletion,
  approved: boolean,
): Promise<void> {
  const { library, pace } = context;
  const answered: EntryRecord[] = [];
  for (const id of ids) {
    await pace();
    const { record, plan } = await readEntry(context, id);
    if (plan.action !== action) continue;
    // Held against a tombstone, the phone's copy is new. Without a base, the server's is.
    const base = action === 'deleteLocal' ? record.remote : null;
    answered.push(approved ? { ...record, deletionApproved: true } : withBase(record, base));
  }
  await library.db.transaction(async (tx) => {
    for (const record of answered) {
      await pace();
      await writeRecord(tx, record);
    }
  });
  announceChange(library);
}
