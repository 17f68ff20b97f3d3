import type { EntryState } from '@core/sync/entryState';
import { planEntry } from '@core/sync/planEntry';
import type { EntryPlan } from '@core/sync/planEntry';

import type { Sql } from '../database/sqlDatabase';
import { snapshotFile } from '../transfer/fileParts';
import type { BackupContext } from './backupContext';
import { readRecord, writeRecord } from './entryRecords';
import type { EntryRecord } from './entryRecords';
import { knownStateOf, readLocalRow } from './localRows';
import type { LocalRow } from './localRows';

/** An entry at one moment, with what is to be done about it. */
export interface Entry {
  row: LocalRow | null;
  local: EntryState | null;
  record: EntryRecord;
  plan: EntryPlan;
}

/** Serialises a file only if its content has changed since the last time. */
export async function readEntry(context: BackupContext, id: string): Promise<Entry> {
  const { library, signal } = context;
  const record = await readRecord(library.db, id);
  const row = await readLocalRow(library.db, id);
  const local = row && knownStateOf(row, record.snapshot);
  if (local !== undefined) return { row, local, record, plan: planEntry({ ...record, local }) };

  const { file, parts } = await snapshotFile(library, id, { signal });
  const snapshot = { contentCount: file.contentCount, parts };
  await library.db.transaction((tx) => writeRecord(tx, { ...record, snapshot }));
  return readEntry(context, id);
}

export async function nameOfEntry(sql: Sql, id: string): Promise<string> {
  return ((await readLocalRow(sql, id)) ?? (await readRecord(sql, id)).remote)?.name ?? '';
}
