import type { AccountUsage } from '../../src/core/backupApi/signIn';
import { bearerOf } from '../http/api';
import type { Api } from '../http/api';
import { acceptStreamedBodies } from '../http/transfers';
import { closeSession } from '../signIn/sessions';
import { eraseAccount, readUsedBytes } from '../storage/accounts';

export async function addAccountRoutes(api: Api): Promise<void> {
  // These calls have no body, whatever type a client declares for it.
  api.removeAllContentTypeParsers();
  acceptStreamedBodies(api);

  api.post('/auth/sign-out', async (request, reply) => {
    await closeSession(request.account, bearerOf(request));
    return reply.code(204).send();
  });

  api.get('/account', async ({ account }): Promise<AccountUsage> => {
    return { usedBytes: await readUsedBytes(account), quotaBytes: account.limits.quotaBytes };
  });

  api.delete('/account', async ({ account }, reply) => {
    await eraseAccount(account);
    return reply.code(204).send();
  });
}
