import type { BlobHash } from '../model/feature';
import type { ChangesQuery, EntryWrite } from './backupRemote';
import { seqOfAnchor } from './manifest';
import type { ChangesPage, EntryFormat, HistoryItem, Manifest, Revision } from './manifest';
import { refuseRequest } from './problems';

const DAY_MS = 24 * 60 * 60 * 1000;
export const SUPERSEDED_LIFE_MS = 90 * DAY_MS;
export const FRESH_BLOB_LIFE_MS = 7 * DAY_MS;
export const CHANGES_PAGE_SIZE = 200;

/** One account's revisions and blobs. The caller keeps every other writer out while it is in use. */
export interface AccountLedger {
  /** The head, unless `rev` is given. */
  find(id: string, rev?: string): Promise<Revision | null>;
  /** Newest first. */
  history(id: string): Promise<HistoryItem[]>;
  /** Of the entry's newest revision, aside or not; 0 if it has none. */
  lastUpdatedAt(id: string): Promise<number>;
  lastSeq(): Promise<number>;
  anchorAt(seq: number): Promise<string | null>;
  headsAfter(seq: number, limit: number): Promise<Revision[]>;
  hasLiveChild(id: string): Promise<boolean>;
  missingBlobs(hashes: BlobHash[]): Promise<BlobHash[]>;
  /** Unless it is an aside, it becomes the head and supersedes the entry's other revisions. */
  append(revision: Revision): Promise<void>;
  expireSupersededBefore(time: number): Promise<void>;
  /** The parts of every revision, history included. */
  allParts(): AsyncIterable<Manifest['parts']>;
  blobsStoredBefore(time: number): Promise<BlobHash[]>;
}

export interface CommitMoment {
  now: number;
  /** Never given twice, even by a server that was restored. */
  stamp: string;
}

export async function commitToLedger(
  ledger: AccountLedger,
  { id, manifest, over, anchor }: EntryWrite,
  { now, stamp }: CommitMoment,
): Promise<Revision> {
  await checkAnchor(ledger, anchor);
  const aside = over === 'aside';
  const known = await ledger.find(id, manifest.rev);
  if (known && known.aside !== aside) {
    throw refuseRequest('invalid', { message: 'A head and an aside cannot share a rev' });
  }
  if (known) return known;

  const head = await ledger.find(id);
  if (!aside && head?.rev !== over?.rev) throw refuseRequest('stale', { head });
  if (head && kindOf(head.format) !== kindOf(manifest.format)) throw refuseRequest('kindChanged');
  if (!aside) await checkTree(ledger, id, manifest);
  const missing = await ledger.missingBlobs([...new Set(Object.values(manifest.parts))]);
  if (missing.length > 0) throw refuseRequest('missingParts', { missing });

  const seq = (await ledger.lastSeq()) + 1;
  const revision: Revision = {
    ...manifest,
    id,
    seq,
    anchor: `${seq}.${stamp}`,
    updatedAt: Math.max(now, (await ledger.lastUpdatedAt(id)) + 1),
    aside,
    expired: false,
  };
  await ledger.append(revision);
  return revision;
}

export async function readLedgerChanges(
  ledger: AccountLedger,
  { after, anchor }: ChangesQuery,
): Promise<ChangesPage> {
  await checkAnchor(ledger, anchor);
  if (after > (await ledger.lastSeq())) throw refuseRequest('unknownAnchor');
  const heads = await ledger.headsAfter(after, CHANGES_PAGE_SIZE + 1);
  const changes = heads.slice(0, CHANGES_PAGE_SIZE);
  return { changes, cursor: changes.at(-1)?.seq ?? after, more: heads.length > changes.length };
}

export async function readLedgerRevision(
  ledger: AccountLedger,
  id: string,
  rev?: string,
): Promise<Revision> {
  const revision = await ledger.find(id, rev);
  if (!revision) throw refuseRequest('notFound');
  return revision;
}

export async function readLedgerHistory(ledger: AccountLedger, id: string): Promise<HistoryItem[]> {
  const history = await ledger.history(id);
  if (history.length === 0) throw refuseRequest('notFound');
  return history;
}

/** Expires old content, and names the blobs to remove before the next writer is let in. */
export async function sweepLedger(ledger: AccountLedger, now: number): Promise<BlobHash[]> {
  await ledger.expireSupersededBefore(now - SUPERSEDED_LIFE_MS);
  const unused = new Set(await ledger.blobsStoredBefore(now - FRESH_BLOB_LIFE_MS));
  for await (const parts of ledger.allParts()) {
    for (const hash of Object.values(parts)) unused.delete(hash);
  }
  return [...unused];
}

async function checkAnchor(ledger: AccountLedger, anchor: string | null): Promise<void> {
  if (anchor !== null && (await ledger.anchorAt(seqOfAnchor(anchor))) !== anchor) {
    throw refuseRequest('unknownAnchor');
  }
}

async function checkTree(ledger: AccountLedger, id: string, manifest: Manifest): Promise<void> {
  if (manifest.deleted) {
    if (await ledger.hasLiveChild(id)) throw refuseRequest('folderNotEmpty');
    return;
  }
  for (let ancestorId = manifest.parentId; ancestorId !== null;) {
    if (ancestorId === id) throw refuseRequest('cycle');
    const ancestor = await ledger.find(ancestorId);
    if (ancestor?.format !== 'folder' || ancestor.deleted) throw refuseRequest('deadParent');
    ancestorId = ancestor.parentId;
  }
}

function kindOf(format: EntryFormat): 'folder' | 'icon' | 'file' {
  return format === 'folder' || format === 'icon' ? format : 'file';
}
