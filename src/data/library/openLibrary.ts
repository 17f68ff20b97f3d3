import pLimit from 'p-limit';

import type { BlobStore } from '../blobs/blobStore';
import { claimBlobs } from '../blobs/claimedBlobs';
import { queueConnection, type Sql } from '../database/sqlDatabase';
import { upgradeDatabase } from '../database/upgradeDatabase';
import type { Library, LibraryEvent, LibraryEvents } from './libraryHandle';
import { discardLeftovers, sweepStorage } from './sweepStorage';

export interface LibraryParts extends Pick<Library, 'newId' | 'now'> {
  connection: Sql;
  blobs: BlobStore;
}

/** Opens a library, upgrading its tables and dropping what an interrupted job left behind. */
export async function openLibrary(parts: LibraryParts): Promise<Library> {
  const db = queueConnection(parts.connection);
  const blobs = claimBlobs(parts.blobs);
  await upgradeDatabase(db);
  await discardLeftovers(db);

  const listeners = new Set<(event: LibraryEvent) => void>();
  const events: LibraryEvents = {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    listen: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const inTurn = pLimit(1);
  const sweep = (): Promise<void> =>
    inTurn(sweepStorage, db, blobs).catch((error) => events.emit({ type: 'sweepFailed', error }));

  return { db, blobs, events, sweep, newId: parts.newId, now: parts.now };
}
