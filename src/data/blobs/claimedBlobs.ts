import type { BlobHash } from '@core/model/feature';

import type { BlobStore } from './blobStore';

/** Bytes are stored before the row that uses them, so `put` and `has` claim them for a while. */
export interface ClaimedBlobs extends BlobStore {
  /** Gives up one claim on each hash, once a row uses it or it is not wanted after all. */
  release(hashes: Iterable<BlobHash>): void;
  /** Removes what is neither in use nor claimed. */
  removeUnused(listUsed: () => Promise<Set<BlobHash>>): Promise<void>;
}

const CLAIM_MS = 60 * 60 * 1000;

export function claimBlobs(store: BlobStore): ClaimedBlobs {
  const claims = new Map<BlobHash, number[]>();
  let writing = 0;
  let claimsMade = 0;
  let removal: Promise<unknown> = Promise.resolve();

  const claim = (hash: BlobHash): void => {
    claimsMade++;
    claims.set(hash, [...(claims.get(hash) ?? []), performance.now()]);
  };
  const isClaimed = (hash: BlobHash): boolean =>
    claims.get(hash)?.some((at) => performance.now() - at < CLAIM_MS) ?? false;

  return {
    ...store,
    put: async (stream) => {
      writing++;
      try {
        await removal;
        const hash = await store.put(stream);
        claim(hash);
        return hash;
      } finally {
        writing--;
      }
    },
    has: async (hash) => {
      claim(hash);
      await removal;
      return store.has(hash);
    },
    release: (hashes) => {
      for (const hash of hashes) claims.get(hash)?.shift();
    },
    removeUnused: async (listUsed) => {
      const claimsBefore = claimsMade;
      const unclaimed = (await store.list()).filter((hash) => !isClaimed(hash));
      const used = await listUsed();
      for (const hash of unclaimed) {
        // Someone is storing bytes, so the lists may be stale. The next sweep goes on from here.
        if (writing > 0 || claimsMade !== claimsBefore) return;
        if (used.has(hash)) continue;
        const removing = store.remove(hash);
        removal = Promise.allSettled([removing]);
        await removing;
      }
    },
  };
}
