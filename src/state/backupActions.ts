import type {
  BackupQuestion,
  ChoiceOutcome,
  ConflictChoice,
  ConflictView,
  DeletedFile,
  FileVersion,
} from '@core/sync/backupViews';
import type { BackupEngine } from '@data/backup/backupEngine';
import { listRecentlyDeleted } from '@data/backup/fileHistory';

import { signOut } from './backupAccount';
import { syncNow } from './backupRuns';
import { withAccount } from './backupService';
import { useBackupStore } from './backupStore';

export { syncNow };

/** No brings the files of a mass deletion back, and signs out of another account. */
export async function answerQuestion(question: BackupQuestion, yes: boolean): Promise<void> {
  if (question.kind === 'otherAccount' && !yes) return signOut();
  await interruptFor(async (engine) => {
    if (question.kind === 'otherAccount') await engine.resetOwner();
    else await engine.answerMassDeletion(question, yes);
    useBackupStore.setState({ question: null });
  });
}

/** Null if the file is no longer in conflict. */
export function loadConflict(id: string): Promise<ConflictView | null> {
  return interruptFor((engine) => engine.describeConflict(id));
}

/** Waits for the upload, since only its answer shows whether the other side has moved on. */
export async function resolveConflict(
  view: ConflictView,
  choice: ConflictChoice,
): Promise<ChoiceOutcome> {
  const outcome = await interruptFor((engine) => engine.choose(view, choice));
  await syncNow();
  return useBackupStore.getState().conflicts.some(({ id }) => id === view.id) ? 'changed' : outcome;
}

export function listVersions(id: string): Promise<FileVersion[]> {
  return withAccount(({ engine }) => engine.listVersions(id));
}

export async function restoreVersion(id: string, rev: string): Promise<void> {
  await interruptFor((engine) => engine.restoreVersion(id, rev));
  await syncNow();
}

export function listDeletedFiles(): Promise<DeletedFile[]> {
  return withAccount(({ library }) => listRecentlyDeleted(library.db));
}

export function restoreDeletedFile(id: string): Promise<void> {
  return interruptFor((engine) => engine.restoreVersion(id));
}

/** The engine stops its run for the user's action, so a new run follows. */
async function interruptFor<T>(action: (engine: BackupEngine) => Promise<T>): Promise<T> {
  try {
    return await withAccount(({ engine }) => action(engine));
  } finally {
    void syncNow();
  }
}
