import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { createKmlEntry } from '../../src/core/backupApi/testing/entryWrites';
import { startLoopbackMail } from '../testing/loopbackMail';
import type { LoopbackMail } from '../testing/loopbackMail';
import { postJson } from '../testing/testClient';
import { serversPerTest } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';
import { digestSecret } from './secrets';
import { IDLE_SESSION_LIFE_MS } from './sessions';

const start = serversPerTest();
const MINUTE_MS = 60_000;
const email = 'forester@example.com';
const secret = 'kept on the phone';

function request(server: TestServer, fields = {}, headers = {}): Promise<Response> {
  const body = { email, challenge: digestSecret(secret), ...fields };
  return postJson(`${server.url}/auth/request`, body, headers);
}

async function redeem(server: TestServer, fields: object): Promise<number> {
  return (await postJson(`${server.url}/auth/redeem`, { secret, ...fields })).status;
}

async function requestCode(server: TestServer): Promise<{ code: string; token: string }> {
  await request(server);
  const { code, link } = server.notices.at(-1)!;
  return { code, token: link.split('#token=')[1]! };
}

async function readDatabaseFiles({ dataDir }: TestServer): Promise<string> {
  const names = (await readdir(dataDir)).filter((name) => name.startsWith('backup.sqlite'));
  return (await Promise.all(names.map((name) => readFile(join(dataDir, name), 'latin1')))).join();
}

describe('with a mail server', () => {
  let smtp: LoopbackMail;
  beforeEach(async () => (smtp = await startLoopbackMail()));
  afterEach(() => smtp.close());

  it('mails a link under the public address and a code, in the language asked for', async () => {
    const server = await start({ smtpUrl: smtp.smtpUrl, publicUrl: 'https://maps.example/' });
    await request(server, { email: ' Forester@Example.com ', language: 'lt' });
    const { recipients, mail } = smtp.received[0]!;
    expect(recipients).toEqual([email]);
    expect(mail.from?.value[0]?.address).toBe('no-reply@maps.example');
    expect(mail.subject).toMatch(/^Prisijungimas/);
    expect(mail.text).toMatch(
      /^https:\/\/maps\.example\/auth\/link\?language=lt#token=[\w-]{43}$/m,
    );
    expect(await redeem(server, { email, code: /^\d{8}$/m.exec(mail.text!)![0] })).toBe(200);
    expect(server.notices).toEqual([]);
  });

  it('sends nothing to an address that is a list or carries a header', async () => {
    const server = await start({ smtpUrl: smtp.smtpUrl });
    for (const bad of ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a']) {
      expect((await request(server, { email: bad })).status).toBe(400);
    }
    expect(smtp.received).toEqual([]);
  });

  it('says so when the mail is refused, and logs no address', async () => {
    const server = await start({ smtpUrl: smtp.smtpUrl });
    const answer = await request(server, { email: 'nobody@refused.example' });
    expect(await answer.json()).toMatchObject({ error: 'upstreamFailed' });
    expect(server.logLines[0]).toBe('The sign-in mail was not sent: EENVELOPE 550');
  });
});

describe('codes and links', () => {
  it('work once, and one uses up the other', async () => {
    const server = await start();
    const { code, token } = await requestCode(server);
    expect(await redeem(server, { token })).toBe(200);
    expect(await redeem(server, { token })).toBe(400);
    expect(await redeem(server, { email, code })).toBe(400);
  });

  it('are not used up by anyone without the secret, or by opening the link', async () => {
    const server = await start();
    const { code, token } = await requestCode(server);
    for (let n = 0; n < 6; n++) {
      expect(await redeem(server, { token, secret: 'a guess' })).toBe(400);
      expect(await (await fetch(server.notices[0]!.link)).text()).toContain('Open in app');
    }
    expect(await redeem(server, { email, code: code.replace(/^.{4}/, '$& ') })).toBe(200);
  });

  it('hold only for the address that they were sent to', async () => {
    const server = await start();
    const { code } = await requestCode(server);
    expect(await redeem(server, { email: 'other@example.com', code })).toBe(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answer the right code with %i', async (tries, status) => {
    const server = await start();
    const { code } = await requestCode(server);
    const wrong = code === '00000000' ? '11111111' : '00000000';
    await Promise.all(Array.from({ length: tries }, () => redeem(server, { email, code: wrong })));
    expect(await redeem(server, { email, code })).toBe(status);
  });

  it.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 400],
  ])('after %i ms answer with %i', async (ms, status) => {
    const server = await start();
    const { token } = await requestCode(server);
    server.now += ms;
    expect(await redeem(server, { token })).toBe(status);
  });

  it('are stored hashed, like session tokens', async () => {
    const server = await start();
    const { code, token } = await requestCode(server);
    const account = await server.signIn();
    const stored = await readDatabaseFiles(server);
    expect(stored).toContain(email);
    for (const text of [code, token, account.token]) expect(stored).not.toContain(text);
  });

  it('are promised alike to known and unknown addresses', async () => {
    const server = await start();
    await server.signIn(email);
    for (const address of [email, 'unknown@example.com']) {
      const answer = await request(server, { email: address });
      expect([answer.status, await answer.text()]).toEqual([202, '{}']);
    }
  });
});

describe('rate limits', () => {
  it('cap the mails to one address, across a restart, for an hour', async () => {
    const server = await start({ limits: { mailsPerHour: 1 } });
    await request(server);
    await server.whileStopped(async () => undefined);
    expect(await (await request(server)).json()).toMatchObject({ error: 'rateLimited' });
    server.now += 60 * MINUTE_MS;
    expect((await request(server)).status).toBe(202);
  });

  async function statusesFrom(server: TestServer, clients: string[]): Promise<number[]> {
    const statuses = [];
    for (const client of clients) {
      statuses.push((await request(server, {}, { 'x-forwarded-for': client })).status);
    }
    return statuses;
  }

  it('count each client behind a trusted proxy by the address that the proxy saw', async () => {
    const server = await start({ limits: { signInsPerHour: 1 }, trustProxy: '127.0.0.1' });
    const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'];
    expect(await statusesFrom(server, clients)).toEqual([202, 202, 429]);
  });

  it('believe no forwarded address without a trusted proxy', async () => {
    const server = await start({ limits: { signInsPerHour: 1 } });
    expect(await statusesFrom(server, ['192.0.2.1', '192.0.2.2'])).toEqual([202, 429]);
  });
});

describe('sessions', () => {
  it('end on sign-out, for that device alone', async () => {
    const server = await start();
    const [phone, tablet] = [await server.signIn(), await server.signIn()];
    expect(tablet.accountId).toBe(phone.accountId);
    await phone.call('/auth/sign-out', { method: 'POST' });
    expect((await phone.call('/changes')).status).toBe(401);
    expect((await tablet.call('/changes')).status).toBe(200);
  });

  it('last while in use, and end after 180 idle days', async () => {
    const server = await start();
    const phone = await server.signIn();
    for (const [ms, status] of [
      [-1, 200],
      [-1, 200],
      [0, 401],
    ] as const) {
      server.now += IDLE_SESSION_LIFE_MS + ms;
      expect((await phone.call('/changes')).status).toBe(status);
    }
  });

  it('all end with the account, which leaves nothing behind', async () => {
    const server = await start();
    const [phone, tablet] = [await server.signIn(), await server.signIn()];
    const neighbour = await server.signIn('neighbour@example.com');
    await createKmlEntry(phone.remote, 'same bytes', { name: 'Secret grove' });
    const kept = await createKmlEntry(neighbour.remote, 'same bytes');

    expect((await phone.call('/account', { method: 'DELETE' })).status).toBe(204);
    expect((await tablet.call('/changes')).status).toBe(401);
    expect(await readdir(join(server.dataDir, 'blobs'))).toEqual([neighbour.accountId]);
    expect(await neighbour.remote.hasBlob(kept.parts['doc.kml']!)).toBe(true);
    await server.whileStopped(async () => {
      expect(await readDatabaseFiles(server)).not.toMatch(/Secret grove|forester@/);
    });
    expect((await server.signIn()).accountId).not.toBe(phone.accountId);
  });

  it('stay ended when erasing is cut short, and the next start finishes it', async () => {
    const server = await start();
    await createKmlEntry((await server.signIn()).remote, 'left over');
    await server.whileStopped(async () => {
      new Sqlite(join(server.dataDir, 'backup.sqlite'))
        .exec('DELETE FROM sessions; DELETE FROM revisions; DELETE FROM blobs')
        .exec('UPDATE accounts SET email = NULL')
        .close();
    });
    await server.running.sweep();
    expect(await readdir(join(server.dataDir, 'blobs'))).toEqual([]);
  });
});
