import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { signInTo } from './testClient';
import type { TestAccount } from './testClient';

export interface ServerProcess {
  url: string;
  pid: number;
  signIn(email: string): Promise<TestAccount>;
  /** Resolves with the exit code, which is null after a kill. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** `npm run server` as a process of its own, on a free loopback port. */
export async function spawnServer(dataDir: string): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: join(__dirname, '../..'),
    env: { PATH: process.env.PATH, NODE_ENV: 'production', PORT: '0', DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout }).setMaxListeners(0);
  const waitForLine = (start: string) =>
    new Promise<string>((resolve, reject) => {
      lines.on('line', (line) => line.startsWith(start) && resolve(line.slice(start.length)));
      void exited.then(() => reject(new Error(`The server ended before it printed "${start}"`)));
    });

  const url = await waitForLine('Listening on ');
  return {
    url,
    pid: child.pid!,
    signIn: (email) => {
      const code = waitForLine(`Sign-in code for ${email}: `);
      return signInTo(url, email, () => code);
    },
    stop: async (signal) => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
