import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestListener, Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { hashOfBytes } from '@core/backupApi/testing/memoryBackupServer';
import { collectBytes, sourceOfBytes } from '@core/bytes/byteSource';
import { CancelledError } from '@core/model/appError';

import { serversPerTest } from '../../../server/testing/testServer';
import { createHttpRemote } from './httpRemote';

const startServer = serversPerTest();
const FROM_START = { after: 0, anchor: null };
const listening: Server[] = [];

async function serve(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  listening.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  for (const server of listening.splice(0)) server.close().closeAllConnections();
});

test.each([0, 1, 2 ** 20, 2 ** 20 + 1, 2 ** 21])(
  'a part of %i bytes comes back whole',
  async (size) => {
    const { remote } = await (await startServer()).signIn();
    const bytes = new Uint8Array(randomBytes(size));
    const hash = hashOfBytes(bytes);
    await remote.putBlob(hash, sourceOfBytes(bytes));
    expect(hashOfBytes(await collectBytes(await remote.getBlob(hash)))).toBe(hash);
  },
);

test('a redirect is not followed', async () => {
  const visited = jest.fn((_request, response) => response.end());
  const location = await serve(visited);
  const server = await serve((_request, response) => response.writeHead(307, { location }).end());
  await expect(
    createHttpRemote({ server, token: 'secret' }).listChanges(FROM_START),
  ).rejects.toMatchObject({
    code: 'backup:unexpectedAnswer',
  });
  expect(visited).not.toHaveBeenCalled();
});

test.each([
  [200, 'unexpectedAnswer'],
  [401, 'signedOut'],
  [404, 'unexpectedAnswer'],
  [410, 'unexpectedAnswer'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [503, 'unreachable'],
])("a proxy's page with status %i reads as %s", async (status, code) => {
  const server = await serve((_request, response) => response.writeHead(status).end('<html>'));
  await expect(createHttpRemote({ server }).listChanges(FROM_START)).rejects.toMatchObject({
    code: `backup:${code}`,
  });
});

test('a call ends when it is cancelled', async () => {
  const aborter = new AbortController();
  const server = await serve(() => aborter.abort());
  await expect(
    createHttpRemote({ server }, aborter.signal).listChanges(FROM_START),
  ).rejects.toThrow(CancelledError);
});
