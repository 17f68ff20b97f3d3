import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import pLimit from 'p-limit';

import type { ServerContext } from './context';
import { buildApi } from './http/buildApi';
import { chooseHost, DEFAULT_LIMITS } from './settings';
import type { ServerOptions } from './settings';
import { openFolderVault } from './storage/folderVault';
import { openServerDatabase } from './storage/serverDatabase';
import { sweepServer } from './storage/sweepServer';

const SWEEP_INTERVAL_MS = 6 * 60 * 60 * 1000;
const SHUTDOWN_GRACE_MS = 8000;
const IDLE_CHECK_MS = 50;
const OWNER_ONLY = 0o700;

export interface RunningServer {
  /** Without a closing slash. */
  url: string;
  /** Runs the clean-up that otherwise follows the start, and then every six hours. */
  sweep(): Promise<void>;
  /** Lets running requests finish, for a few seconds at most, and closes the database. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const host = chooseHost(options);
  await mkdir(options.dataDir, { recursive: true, mode: OWNER_ONLY });
  let url = '';
  const context: ServerContext = {
    vault: await openFolderVault(options.dataDir),
    db: await openServerDatabase(join(options.dataDir, 'backup.sqlite')),
    limits: { ...DEFAULT_LIMITS, ...options.limits },
    now: options.now ?? Date.now,
    log: options.log ?? (() => undefined),
    publicUrl: () => options.publicUrl?.replace(/\/+$/, '') ?? url,
  };

  const api = await buildApi(context, options);
  try {
    url = await api.listen({ host, port: options.port ?? 0 });
  } catch (error) {
    await context.db.destroy();
    throw error;
  }

  const inTurn = pLimit(1);
  const sweep = () => inTurn(sweepServer, context);
  const sweepInBackground = () => {
    sweep().catch((error: Error) => context.log(`The sweep failed: ${error.stack}`));
  };
  const sweepTimer = setInterval(sweepInBackground, SWEEP_INTERVAL_MS);
  sweepInBackground();

  async function close(): Promise<void> {
    clearInterval(sweepTimer);
    // A connection that was busy when closing began would otherwise be kept alive.
    const idleTimer = setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await api.close();
    clearInterval(idleTimer);
    clearTimeout(deadline);
    await inTurn(() => context.db.destroy());
  }
  return { url, sweep, close };
}
