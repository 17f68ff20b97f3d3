import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { reviseEntry } from '../src/core/backupApi/testing/entryWrites';
import { hashOfBytes } from '../src/core/backupApi/testing/memoryBackupServer';
import { collectBytes } from '../src/core/bytes/byteSource';
import { createHttpRemote } from '../src/data/backup/httpRemote';
import contents from './fixtures/release-1/contents.json';
import { makeTempFolder } from './testing/testClient';
import { serversPerTest } from './testing/testServer';

const start = serversPerTest();

it.each(contents.accounts)("opens release 1's data folder whole for $email", async (account) => {
  const dataDir = await makeTempFolder();
  await cp(join(__dirname, 'fixtures/release-1/data'), dataDir, { recursive: true });
  const server = await start({ dataDir, now: () => contents.now });
  await server.running.sweep();
  const remote = createHttpRemote({ server: server.url, token: account.token });

  const found = [];
  const { changes, cursor } = await remote.listChanges({ after: 0, anchor: null });
  for (const { id } of changes) {
    for (const { rev } of await remote.listHistory(id))
      found.push(await remote.getRevision(id, rev));
  }
  expect(found).toEqual(account.revisions);
  for (const hash of found.flatMap(({ parts }) => Object.values(parts))) {
    expect(hashOfBytes(await collectBytes(await remote.getBlob(hash)))).toBe(hash);
  }
  expect(await reviseEntry(remote, changes[0]!, { name: 'New' })).toMatchObject({
    seq: cursor + 1,
  });
  expect((await server.signIn(account.email)).accountId).toBe(account.accountId);
});
