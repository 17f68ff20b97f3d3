import type { ServerLimits } from './settings';
import type { BlobVault } from './storage/blobVault';
import type { ServerDatabase } from './storage/serverDatabase';

/** What every part of the server works with. */
export interface ServerContext {
  db: ServerDatabase;
  vault: BlobVault;
  limits: ServerLimits;
  now(): number;
  /** Must never be given a token, an address, a name or a query. */
  log(line: string): void;
  /** Without a closing slash. */
  publicUrl(): string;
}
