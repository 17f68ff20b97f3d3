import { rm } from 'node:fs/promises';

import type { ServerOptions, SignInNotice } from '../settings';
import { startServer } from '../startServer';
import type { RunningServer } from '../startServer';
import { makeTempFolder, signInTo } from './testClient';
import type { TestAccount } from './testClient';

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
