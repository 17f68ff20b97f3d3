import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BackupRemote } from '../../src/core/backupApi/backupRemote';
import { sessionGrantSchema } from '../../src/core/backupApi/signIn';
import type { SessionGrant } from '../../src/core/backupApi/signIn';
import { createHttpRemote } from '../../src/data/backup/httpRemote';
import type { ServerOptions, SignInNotice } from '../settings';
import { digestSecret } from '../signIn/secrets';
import { startServer } from '../startServer';
import type { RunningServer } from '../startServer';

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

/** The real server on a free loopback port, with a throw-away folder and a settable clock. */
export class TestServer {
  now = Date.UTC(2030, 0, 1);
  readonly notices: SignInNotice[] = [];
  readonly logLines: string[] = [];
  running!: RunningServer;

  private constructor(
    readonly dataDir: string,
    private readonly options: Partial<ServerOptions>,
  ) {}

  static async start(options: Partial<ServerOptions> = {}): Promise<TestServer> {
    const server = new TestServer(options.dataDir ?? (await makeTempFolder()), options);
    await server.listen(0);
    return server;
  }

  get url(): string {
    return this.running.url;
  }

  signIn(email = 'forester@example.com'): Promise<TestAccount> {
    return signInTo(this.url, email, () => this.notices.findLast((n) => n.email === email)!.code);
  }

  /** Stops the server for `work`, and starts it again on the same port. */
  async whileStopped(work: () => Promise<void>): Promise<void> {
    await this.running.close();
    await work();
    await this.listen(Number(new URL(this.url).port));
  }

  async close(): Promise<void> {
    await this.running.close();
    await rm(this.dataDir, { recursive: true });
  }

  private async listen(port: number): Promise<void> {
    this.running = await startServer({
      dataDir: this.dataDir,
      port,
      now: () => this.now,
      log: (line) => this.logLines.push(line),
      onSignIn: (notice) => this.notices.push(notice),
      ...this.options,
    });
  }
}

/** Starts servers that are closed after each test. */
export function serversPerTest(): (options?: Partial<ServerOptions>) => Promise<TestServer> {
  const servers: TestServer[] = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));
  return async (options) => {
    const server = await TestServer.start(options);
    servers.push(server);
    return server;
  };
}
