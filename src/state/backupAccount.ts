import type { AccountUsage, SignInRequest } from '@core/backupApi/signIn';
import { backupError } from '@data/backup/backupErrors';
import {
  askForSignInMail,
  dropSignInAttempt,
  eraseAccount,
  readAccountUsage,
  redeemSignIn,
  revokeToken,
} from '@data/backup/backupSession';
import { isSameOwner, readAccountRow } from '@data/backup/accountRow';

import { syncNow } from './backupRuns';
import { changeSession, openBackupService, withAccount } from './backupService';
import { useBackupStore } from './backupStore';
import { showNotice } from './noticeStore';
import { loadPreferences, usePreferences } from './preferencesStore';

export async function requestSignIn(
  email: string,
  language: SignInRequest['language'],
): Promise<void> {
  await Promise.all([openBackupService(), loadPreferences()]);
  const { serverUrl } = usePreferences.getState();
  if (!serverUrl) throw backupError('noServer');
  useBackupStore.setState({ mailedTo: await askForSignInMail(serverUrl, email, language) });
}

export function redeemCode(code: string): Promise<void> {
  return signInWith({ code });
}

export function redeemLink(token: string): Promise<void> {
  return signInWith({ token });
}

export async function cancelSignIn(): Promise<void> {
  await dropSignInAttempt();
  useBackupStore.setState({ mailedTo: null });
}

/** The files stay, and so does what is known of their backup, for the next sign-in. */
export async function signOut(): Promise<void> {
  const service = await openBackupService();
  const { session } = service;
  await changeSession(service, null);
  if (session?.token)
    void revokeToken(session).catch(() => showNotice('backup:notices.notRevoked'));
}

/** Erases the backup. The files on this phone stay. */
export function deleteAccount(): Promise<void> {
  return withAccount(async (service, session) => {
    await eraseAccount(session);
    await changeSession(service, null);
    const owner = await readAccountRow(service.library.db);
    if (owner && isSameOwner(owner, session)) await service.engine.resetOwner();
  });
}

export function loadUsage(): Promise<AccountUsage> {
  return withAccount((_service, session) => readAccountUsage(session));
}

async function signInWith(proof: Parameters<typeof redeemSignIn>[0]): Promise<void> {
  const service = await openBackupService();
  await changeSession(service, await redeemSignIn(proof));
  await cancelSignIn();
  void syncNow();
}
