import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { refuseRequest } from '@core/backupApi/problems';
import {
  accountUsageSchema,
  emailSchema,
  redemptionSchema,
  sessionGrantSchema,
} from '@core/backupApi/signIn';
import type { AccountUsage, SignInRequest } from '@core/backupApi/signIn';

import { backupError } from './backupErrors';
import { readSecret, writeSecret } from './secretStore';
import { askServer, callServer } from './serverCalls';

export interface BackupSession {
  server: string;
  accountId: string;
  email: string;
  /** Absent once the server has refused it. */
  token?: string;
}

/** Kept until it is redeemed, since the mail's link may start the app anew. */
export interface SignInAttempt {
  server: string;
  email: string;
  secret: string;
}

const SESSION_KEY = 'backup.session';
const ATTEMPT_KEY = 'backup.signInAttempt';

export async function readBackupSession(): Promise<BackupSession | null> {
  return JSON.parse((await readSecret(SESSION_KEY)) ?? 'null');
}

export function keepBackupSession(session: BackupSession | null): Promise<void> {
  return writeSecret(SESSION_KEY, session && JSON.stringify(session));
}

export async function readSignInAttempt(): Promise<SignInAttempt | null> {
  return JSON.parse((await readSecret(ATTEMPT_KEY)) ?? 'null');
}

export function dropSignInAttempt(): Promise<void> {
  return writeSecret(ATTEMPT_KEY, null);
}

/** Resolves with the address as the server spells it. */
export async function askForSignInMail(
  server: string,
  typedEmail: string,
  language: SignInRequest['language'],
): Promise<string> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw backupError('badEmail');
  // Asking again keeps the secret, so that a refused request spoils no mail already on its way.
  const earlier = await readSignInAttempt();
  const secret =
    earlier?.server === server && earlier.email === email ? earlier.secret : randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
  const data: SignInRequest = { email, challenge, language };
  await callServer({ server }, { method: 'POST', url: '/auth/request', data });
  await writeSecret(ATTEMPT_KEY, JSON.stringify({ server, email, secret }));
  return email;
}

/** Redeems at the server that was asked, whatever address a link may name. */
export async function redeemSignIn(
  proof: { code: string } | { token: string },
): Promise<BackupSession> {
  const attempt = await readSignInAttempt();
  if (!attempt) throw backupError('noSignInRequest');
  const { server, email, secret } = attempt;
  const { data } = redemptionSchema.safeParse({ ...proof, email, secret });
  if (!data) throw refuseRequest('wrongCode');
  const request = { method: 'POST', url: '/auth/redeem', data };
  return { server, ...(await askServer({ server }, request, sessionGrantSchema)) };
}

export async function revokeToken(session: BackupSession): Promise<void> {
  await callServer(session, { method: 'POST', url: '/auth/sign-out', data: {} }, [401]);
}

export async function eraseAccount(session: BackupSession): Promise<void> {
  await callServer(session, { method: 'DELETE', url: '/account' });
}

export function readAccountUsage(session: BackupSession): Promise<AccountUsage> {
  return askServer(session, { url: '/account' }, accountUsageSchema);
}
