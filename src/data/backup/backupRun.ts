import { isRefusal } from '@core/backupApi/problems';
import { CancelledError } from '@core/model/appError';
import type { BackupProgress, EntryFailure } from '@core/sync/backupViews';
import { planRun } from '@core/sync/planRun';
import type { MassDeletion, PlannedStep } from '@core/sync/planRun';

import type { BackupContext } from './backupContext';
import { hasCode, UnreachableError } from './backupErrors';
import { confirmBase, forgetServerState, readFeed } from './changeFeed';
import { listEntryIds, listUnsettledIds, readRecord } from './entryRecords';
import { nameOfEntry, readEntry } from './entryVersions';
import { readLibraryShape } from './localRows';
import { takeStep, unmarkConflict } from './runSteps';
import { sendPending } from './uploads';

export interface RunReport {
  failures: EntryFailure[];
  held: MassDeletion[];
  /** False if other devices or the user kept changing things for as long as the run went on. */
  finished: boolean;
}

const MAX_PASSES = 8;

/** Replays, reads the feed, plans and transfers, until a pass finds nothing to do. */
export async function runBackup(
  context: BackupContext,
  onProgress: (progress: BackupProgress) => void,
): Promise<RunReport> {
  const report: RunReport = { failures: [], held: [], finished: false };
  for (let pass = 0; pass < MAX_PASSES && !report.finished; pass++) {
    try {
      report.finished = !(await runPass(context, report, onProgress));
    } catch (error) {
      if (!isRefusal(error, 'unknownAnchor')) throw error;
      await forgetServerState(context);
      report.failures = [];
    }
  }
  return report;
}

/** True if another pass may find more to do. */
async function runPass(
  context: BackupContext,
  report: RunReport,
  onProgress: (progress: BackupProgress) => void,
): Promise<boolean> {
  const { db } = context.library;
  let again = false;

  /** One entry's failure is noted, and leaves the others to go on. */
  async function forEntry(id: string, work: () => Promise<unknown>): Promise<void> {
    if (report.failures.some((failure) => failure.id === id)) return;
    await context.pace();
    try {
      await work();
    } catch (error) {
      if (endsRun(error)) throw error;
      if (wasOvertaken(error)) {
        again = true;
        return;
      }
      report.failures.push({ id, name: await nameOfEntry(db, id), error });
      // If the feed does not answer either, the fault is not this entry's, and the run ends.
      if (error instanceof UnreachableError) await readFeed(context);
    }
  }

  for (const id of await listEntryIds(db, 'has_pending')) {
    await forEntry(id, async () => sendPending(context, await readRecord(db, id)));
  }
  await readFeed(context);

  const planned: PlannedStep[] = [];
  for (const id of await listUnsettledIds(db)) {
    await forEntry(id, async () => {
      const stored = await readRecord(db, id);
      if (stored.pending) return;
      if (stored.doubted) await confirmBase(context, stored);
      const { local, record, plan } = await readEntry(context, id);
      if (record.conflict && plan.action !== 'conflict') await unmarkConflict(context, record);
      const format = (local ?? record.remote)?.format ?? 'folder';
      planned.push({ id, format, action: plan.action, approved: record.deletionApproved });
    });
  }
  const { steps, held } = planRun(planned, await readLibraryShape(db));
  report.held = held;

  for (const [done, { id, action }] of steps.entries()) {
    await forEntry(id, async () => {
      // Earlier steps, the feed and the user have all had time to change the entry.
      const entry = await readEntry(context, id);
      const name = (entry.local ?? entry.record.remote)?.name ?? '';
      const direction = action === 'download' ? 'download' : 'upload';
      const onTransfer = (fraction: number): void =>
        onProgress({ direction, name, done, total: steps.length, fraction });
      const outdated = entry.plan.action !== action || entry.record.pending !== null;
      if (outdated || (await takeStep({ ...context, onTransfer }, entry))) again = true;
    });
  }
  return again;
}

function endsRun(error: unknown): boolean {
  return (
    error instanceof CancelledError || isRefusal(error, 'signedOut', 'rateLimited', 'unknownAnchor')
  );
}

/** Another device or the user came first. The next pass plans the entry anew. */
function wasOvertaken(error: unknown): boolean {
  return (
    isRefusal(error, 'stale', 'deadParent', 'cycle', 'folderNotEmpty') ||
    hasCode(error, 'files:changedMeanwhile', 'files:gone')
  );
}
