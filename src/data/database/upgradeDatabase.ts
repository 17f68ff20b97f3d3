import { AppError } from '@core/model/appError';

import { BACKUP_TABLES } from './schema/backupTables';
import { DRAWING_TABLES } from './schema/drawingTables';
import { LIBRARY_TABLES } from './schema/libraryTables';
import { OFFLINE_TABLES } from './schema/offlineTables';
import { RECORDING_TABLES } from './schema/recordingTables';
import { WMS_TABLES } from './schema/wmsTables';
import type { SqlDatabase } from './sqlDatabase';

/** Step n takes a database from version n to n + 1. A released step never changes. */
const STEPS: readonly string[] = [
  [
    LIBRARY_TABLES,
    BACKUP_TABLES,
    DRAWING_TABLES,
    RECORDING_TABLES,
    OFFLINE_TABLES,
    WMS_TABLES,
  ].join(';\n'),
];

export async function upgradeDatabase(db: SqlDatabase): Promise<void> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > STEPS.length) {
    throw new AppError('files:newerLibrary', 'A newer version of the app wrote this library');
  }
  for (const [from, step] of STEPS.entries()) {
    if (from < version) continue;
    await db.transaction((tx) => tx.script(`${step}; PRAGMA user_version = ${from + 1}`));
  }
}
