import { setImmediate } from 'node:timers/promises';

import { sweepLedger } from '../../src/core/backupApi/ledger';
import { isRefusal } from '../../src/core/backupApi/problems';
import type { ServerContext } from '../context';
import { forgetIdleSessions } from '../signIn/sessions';
import { forgetOldSignIns } from '../signIn/signInCodes';
import { removeAccountBlob } from './accountBlobs';
import { finishErasing, lockAccount } from './accounts';
import type { AccountScope } from './accounts';
import { ledgerOfAccount } from './sqlLedger';

/** Removes what has run out: old content, unused blobs, idle sessions and sign-in codes. */
export async function sweepServer(context: ServerContext): Promise<void> {
  await forgetOldSignIns(context);
  await forgetIdleSessions(context);
  const accounts = await context.db.selectFrom('accounts').select(['id', 'email']).execute();
  for (const { id, email } of accounts) {
    const scope = { ...context, accountId: id };
    await (email === null ? finishErasing(scope) : sweepAccount(scope));
    // The SQLite driver never leaves the event loop by itself.
    await setImmediate();
  }
}

async function sweepAccount(scope: AccountScope): Promise<void> {
  try {
    await lockAccount(scope, async (locked) => {
      for (const hash of await sweepLedger(ledgerOfAccount(locked), scope.now())) {
        await removeAccountBlob(locked, hash);
      }
    });
  } catch (error) {
    const erasedMeanwhile = isRefusal(error, 'signedOut');
    if (!erasedMeanwhile) throw error;
  }
}
