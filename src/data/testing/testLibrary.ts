import { createHash, randomUUID } from 'node:crypto';

import { collectBytes, sourceOfBytes } from '@core/bytes/byteSource';
import type { FeatureContent } from '@core/model/feature';
import { partFromTuples } from '@core/model/geometry';

import type { BlobStore } from '../blobs/blobStore';
import type { Library } from '../library/libraryHandle';
import { openLibrary, type LibraryParts } from '../library/openLibrary';
import { openNodeConnection } from '../node/nodeConnection';

export function memoryBlobs(stored = new Map<string, Uint8Array>()): BlobStore {
  return {
    put: async (stream) => {
      const bytes = await collectBytes(stream);
      const hash = createHash('sha256').update(bytes).digest('hex');
      stored.set(hash, bytes);
      return hash;
    },
    has: async (hash) => stored.has(hash),
    open: async (hash) => {
      const bytes = stored.get(hash);
      if (!bytes) throw new Error(`No stored bytes under ${hash}`);
      return sourceOfBytes(bytes);
    },
    uriOf: async (hash) => `memory:${hash}`,
    list: async () => [...stored.keys()],
    remove: async (hash) => void stored.delete(hash),
  };
}

/** A library on real SQLite in memory. Opening one again on the same parts is a relaunch. */
export function openTestLibrary(parts: Partial<LibraryParts> = {}): Promise<Library> {
  return openLibrary({
    connection: parts.connection ?? openNodeConnection(':memory:'),
    blobs: parts.blobs ?? memoryBlobs(),
    newId: parts.newId ?? randomUUID,
    now: parts.now ?? Date.now,
  });
}

/** A waypoint, unless `changes` says otherwise. */
export function sampleContent(changes: Partial<FeatureContent> = {}): FeatureContent {
  return {
    name: 'Plot',
    description: '',
    geometry: [partFromTuples('point', [[25.28, 54.68]])],
    color: '#FF0000FF',
    iconId: null,
    meta: {},
    photos: [],
    ...changes,
  };
}
