import { CancelledError } from '@core/model/appError';
import type { SyncResult } from '@data/backup/backupEngine';

import { openBackupService, refreshBackupStatus, withAccount } from './backupService';
import { useBackupStore } from './backupStore';
import { showNotice } from './noticeStore';

let running: Promise<void> | null = null;
let wanted = false;

/** Resolves after a run that began no earlier than this call. Failures go to the store. */
export function syncNow(): Promise<void> {
  wanted = true;
  running ??= runWhileWanted();
  return running;
}

async function runWhileWanted(): Promise<void> {
  while (wanted) {
    wanted = false;
    await runOnce().catch((runError: unknown) => {
      // Whatever cancelled the run starts the next one.
      if (!(runError instanceof CancelledError)) useBackupStore.setState({ runError });
    });
  }
  running = null;
  useBackupStore.setState({ running: false, progress: null });
}

async function runOnce(): Promise<void> {
  const service = await openBackupService();
  if (!service.session?.token) return;
  useBackupStore.setState({ running: true });
  try {
    const result = await withAccount(({ engine }) => engine.sync());
    if (service.session?.token) publish(result);
  } finally {
    await refreshBackupStatus(service);
    void service.library.sweep();
  }
}

/** Only what is new gets a notice, since a run follows every edit. */
function publish({ failures, question }: SyncResult): void {
  const before = useBackupStore.getState();
  const failure = failures.find(({ id }) => !before.failures.some((known) => known.id === id));
  if (failure) showNotice('backup:notices.failed', { values: { name: failure.name } });
  if (question && !before.question) showNotice('backup:notices.question');
  useBackupStore.setState({ failures, question, runError: null });
}
