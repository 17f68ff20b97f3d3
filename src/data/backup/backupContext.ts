import type { Pace } from '@core/async/job';
import type { BackupRemote } from '@core/backupApi/backupRemote';
import type { BackupNotice } from '@core/sync/backupViews';

import type { Library } from '../library/libraryHandle';

/** What one piece of backup work has at hand. Only one is under way at a time. */
export interface BackupContext {
  library: Library;
  remote: BackupRemote;
  signal: AbortSignal;
  pace: Pace;
  notify(notice: BackupNotice): void;
  /** How much of the entry in hand has been transferred, from 0 to 1. */
  onTransfer(fraction: number): void;
}
