import { randomUUID } from 'expo-crypto';

import { openDeviceBlobs } from '../blobs/deviceBlobs';
import { openExpoConnection } from '../database/expoConnection';
import type { Library } from './libraryHandle';
import { openLibrary } from './openLibrary';

let opening: Promise<Library> | null = null;

async function open(): Promise<Library> {
  // The database comes first: it refuses a second browser tab, whose sweep would be unsafe.
  const connection = await openExpoConnection();
  const blobs = await openDeviceBlobs();
  const library = await openLibrary({ connection, blobs, newId: randomUUID, now: Date.now });
  void library.sweep();
  return library;
}

/** The device's one library. Every caller waits for the same opening; a failed one is retried. */
export function openAppLibrary(): Promise<Library> {
  opening ??= open().catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}
