import { randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BackupRemote } from '../../src/core/backupApi/backupRemote';
import { sessionGrantSchema } from '../../src/core/backupApi/signIn';
import type { SessionGrant } from '../../src/core/backupApi/signIn';
import { createHttpRemote } from '../../src/data/backup/httpRemote';
import { digestSecret } from '../signIn/secrets';

export interface TestAccount extends SessionGrant {
  remote: BackupRemote;
  call(path: string, init?: RequestInit): Promise<Response>;
}

export function makeTempFolder(): Promise<string> {
  return mkdtemp(join(tmpdir(), 'map-server-'));
}

export function postJson(url: string, body: unknown, headers = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export async function signInTo(
  url: string,
  email: string,
  readCode: () => string | Promise<string>,
): Promise<TestAccount> {
  const secret = randomUUID();
  await postJson(`${url}/auth/request`, { email, challenge: digestSecret(secret) });
  const answer = await postJson(`${url}/auth/redeem`, { email, code: await readCode(), secret });
  const grant = sessionGrantSchema.parse(await answer.json());
  const authorization = `Bearer ${grant.token}`;
  return {
    ...grant,
    remote: createHttpRemote({ server: url, token: grant.token }),
    call: (path, init) =>
      fetch(url + path, { ...init, headers: { authorization, ...init?.headers } }),
  };
}
