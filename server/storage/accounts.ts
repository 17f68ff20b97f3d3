import { refuseRequest } from '../../src/core/backupApi/problems';
import type { ServerContext } from '../context';
import type { ServerDatabase } from './serverDatabase';

/** The server as one account sees it. */
export interface AccountScope extends ServerContext {
  accountId: string;
}

/** Runs `work` in a transaction that keeps out the account's other commits, uploads and sweeps. */
export function lockAccount<T>(
  scope: AccountScope,
  work: (locked: AccountScope) => Promise<T>,
): Promise<T> {
  return scope.db.transaction().execute(async (db) => {
    // Writing the row is the lock that SQLite and PostgreSQL have in common.
    const { numUpdatedRows } = await db
      .updateTable('accounts')
      .set((row) => ({ used_bytes: row.ref('used_bytes') }))
      .where('id', '=', scope.accountId)
      .where('email', 'is not', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw refuseRequest('signedOut');
    return work({ ...scope, db });
  });
}

export async function readUsedBytes({ db, accountId }: AccountScope): Promise<number> {
  const account = await db
    .selectFrom('accounts')
    .select('used_bytes')
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!account) throw refuseRequest('signedOut');
  return account.used_bytes;
}

export async function addUsedBytes({ db, accountId }: AccountScope, bytes: number): Promise<void> {
  await db
    .updateTable('accounts')
    .set((row) => ({ used_bytes: row('used_bytes', '+', bytes) }))
    .where('id', '=', accountId)
    .execute();
}

export async function chargeQuota(locked: AccountScope, bytes: number): Promise<void> {
  if ((await readUsedBytes(locked)) + bytes > locked.limits.quotaBytes)
    throw refuseRequest('quota');
  await addUsedBytes(locked, bytes);
}

export async function eraseAccount(scope: AccountScope): Promise<void> {
  await lockAccount(scope, ({ db, accountId }) => eraseRows(db, accountId));
  await finishErasing(scope);
}

/** The account's row goes last, so that a sweep can finish what a crash interrupted. */
export async function finishErasing({ db, vault, accountId }: AccountScope): Promise<void> {
  await vault.removeAccount(accountId);
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
}

async function eraseRows(db: ServerDatabase, accountId: string): Promise<void> {
  for (const table of ['sessions', 'revisions', 'blobs'] as const) {
    await db.deleteFrom(table).where('account_id', '=', accountId).execute();
  }
  const email = db.selectFrom('accounts').select('email').where('id', '=', accountId);
  await db.deleteFrom('sign_ins').where('email', '=', email).execute();
  await db.updateTable('accounts').set({ email: null }).where('id', '=', accountId).execute();
}
