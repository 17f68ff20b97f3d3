import { createHash } from 'node:crypto';

import pLimit from 'p-limit';

import { collectBytes, streamBytes, streamSource } from '../../bytes/byteSource';
import type { BlobHash } from '../../model/feature';
import type { BackupRemote } from '../backupRemote';
import {
  commitToLedger,
  readLedgerChanges,
  readLedgerHistory,
  readLedgerRevision,
  sweepLedger,
} from '../ledger';
import type { AccountLedger } from '../ledger';
import { keySchema, manifestSchema } from '../manifest';
import type { Revision } from '../manifest';
import { refuseRequest } from '../problems';

interface MemoryAccount {
  /** By rising `seq`. A revision is replaced, never changed, so snapshots can share it. */
  revisions: Revision[];
  supersededAt: Map<number, number>;
  blobs: Map<BlobHash, { bytes: Uint8Array; storedAt: number }>;
}

export type ServerSnapshot = ReadonlyMap<string, MemoryAccount>;

export function hashOfBytes(bytes: Uint8Array | string): BlobHash {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The backend's stand-in: the real commit rules over memory, deterministic, with a settable clock. */
export class MemoryBackupServer {
  /** Milliseconds since 1970. */
  now = Date.UTC(2030, 0, 1);
  quotaBytes = Infinity;

  private accounts = new Map<string, MemoryAccount>();
  private stampCount = 0;
  private readonly inTurn = pLimit(1);

  remoteFor(accountId = 'account'): BackupRemote {
    const withLedger = <T>(work: (ledger: AccountLedger) => Promise<T>): Promise<T> =>
      this.inTurn(async () => copyJson(await work(ledgerOver(this.account(accountId)))));
    return {
      commit: (write) =>
        withLedger((ledger) => {
          const parsed = manifestSchema.safeParse(write.manifest);
          if (!parsed.success || !keySchema.safeParse(write.id).success) {
            throw refuseRequest('invalid');
          }
          const moment = { now: this.now, stamp: `s${++this.stampCount}` };
          return commitToLedger(ledger, { ...write, manifest: parsed.data }, moment);
        }),
      listChanges: (query) => withLedger((ledger) => readLedgerChanges(ledger, query)),
      getRevision: (id, rev) => withLedger((ledger) => readLedgerRevision(ledger, id, rev)),
      listHistory: (id) => withLedger((ledger) => readLedgerHistory(ledger, id)),
      hasBlob: async (hash) => this.account(accountId).blobs.has(hash),
      putBlob: async (hash, source, job) => {
        const bytes = await collectBytes(streamSource(source));
        if (hashOfBytes(bytes) !== hash) throw refuseRequest('hashMismatch');
        await this.inTurn(() => {
          const { blobs } = this.account(accountId);
          const usedBytes = [...blobs.values()].reduce((sum, blob) => sum + blob.bytes.length, 0);
          if (!blobs.has(hash) && usedBytes + bytes.length > this.quotaBytes) {
            throw refuseRequest('quota');
          }
          blobs.set(hash, { bytes, storedAt: this.now });
        });
        job?.onProgress?.(1);
      },
      getBlob: async (hash) => {
        const blob = this.account(accountId).blobs.get(hash);
        if (!blob) throw refuseRequest('notFound');
        return streamBytes(blob.bytes);
      },
    };
  }

  /** Expires old content and removes the blobs that nothing needs. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      for (const account of this.accounts.values()) {
        for (const hash of await sweepLedger(ledgerOver(account), this.now)) {
          account.blobs.delete(hash);
        }
      }
    });
  }

  snapshot(): ServerSnapshot {
    return copyAccounts(this.accounts);
  }

  /** Goes back to an older copy, or without one to an empty server. */
  restore(snapshot: ServerSnapshot = new Map()): void {
    this.accounts = copyAccounts(snapshot);
  }

  /** Every revision by rising `seq`, for a test to look into. */
  revisionsOf(accountId = 'account'): readonly Revision[] {
    return this.account(accountId).revisions;
  }

  private account(id: string): MemoryAccount {
    const account = this.accounts.get(id) ?? {
      revisions: [],
      supersededAt: new Map(),
      blobs: new Map(),
    };
    this.accounts.set(id, account);
    return account;
  }
}

function ledgerOver({ revisions, supersededAt, blobs }: MemoryAccount): AccountLedger {
  const isHead = ({ aside, seq }: Revision): boolean => !aside && !supersededAt.has(seq);
  const ofEntry = (id: string): Revision[] => revisions.filter((revision) => revision.id === id);
  return {
    find: async (id, rev) =>
      ofEntry(id).find(rev === undefined ? isHead : (revision) => revision.rev === rev) ?? null,
    history: async (id) =>
      ofEntry(id)
        .map(({ parts: _parts, ...item }) => item)
        .reverse(),
    lastUpdatedAt: async (id) => ofEntry(id).at(-1)?.updatedAt ?? 0,
    lastSeq: async () => revisions.length,
    anchorAt: async (seq) => revisions[seq - 1]?.anchor ?? null,
    headsAfter: async (seq, limit) => revisions.slice(seq).filter(isHead).slice(0, limit),
    hasLiveChild: async (id) =>
      revisions.some((child) => child.parentId === id && !child.deleted && isHead(child)),
    missingBlobs: async (hashes) => hashes.filter((hash) => !blobs.has(hash)),
    append: async (revision) => {
      for (const { seq } of revision.aside ? [] : ofEntry(revision.id)) {
        if (!supersededAt.has(seq)) supersededAt.set(seq, revision.updatedAt);
      }
      revisions.push(revision);
    },
    expireSupersededBefore: async (time) => {
      for (const [index, revision] of revisions.entries()) {
        if ((supersededAt.get(revision.seq) ?? Infinity) < time) {
          revisions[index] = { ...revision, parts: {}, expired: true };
        }
      }
    },
    allParts: async function* () {
      for (const revision of revisions) yield revision.parts;
    },
    blobsStoredBefore: async (time) =>
      [...blobs].filter(([, blob]) => blob.storedAt < time).map(([hash]) => hash),
  };
}

function copyAccounts(accounts: ServerSnapshot): Map<string, MemoryAccount> {
  return new Map(
    [...accounts].map(([id, { revisions, supersededAt, blobs }]) => [
      id,
      { revisions: [...revisions], supersededAt: new Map(supersededAt), blobs: new Map(blobs) },
    ]),
  );
}

function copyJson<T>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T;
}
