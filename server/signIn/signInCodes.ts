import { randomInt } from 'node:crypto';

import { refuseRequest } from '../../src/core/backupApi/problems';
import { CODE_DIGITS } from '../../src/core/backupApi/signIn';
import type { Redemption, SessionGrant } from '../../src/core/backupApi/signIn';
import type { ServerContext } from '../context';
import { digestSecret, mintSecret } from './secrets';
import { openSession } from './sessions';

const CODE_LIFE_MS = 15 * 60 * 1000;
const HOUR_MS = 60 * 60 * 1000;
const TRIES = 5;

/** Never looks at the accounts, so a known and an unknown address get the same answer. */
export function issueSignIn(
  { db, now, limits }: ServerContext,
  email: string,
  challenge: string,
): Promise<{ code: string; linkToken: string }> {
  return db.transaction().execute(async (tx) => {
    const recent = await tx
      .selectFrom('sign_ins')
      .select('created_at')
      .where('email', '=', email)
      .where('created_at', '>', now() - HOUR_MS)
      .execute();
    if (recent.length >= limits.mailsPerHour) throw refuseRequest('rateLimited');

    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const linkToken = mintSecret();
    await tx
      .insertInto('sign_ins')
      .values({
        link_hash: digestSecret(linkToken),
        code_hash: digestSecret(challenge + code),
        email,
        challenge,
        tries_left: TRIES,
        created_at: now(),
      })
      .execute();
    return { code, linkToken };
  });
}

/** Only the holder of the secret can use up tries, so nobody else can spoil a sign-in. */
export async function redeemSignIn(
  context: ServerContext,
  redemption: Redemption,
): Promise<SessionGrant> {
  const challenge = digestSecret(redemption.secret);
  const grant = await context.db.transaction().execute(async (db) => {
    const open = db
      .updateTable('sign_ins')
      .where('challenge', '=', challenge)
      .where('tries_left', '>', 0)
      .where('created_at', '>', context.now() - CODE_LIFE_MS);
    const tried = await open
      .set((row) => ({ tries_left: row('tries_left', '-', 1) }))
      .returningAll()
      .execute();
    const match = tried.find((row) =>
      'token' in redemption
        ? row.link_hash === digestSecret(redemption.token)
        : row.email === redemption.email &&
          row.code_hash === digestSecret(challenge + redemption.code),
    );
    if (!match) return null;
    await open.set({ tries_left: 0 }).where('email', '=', match.email).execute();
    return openSession({ ...context, db }, match.email);
  });
  // Refused outside the transaction, which has to keep the spent try.
  if (!grant) throw refuseRequest('wrongCode');
  return grant;
}

export async function forgetOldSignIns({ db, now }: ServerContext): Promise<void> {
  await db
    .deleteFrom('sign_ins')
    .where('created_at', '<=', now() - HOUR_MS)
    .execute();
}
