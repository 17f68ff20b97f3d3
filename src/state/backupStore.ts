import { create } from 'zustand';

import type {
  BackupProgress,
  BackupQuestion,
  ConflictListing,
  EntryFailure,
} from '@core/sync/backupViews';

export interface BackupState {
  /** `expired` is signed in with a token that the server has refused. */
  access: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  account: { email: string; server: string } | null;
  /** The address that a sign-in mail went to, until its code or link is used. */
  mailedTo: string | null;
  running: boolean;
  progress: BackupProgress | null;
  /** When a run last ended with no failure. */
  lastBackupAt: number | null;
  /** Why the last run stopped early. */
  runError: unknown;
  failures: EntryFailure[];
  conflicts: ConflictListing[];
  question: BackupQuestion | null;
}

export const NO_BACKUP_STATUS = {
  progress: null,
  lastBackupAt: null,
  runError: null,
  failures: [],
  conflicts: [],
  question: null,
} satisfies Partial<BackupState>;

export const useBackupStore = create<BackupState>()(() => ({
  ...NO_BACKUP_STATUS,
  access: 'loading',
  account: null,
  mailedTo: null,
  running: false,
}));
