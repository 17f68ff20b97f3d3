import { randomBytes } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { BackupRemote } from '../src/core/backupApi/backupRemote';
import type { Revision } from '../src/core/backupApi/manifest';
import { createEntry, reviseEntry, uploadBlob } from '../src/core/backupApi/testing/entryWrites';
import { hashOfBytes } from '../src/core/backupApi/testing/memoryBackupServer';
import { createHttpRemote } from '../src/data/backup/httpRemote';
import { spawnServer } from './testing/serverProcess';
import type { ServerProcess } from './testing/serverProcess';
import { makeTempFolder } from './testing/testClient';

const KILLS = Number(process.env.SERVER_KILLS ?? 3);
const WRITER_BLOB_BYTES = [100, 2000, 50_000, 1_500_000];

let dataDir: string;
let server: ServerProcess;
beforeEach(async () => {
  dataDir = await makeTempFolder();
  server = await spawnServer(dataDir);
});
afterEach(async () => {
  await server.stop('SIGKILL');
  await rm(dataDir, { recursive: true });
});

interface Acknowledged {
  blobs: string[];
  revisions: Revision[];
}

async function writeUntilCutOff(remote: BackupRemote, bytes: number, done: Acknowledged) {
  for (let head: Revision | undefined; ;) {
    const hash = await uploadBlob(remote, randomBytes(bytes));
    done.blobs.push(hash);
    const content = { format: 'kml', parts: { 'doc.kml': hash } } as const;
    head = await (head ? reviseEntry(remote, head, content) : createEntry(remote, content));
    done.revisions.push(head);
  }
}

it(
  `loses no acknowledged write and leaves no half file over ${KILLS} kills`,
  async () => {
    const { token, accountId } = await server.signIn('forester@example.com');
    const connect = () => createHttpRemote({ server: server.url, token });
    const done: Acknowledged = { blobs: [], revisions: [] };
    for (let round = 0; round < KILLS; round++) {
      const before = done.revisions.length;
      const writers = Promise.allSettled(
        WRITER_BLOB_BYTES.map((bytes) => writeUntilCutOff(connect(), bytes, done)),
      );
      while (done.revisions.length === before) await sleep(5);
      await sleep((round * 37) % 150);
      await server.stop('SIGKILL');
      for (const writer of await writers) {
        expect(writer).toMatchObject({ reason: { code: 'backup:unreachable' } });
      }
      server = await spawnServer(dataDir);
    }

    const remote = connect();
    for (const hash of done.blobs) expect(await remote.hasBlob(hash)).toBe(true);
    for (const revision of done.revisions) {
      expect(await remote.getRevision(revision.id, revision.rev)).toEqual(revision);
    }
    const folder = join(dataDir, 'blobs', accountId);
    for (const name of await readdir(folder)) {
      expect(hashOfBytes(await readFile(join(folder, name)))).toBe(name);
    }
    expect(await readdir(join(dataDir, 'staging'))).toEqual([]);
  },
  60_000 + KILLS * 20_000,
);

it('finishes a running upload when it is told to stop, and then exits cleanly', async () => {
  const { call } = await server.signIn('forester@example.com');
  const body = new TransformStream<Uint8Array, Uint8Array>();
  const init = { method: 'PUT', body: body.readable, duplex: 'half' };
  const upload = call(`/blobs/${hashOfBytes('ab')}`, init);
  const writer = body.writable.getWriter();
  await writer.write(Buffer.from('a'));
  while ((await readdir(join(dataDir, 'staging'))).length === 0) await sleep(5);

  const exitCode = server.stop('SIGTERM');
  const isUp = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (await isUp()) await sleep(5);
  await writer.write(Buffer.from('b'));
  await writer.close();
  expect((await upload).status).toBe(204);
  expect(await exitCode).toBe(0);
  expect(await readdir(dataDir)).toEqual(['backup.sqlite', 'blobs', 'staging']);
});
