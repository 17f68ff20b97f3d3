import { randomBytes } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  createEntry,
  createKmlEntry,
  deleteEntry,
  downloadText,
  makeManifest,
  reviseEntry,
  uploadBlob,
} from '../../src/core/backupApi/testing/entryWrites';
import { hashOfBytes } from '../../src/core/backupApi/testing/memoryBackupServer';
import { makeTempFolder } from '../testing/testClient';
import { serversPerTest } from '../testing/testServer';
import type { TestAccount } from '../testing/testClient';

const start = serversPerTest();
const MB = 2 ** 20;
const DAY_MS = 24 * 60 * 60 * 1000;
const JSON_TYPE = { 'content-type': 'application/json' };
const ANY_HASH = hashOfBytes('');

async function outcomeOf(answer: Promise<Response>): Promise<[number, string]> {
  const response = await answer;
  return [response.status, (await response.json()).error];
}

/** Without a Content-Length, so that only counting can stop it. */
function putChunked(account: TestAccount, bytes: Uint8Array<ArrayBuffer>): Promise<Response> {
  const init = { method: 'PUT', body: new Blob([bytes]).stream(), duplex: 'half' };
  return account.call(`/blobs/${hashOfBytes(bytes)}`, init);
}

async function usedBytes(account: TestAccount): Promise<number> {
  return (await (await account.call('/account')).json()).usedBytes;
}

describe('requests', () => {
  it.each([
    ['GET', '/changes'],
    ['GET', '/files/a'],
    ['PUT', '/files/a'],
    ['PUT', '/files/a/aside'],
    ['GET', '/files/a/meta'],
    ['HEAD', `/blobs/${ANY_HASH}`],
    ['GET', `/blobs/${ANY_HASH}`],
    ['PUT', `/blobs/${ANY_HASH}`],
    ['GET', '/account'],
    ['DELETE', '/account'],
    ['POST', '/auth/sign-out'],
  ])('%s %s needs a valid token', async (method, path) => {
    const { url } = await start();
    const answer = await fetch(url + path, { method, headers: { authorization: 'Bearer wrong' } });
    expect(answer.status).toBe(401);
  });

  it('refuses a write without a condition, and bad input, by name', async () => {
    const { call } = await (await start()).signIn();
    const put = (path: string, body: string, headers = {}) =>
      outcomeOf(call(path, { method: 'PUT', body, headers: { ...JSON_TYPE, ...headers } }));
    const manifest = JSON.stringify(makeManifest());
    const create = { 'if-none-match': '*' };
    expect(await put('/files/a', manifest)).toEqual([428, 'conditionRequired']);
    expect(await put('/files/a', manifest, { 'if-match': '*' })).toEqual([
      428,
      'conditionRequired',
    ]);
    expect(await put('/files/a', '{"rev":', create)).toEqual([400, 'invalid']);
    expect(await put('/files/a', '{}', create)).toEqual([400, 'invalid']);
    expect(await put('/files/..%2Fa', manifest, create)).toEqual([400, 'invalid']);
    expect(await put('/files/a', ' '.repeat(17 * MB), create)).toEqual([413, 'tooLarge']);
    expect(await outcomeOf(call('/blobs/..%2Fbackup.sqlite'))).toEqual([400, 'invalid']);
    expect(await outcomeOf(call('/changes?after=-1'))).toEqual([400, 'invalid']);
    expect(await outcomeOf(call('/files/%zz'))).toEqual([400, 'invalid']);
  });

  it('refuses a flood, says when to come back, and lets a browser read that', async () => {
    const { url } = await start({ limits: { requestsPerMinute: 1 } });
    await fetch(`${url}/changes`);
    const { status, headers } = await fetch(`${url}/changes`);
    expect([status, headers.get('access-control-allow-origin')]).toEqual([429, '*']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it("allows a browser's conditional write from another origin", async () => {
    const { url } = await start();
    const { headers } = await fetch(`${url}/files/a`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization,if-match',
      },
    });
    expect(headers.get('access-control-allow-methods')).toContain('PUT');
    expect(headers.get('access-control-allow-headers')).toBe('authorization,if-match');
  });

  it('logs routes and statuses, and nothing about anyone', async () => {
    const server = await start();
    const { remote, call } = await server.signIn();
    await createKmlEntry(remote, 'text');
    await call('/geocode?q=');
    await call('/private?token=1');
    await server.whileStopped(async () => undefined);
    expect(server.logLines.map((line) => line.replace(/ \d+ ms$/, ''))).toEqual([
      'POST /auth/request 202',
      'POST /auth/redeem 200',
      'PUT /blobs/:hash 204',
      'PUT /files/:id 200',
      'GET /geocode 400',
      'GET * 404',
    ]);
  });

  it('serves 50 clients at once', async () => {
    const server = await start();
    const clients = Array.from({ length: 50 }, async (_, n) => {
      const { remote } = await server.signIn(`user${n}@example.com`);
      const file = await reviseEntry(remote, await createKmlEntry(remote, `${n}`), { name: 'New' });
      expect((await remote.listChanges({ after: 0, anchor: null })).changes).toEqual([file]);
      expect(await downloadText(remote, file.parts['doc.kml']!)).toBe(`${n}`);
    });
    await Promise.all(clients);
  });
});

describe('stored bytes', () => {
  it('are served as a download, whatever they hold', async () => {
    const { remote, call } = await (await start()).signIn();
    const { headers } = await call(`/blobs/${await uploadBlob(remote, '<script>1</script>')}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['tooLarge', 413, { uploadBytes: MB }],
    ['quota', 507, { quotaBytes: MB }],
  ])('are refused with %s, declared or not, and leave no file', async (error, status, limits) => {
    const server = await start({ limits });
    const account = await server.signIn();
    const bytes = randomBytes(8 * MB);
    await expect(uploadBlob(account.remote, bytes)).rejects.toMatchObject({ problem: { error } });
    expect(await outcomeOf(putChunked(account, bytes))).toEqual([status, error]);
    expect(await readdir(join(server.dataDir, 'staging'))).toEqual([]);
    expect((await putChunked(account, randomBytes(MB))).status).toBe(204);
  });

  it('never pass the quota through parallel uploads', async () => {
    const account = await (await start({ limits: { quotaBytes: 10_000 } })).signIn();
    const uploads = Array.from({ length: 8 }, () => putChunked(account, randomBytes(3000)));
    const stored = (await Promise.all(uploads)).filter(({ ok }) => ok).length;
    expect(stored).toBeLessThanOrEqual(3);
    expect(await usedBytes(account)).toBe(stored * 3000);
  });

  it('can be deleted by a full account, and give their room back when they expire', async () => {
    const server = await start({ limits: { quotaBytes: 10_000 } });
    const account = await server.signIn();
    const file = await createKmlEntry(account.remote, 'x'.repeat(9200));
    await expect(createEntry(account.remote)).rejects.toMatchObject({ code: 'backup:quota' });
    await deleteEntry(account.remote, file);
    server.now += 91 * DAY_MS;
    await server.running.sweep();
    expect(await usedBytes(account)).toBeLessThan(1100);
    expect(await readdir(join(server.dataDir, 'blobs', account.accountId))).toEqual([]);
  });

  it('are asked for again when the disk has lost or cut them', async () => {
    const server = await start();
    const { remote, accountId } = await server.signIn();
    const file = await createKmlEntry(remote, 'whole text');
    const hash = file.parts['doc.kml']!;
    const path = join(server.dataDir, 'blobs', accountId, hash);
    for (const damage of [() => rm(path), () => writeFile(path, 'whole')]) {
      await damage();
      await expect(reviseEntry(remote, file, {})).rejects.toMatchObject({
        problem: { missing: [hash] },
      });
      expect(await downloadText(remote, await uploadBlob(remote, 'whole text'))).toBe('whole text');
    }
  });
});

describe('the web app', () => {
  it('answers its own routes with its page, and never a path of the API', async () => {
    const webRoot = await makeTempFolder();
    await writeFile(join(webRoot, 'index.html'), 'the app');
    const { url } = await start({ webRoot });
    const open = (path: string) => fetch(url + path, { headers: { accept: 'text/html' } });
    for (const path of ['/', '/file/a', '/file/a/fields', '/backup/conflict/a', '/sign-in']) {
      expect(await (await open(path)).text()).toBe('the app');
    }
    expect((await open('/files/a/other')).status).toBe(404);
    expect((await fetch(`${url}/missing.js`)).status).toBe(404);
    expect(await (await open('/health')).json()).toEqual({ status: 'ok' });
    await rm(webRoot, { recursive: true });
  });
});
