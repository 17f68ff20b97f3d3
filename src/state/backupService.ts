import { isRefusal } from '@core/backupApi/problems';
import type { BackupNotice } from '@core/sync/backupViews';
import { isSameOwner, readAccountRow } from '@data/backup/accountRow';
import { createAppRemote } from '@data/backup/appRemote';
import { BackupEngine } from '@data/backup/backupEngine';
import { backupError } from '@data/backup/backupErrors';
import {
  keepBackupSession,
  readBackupSession,
  readSignInAttempt,
} from '@data/backup/backupSession';
import type { BackupSession } from '@data/backup/backupSession';
import { listConflicts } from '@data/backup/conflicts';
import { openAppLibrary } from '@data/library/appLibrary';
import type { Library } from '@data/library/libraryHandle';

import { NO_BACKUP_STATUS, useBackupStore } from './backupStore';
import { showError, showNotice } from './noticeStore';

export interface BackupService {
  library: Library;
  engine: BackupEngine;
  /** Kept out of the store, since no screen needs the token. */
  session: BackupSession | null;
}

let opening: Promise<BackupService> | undefined;

export function openBackupService(): Promise<BackupService> {
  opening ??= createService().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** Runs a call to the account. If the server refuses the token, the user is asked to sign in again. */
export async function withAccount<T>(
  work: (service: BackupService, session: BackupSession) => Promise<T>,
): Promise<T> {
  const service = await openBackupService();
  const { session } = service;
  if (!session?.token) throw backupError('needsSignIn');
  try {
    return await work(service, session);
  } catch (error) {
    if (isRefusal(error, 'signedOut') && service.session === session) {
      await changeSession(service, { ...session, token: undefined });
      showNotice('backup:notices.signInAgain');
    }
    throw error;
  }
}

export async function changeSession(
  service: BackupService,
  session: BackupSession | null,
): Promise<void> {
  await Promise.all([keepBackupSession(session), linkSession(service, session)]);
}

export async function refreshBackupStatus(service: BackupService): Promise<void> {
  const { library, session } = service;
  const row = await readAccountRow(library.db);
  const conflicts = await listConflicts(library.db);
  if (row && session && session === service.session && isSameOwner(row, session)) {
    useBackupStore.setState({ lastBackupAt: row.lastBackupAt, conflicts });
  }
}

async function createService(): Promise<BackupService> {
  const library = await openAppLibrary();
  const engine = new BackupEngine(library, {
    onNotice: announce,
    onProgress: (progress) => useBackupStore.setState({ progress }),
  });
  const service: BackupService = { library, engine, session: null };
  // A keychain that cannot be read must not keep the user from signing in anew.
  const [session, signIn] = await Promise.all([readBackupSession(), readSignInAttempt()]).catch(
    (error: unknown) => {
      showError(error);
      return [null, null];
    },
  );
  useBackupStore.setState({ mailedTo: signIn?.email ?? null });
  await linkSession(service, session);
  return service;
}

async function linkSession(service: BackupService, session: BackupSession | null): Promise<void> {
  service.session = session;
  service.engine.connect(
    session?.token
      ? {
          owner: session,
          openRemote: (signal) => createAppRemote(session, signal, service.library.blobs),
        }
      : null,
  );
  useBackupStore.setState({
    ...NO_BACKUP_STATUS,
    access: !session ? 'signedOut' : session.token ? 'signedIn' : 'expired',
    account: session && { email: session.email, server: session.server },
  });
  await refreshBackupStatus(service);
}

function announce(notice: BackupNotice): void {
  if (notice.kind === 'serverRestored') return showNotice('backup:notices.serverRestored');
  const values = { name: notice.name };
  if (notice.kind === 'conflict') showNotice('backup:notices.conflict', { values });
  else
    showNotice(`backup:notices.${notice.what}Overruled`, {
      values: { ...values, localName: notice.localName },
    });
}
