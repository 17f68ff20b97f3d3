import type { Pace } from '@core/async/job';

import type { SqlDatabase } from '../database/sqlDatabase';
import type { DocumentId } from './documentRows';
import { insertRows, type NewRow } from './featureRows';

export interface RowBatcher {
  add(rows: NewRow[]): Promise<void>;
  /** Settles once every row is stored. */
  finish(): Promise<void>;
}

/** One insert is prepared in one unbroken step, so it is small. A commit waits for the disk. */
const INSERT_ROWS = 400;
const INSERT_BYTES = 400 * 1024;
const INSERTS_PER_COMMIT = 6;

/** Fills an unattached document. SQLite stores one commit while the caller prepares the next. */
export function createRowBatcher(db: SqlDatabase, documentId: DocumentId, pace: Pace): RowBatcher {
  let inserts: NewRow[][] = [];
  let open: NewRow[] = [];
  let openBytes = 0;
  let storing: Promise<void> = Promise.resolve();

  const closeInsert = (): void => {
    inserts.push(open);
    [open, openBytes] = [[], 0];
  };
  const commit = async (): Promise<void> => {
    const due = inserts;
    inserts = [];
    await storing;
    storing = db.transaction(async (tx) => {
      for (const rows of due) {
        await pace();
        await insertRows(tx, documentId, rows);
      }
    });
    // Its failure is thrown by the next commit, or by `finish`.
    void Promise.allSettled([storing]);
  };

  return {
    add: async (rows) => {
      for (const row of rows) {
        open.push(row);
        openBytes += weigh(row);
        if (open.length >= INSERT_ROWS || openBytes >= INSERT_BYTES) closeInsert();
      }
      if (inserts.length >= INSERTS_PER_COMMIT) await commit();
      await pace();
    },
    finish: async () => {
      closeInsert();
      await commit();
      await storing;
    },
  };
}

function weigh({ lead, source, geometry }: NewRow): number {
  if (source) return source.length + (lead?.length ?? 0);
  return geometry.reduce((sum, part) => sum + part.run.xyz.byteLength, 0);
}
