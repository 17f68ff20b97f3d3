import pLimit from 'p-limit';

import { createPace } from '@core/async/job';
import type { BackupRemote } from '@core/backupApi/backupRemote';
import { isRefusal } from '@core/backupApi/problems';
import type {
  BackupNotice,
  BackupProgress,
  BackupQuestion,
  ChoiceOutcome,
  ConflictChoice,
  ConflictView,
  EntryFailure,
  FileVersion,
} from '@core/sync/backupViews';
import type { MassDeletion } from '@core/sync/planRun';

import type { Library } from '../library/libraryHandle';
import { isSameOwner, readAccountRow, replaceOwner } from './accountRow';
import type { BackupOwner } from './accountRow';
import type { BackupContext } from './backupContext';
import { backupError, hasCode } from './backupErrors';
import { runBackup } from './backupRun';
import { applyChoice } from './conflictChoices';
import { describeConflict } from './conflicts';
import { listFileVersions, restoreFileVersion } from './fileHistory';
import { announceChange } from './localRows';
import { answerMassDeletion } from './massDeletion';

export interface BackupLink {
  owner: BackupOwner;
  openRemote(signal: AbortSignal): BackupRemote;
}

export interface BackupListener {
  onNotice(notice: BackupNotice): void;
  onProgress(progress: BackupProgress): void;
}

export interface SyncResult {
  failures: EntryFailure[];
  question: BackupQuestion | null;
  /** False if things kept changing for as long as the run went on. */
  finished: boolean;
}

/** The phone's side of backup. It does one thing at a time, and nothing without a link. */
export class BackupEngine {
  private readonly inTurn = pLimit(1);
  private link: BackupLink | null = null;
  private linkAborter = new AbortController();
  private runAborter = new AbortController();

  constructor(
    private readonly library: Library,
    private readonly listener: BackupListener,
  ) {}

  /** Cancels all that was started under the previous link. */
  connect(link: BackupLink | null): void {
    this.linkAborter.abort();
    this.linkAborter = new AbortController();
    this.interruptRuns();
    this.link = link;
  }

  /** Rejects with `CancelledError` if one of the user's own actions takes its turn. */
  sync(): Promise<SyncResult> {
    return this.enqueue(this.runAborter.signal, async (context, owner) => {
      const otherAccount = await this.claimLibrary(owner);
      if (otherAccount) return { failures: [], question: otherAccount, finished: true };

      const { failures, held, finished } = await runBackup(context, this.listener.onProgress);
      if (finished && failures.length === 0) {
        await this.library.db.run('UPDATE backup_account SET last_backup_at = ?', [
          this.library.now(),
        ]);
      }
      return {
        failures,
        finished,
        question: held[0] ? { kind: 'massDeletion', ...held[0] } : null,
      };
    });
  }

  /** Hands the library to the linked account, or to none after the account was deleted. */
  resetOwner(): Promise<void> {
    const owner = this.link?.owner ?? null;
    return this.inTurn(async () => {
      await this.library.db.transaction((tx) => replaceOwner(tx, owner));
      announceChange(this.library);
    });
  }

  answerMassDeletion(deletion: MassDeletion, approved: boolean): Promise<void> {
    return this.forUser((context) => answerMassDeletion(context, deletion, approved));
  }

  describeConflict(id: string): Promise<ConflictView | null> {
    return this.forUser((context) => describeConflict(context, id));
  }

  /** The next run uploads the result, and finds a new conflict if the head has moved again. */
  async choose(view: ConflictView, choice: ConflictChoice): Promise<ChoiceOutcome> {
    try {
      await this.forUser((context) => applyChoice(context, view, choice));
      return 'resolved';
    } catch (error) {
      if (hasCode(error, 'files:changedMeanwhile') || isRefusal(error, 'unknownAnchor'))
        return 'changed';
      throw error;
    }
  }

  async listVersions(id: string): Promise<FileVersion[]> {
    if (!this.link) throw backupError('needsSignIn');
    return listFileVersions(this.link.openRemote(this.linkAborter.signal), id);
  }

  restoreVersion(id: string, rev?: string): Promise<void> {
    return this.forUser((context) => restoreFileVersion(context, id, rev));
  }

  /** The user never waits behind a long transfer, which resumes in the next run. */
  private forUser<T>(work: (context: BackupContext) => Promise<T>): Promise<T> {
    this.interruptRuns();
    return this.enqueue(this.linkAborter.signal, async (context, owner) => {
      if (await this.claimLibrary(owner)) throw backupError('needsAnswer');
      return work(context);
    });
  }

  private interruptRuns(): void {
    this.runAborter.abort();
    this.runAborter = new AbortController();
  }

  private async enqueue<T>(
    signal: AbortSignal,
    work: (context: BackupContext, owner: BackupOwner) => Promise<T>,
  ): Promise<T> {
    const { library, link, listener } = this;
    if (!link) throw backupError('needsSignIn');
    return this.inTurn(async () => {
      const pace = createPace(signal);
      await pace();
      const remote = link.openRemote(signal);
      const notify = listener.onNotice;
      return work({ library, remote, signal, pace, notify, onTransfer: () => {} }, link.owner);
    });
  }

  /** A library that another account has backed up goes to this one only after a question. */
  private async claimLibrary(owner: BackupOwner): Promise<BackupQuestion | null> {
    const { db } = this.library;
    const previous = await readAccountRow(db);
    if (previous && isSameOwner(previous, owner)) return null;
    const [files] = await db.all<{ count: number }>('SELECT count(*) AS count FROM files');
    if (previous && files?.count) {
      const { email: previousEmail, server: previousServer } = previous;
      return { kind: 'otherAccount', previousEmail, previousServer, fileCount: files.count };
    }
    await db.transaction((tx) => replaceOwner(tx, owner));
    return null;
  }
}
