import { useTranslation } from 'react-i18next';

import { useBackupStore } from '@state/backupStore';
import { useLibrary } from '@state/libraryContents';
import type { IconName } from '@ui/kit';

interface Headline {
  icon: IconName;
  text: string;
  /** Something waits for the user, or has failed. */
  urgent: boolean;
}

/** The one thing most worth saying about the backup. */
export function useBackupHeadline(): Headline {
  const { t } = useTranslation('backup');
  const access = useBackupStore((state) => state.access);
  const running = useBackupStore((state) => state.running);
  const asking = useBackupStore((state) => state.question !== null);
  const conflictCount = useBackupStore((state) => state.conflicts.length);
  const failed = useBackupStore((state) => state.runError !== null || state.failures.length > 0);
  const neverRan = useBackupStore((state) => state.lastBackupAt === null);
  const waitingCount = useLibrary(
    ({ files }) => files.filter(({ syncState }) => syncState !== 'synced').length,
  );

  const calm = (icon: IconName, text: string): Headline => ({ icon, text, urgent: false });
  const urgent = (text: string): Headline => ({ icon: 'cloud-alert-outline', text, urgent: true });
  if (access === 'expired') return urgent(t('status.expired'));
  if (access !== 'signedIn') return calm('cloud-off-outline', t('status.off'));
  if (asking) return urgent(t('status.question'));
  if (conflictCount > 0) return urgent(t('status.conflicts', { count: conflictCount }));
  if (failed && !running) return urgent(t('status.failed'));
  // The first run starts a moment after the sign-in, and until it ends nothing is known.
  if (running || neverRan) return calm('cloud-sync-outline', t('status.running'));
  if (waitingCount === 0) return calm('cloud-check-outline', t('status.done'));
  return calm('cloud-upload-outline', t('status.waiting', { count: waitingCount }));
}
