import { AppState } from 'react-native';

import { syncNow } from './backupRuns';
import { openBackupService } from './backupService';
import { useBackupStore } from './backupStore';
import { useNetworkStore } from './networkStore';

const AFTER_EDIT_MS = 3000;
const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** Syncs now, on return to the foreground or the network, and shortly after an edit. Call it once. */
export async function startBackup(): Promise<void> {
  const { library } = await openBackupService();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const syncIn = (delayMs: number): void => {
    clearTimeout(timer);
    if (useBackupStore.getState().access === 'signedIn') timer = setTimeout(syncNow, delayMs);
  };

  // A run's own changes come here too. The run that they start finds nothing, and announces nothing.
  library.events.listen((event) => {
    if (event.type !== 'sweepFailed') syncIn(AFTER_EDIT_MS);
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void syncNow();
  });
  useNetworkStore.subscribe(({ online }, before) => {
    if (online && !before.online) void syncNow();
  });

  // A signal too weak to carry a request changes no network state, so a failed run is tried again.
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;
  useBackupStore.subscribe(({ running, runError, failures, access }, before) => {
    if (running || !before.running) return;
    clearTimeout(retry);
    if (access === 'signedIn' && (runError || failures.length > 0)) {
      retry = setTimeout(syncNow, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    } else {
      retryMs = FIRST_RETRY_MS;
    }
  });
  await syncNow();
}
