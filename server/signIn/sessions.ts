import { randomUUID } from 'node:crypto';

import { refuseRequest } from '../../src/core/backupApi/problems';
import type { SessionGrant } from '../../src/core/backupApi/signIn';
import type { ServerContext } from '../context';
import { digestSecret, mintSecret } from './secrets';

const DAY_MS = 24 * 60 * 60 * 1000;
export const IDLE_SESSION_LIFE_MS = 180 * DAY_MS;

/** Makes the account if the address has none. */
export async function openSession(
  { db, now }: ServerContext,
  email: string,
): Promise<SessionGrant> {
  const { id: accountId } = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, used_bytes: 0 })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = mintSecret();
  await db
    .insertInto('sessions')
    .values({ token_hash: digestSecret(token), account_id: accountId, used_at: now() })
    .execute();
  return { token, accountId, email };
}

export async function accountOfToken({ db, now }: ServerContext, token: string): Promise<string> {
  const tokenHash = digestSecret(token);
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .where('used_at', '>', now() - IDLE_SESSION_LIFE_MS)
    .executeTakeFirst();
  if (!session) throw refuseRequest('signedOut');
  // Noted once a day, so that reading costs no write.
  if (now() - session.used_at > DAY_MS) {
    const used = db.updateTable('sessions').set({ used_at: now() });
    await used.where('token_hash', '=', tokenHash).execute();
  }
  return session.account_id;
}

export async function closeSession({ db }: ServerContext, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', digestSecret(token)).execute();
}

export async function forgetIdleSessions({ db, now }: ServerContext): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('used_at', '<=', now() - IDLE_SESSION_LIFE_MS)
    .execute();
}
