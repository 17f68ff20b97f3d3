import { sourceOfBytes } from '../../bytes/byteSource';
import type { BackupRemote } from '../backupRemote';
import { CHANGES_PAGE_SIZE, FRESH_BLOB_LIFE_MS, SUPERSEDED_LIFE_MS } from '../ledger';
import type { Problem } from '../problems';
import {
  createEntry,
  createKmlEntry,
  deleteEntry,
  downloadText,
  makeManifest,
  reviseEntry,
  uploadBlob,
} from './entryWrites';
import { hashOfBytes } from './memoryBackupServer';

export const CONTRACT_QUOTA_BYTES = 8 * 2 ** 20;

/** A backend with two accounts and a quota of `CONTRACT_QUOTA_BYTES` each. */
export interface ContractSubject {
  remote: BackupRemote;
  stranger: BackupRemote;
  moveClock(ms: number): void;
  sweep(): Promise<void>;
  /** Takes a copy, and returns the function that goes back to it. */
  keepCopy(): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

const FROM_START = { after: 0, anchor: null };

function refused(call: Promise<unknown>, problem: Partial<Problem>): Promise<void> {
  return expect(call).rejects.toMatchObject({ problem });
}

/** What the stand-in and the real server must both do. */
export function describeBackupContract(open: () => Promise<ContractSubject>): void {
  let subject: ContractSubject;
  let remote: BackupRemote;
  beforeEach(async () => {
    subject = await open();
    remote = subject.remote;
  });
  afterEach(() => subject.close());

  describe('writes', () => {
    it('gives back a file as it was stored', async () => {
      const name = `Ąžuolynas "1" <b>'; --`;
      const file = await createKmlEntry(remote, '<kml>ą</kml>', { name, version: 7 });
      expect(file).toMatchObject({ name, version: 7, seq: 1, aside: false, expired: false });
      expect(await remote.getRevision(file.id)).toEqual(file);
      expect(await downloadText(remote, file.parts['doc.kml']!)).toBe('<kml>ą</kml>');
    });

    it('repeats the first answer for a known rev, even after later writes', async () => {
      const write = { id: 'a', manifest: makeManifest(), over: null, anchor: null };
      const first = await remote.commit(write);
      const second = await reviseEntry(remote, first, { name: 'Later' });
      expect(await remote.commit(write)).toEqual(first);
      expect(await remote.getRevision('a')).toEqual(second);
    });

    it('refuses a write over anything but the head, and names the head', async () => {
      const first = await createEntry(remote);
      const head = await reviseEntry(remote, first, { name: 'Second' });
      await refused(reviseEntry(remote, first, {}), { error: 'stale', head });
      const again = { id: first.id, manifest: makeManifest(), over: null, anchor: null };
      await refused(remote.commit(again), { error: 'stale', head });
      await refused(reviseEntry(remote, { ...head, id: 'x' }, {}), { error: 'stale', head: null });
    });

    it('lets exactly one of many simultaneous writes win', async () => {
      const base = await createEntry(remote);
      const writes = Array.from({ length: 10 }, () => reviseEntry(remote, base, {}));
      const outcomes = await Promise.allSettled(writes);
      expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
      expect(await remote.listHistory(base.id)).toHaveLength(2);
    });

    it('raises updatedAt while the clock stands still or goes back', async () => {
      const first = await createEntry(remote);
      const second = await reviseEntry(remote, first, {});
      subject.moveClock(-60_000);
      const third = await reviseEntry(remote, second, {});
      expect([second.updatedAt, third.updatedAt]).toEqual([1, 2].map((n) => first.updatedAt + n));
    });

    it('names each missing part once', async () => {
      const lost = hashOfBytes('lost');
      const parts = { 'doc.kml': await uploadBlob(remote, 'here'), 'a.jpg': lost, 'b.jpg': lost };
      const write = createEntry(remote, { format: 'kmz', parts });
      await refused(write, { error: 'missingParts', missing: [lost] });
    });

    it('refuses parts that do not fit the format', async () => {
      const hash = await uploadBlob(remote, 'x');
      for (const fields of [
        { format: 'folder', parts: { 'doc.kml': hash } },
        { format: 'gpx', parts: { 'doc.kml': hash } },
        { format: 'icon', parts: {} },
        { format: 'kml', parts: { 'doc.kml': hash }, deleted: true },
        { format: 'kmz', parts: { 'doc.kml': hash, '../a.jpg': hash } },
      ] as const) {
        await refused(createEntry(remote, fields as object), { error: 'invalid' });
      }
    });

    it('keeps an aside in history, and out of the head and the feed', async () => {
      const head = await createKmlEntry(remote, 'theirs');
      const parts = { 'doc.kml': await uploadBlob(remote, 'mine') };
      const manifest = makeManifest({ format: 'kml', parts, parentId: 'gone' });
      const write = { id: head.id, manifest, anchor: null };
      const aside = await remote.commit({ ...write, over: 'aside' });
      expect(await remote.getRevision(head.id)).toEqual(head);
      expect(await remote.getRevision(head.id, aside.rev)).toMatchObject({ parts, aside: true });
      expect((await remote.listChanges(FROM_START)).changes).toEqual([head]);
      expect(await remote.listHistory(head.id)).toMatchObject([{ aside: true }, { rev: head.rev }]);
      await refused(remote.commit({ ...write, over: { rev: head.rev } }), { error: 'invalid' });
    });
  });

  describe('the folder tree', () => {
    it('refuses a parent that is unknown, deleted or no folder', async () => {
      const deleted = await deleteEntry(remote, await createEntry(remote));
      const file = await createKmlEntry(remote, 'file');
      for (const parentId of ['unknown', deleted.id, file.id]) {
        await refused(createEntry(remote, { parentId }), { error: 'deadParent' });
      }
    });

    it('deletes a folder only after its children, and revives it', async () => {
      const folder = await createEntry(remote);
      const file = await createKmlEntry(remote, 'file', { parentId: folder.id });
      await refused(deleteEntry(remote, folder), { error: 'folderNotEmpty' });
      await deleteEntry(remote, file);
      const tombstone = await deleteEntry(remote, folder);
      expect(await reviseEntry(remote, tombstone, {})).toMatchObject({ deleted: false });
    });

    it('refuses the later of two moves that would make a cycle', async () => {
      const [a, b] = [await createEntry(remote), await createEntry(remote)];
      const inner = await createEntry(remote, { parentId: b.id });
      await reviseEntry(remote, a, { parentId: inner.id });
      await refused(reviseEntry(remote, b, { parentId: a.id }), { error: 'cycle' });
    });

    it('lets KML become KMZ, but no file become a folder', async () => {
      const kmz = await reviseEntry(remote, await createKmlEntry(remote, 'k'), { format: 'kmz' });
      const folder = { format: 'folder', parts: {} } as const;
      await refused(reviseEntry(remote, kmz, folder), { error: 'kindChanged' });
    });
  });

  describe('the feed', () => {
    it('pages through each head once, tombstones included', async () => {
      const first = await createEntry(remote);
      for (let n = 0; n < CHANGES_PAGE_SIZE; n++) await createEntry(remote);
      const tombstone = await deleteEntry(remote, first);
      const page = await remote.listChanges(FROM_START);
      expect([page.changes.length, page.more]).toEqual([CHANGES_PAGE_SIZE, true]);
      const last = await remote.listChanges({ after: page.cursor, anchor: tombstone.anchor });
      expect(last).toEqual({ changes: [tombstone], cursor: tombstone.seq, more: false });
      const quiet = await remote.listChanges({ after: last.cursor, anchor: tombstone.anchor });
      expect(quiet).toEqual({ changes: [], cursor: last.cursor, more: false });
    });

    it('tells of a restore, even when a replayed write regains its place', async () => {
      const kept = await createEntry(remote);
      const goBack = await subject.keepCopy();
      const write = { id: 'a', manifest: makeManifest(), over: null, anchor: kept.anchor };
      const { seq, anchor } = await remote.commit(write);
      await goBack();
      await refused(remote.listChanges({ after: seq, anchor: null }), { error: 'unknownAnchor' });
      expect(await remote.commit(write)).toMatchObject({ seq });
      await refused(remote.listChanges({ after: seq, anchor }), { error: 'unknownAnchor' });
      await refused(remote.commit({ ...write, id: 'b', anchor }), { error: 'unknownAnchor' });
      expect((await remote.listChanges({ after: 0, anchor: kept.anchor })).cursor).toBe(seq);
    });
  });

  describe('blobs', () => {
    it.each([0, 1, 2 ** 20, 2 ** 21 + 5])('returns %i bytes whole', async (size) => {
      const text = '0123456789'.repeat(size / 10 + 1).slice(0, size);
      const hash = await uploadBlob(remote, text);
      expect(await remote.hasBlob(hash)).toBe(true);
      expect(hashOfBytes(await downloadText(remote, hash))).toBe(hash);
    });

    it('keeps nothing that does not match its hash', async () => {
      const upload = remote.putBlob(hashOfBytes('a'), sourceOfBytes(new TextEncoder().encode('b')));
      await refused(upload, { error: 'hashMismatch' });
      expect(await remote.hasBlob(hashOfBytes('a'))).toBe(false);
      expect(await remote.hasBlob(hashOfBytes('b'))).toBe(false);
    });

    it('holds each account to its own quota, and counts a blob once', async () => {
      const large = (fill: number) => new Uint8Array(CONTRACT_QUOTA_BYTES * 0.75).fill(fill);
      await uploadBlob(remote, large(1));
      await uploadBlob(remote, large(1));
      await refused(uploadBlob(remote, large(2)), { error: 'quota' });
      await uploadBlob(subject.stranger, large(2));
    });

    it('spares an unused upload for seven days', async () => {
      const hash = await uploadBlob(remote, 'unused');
      subject.moveClock(FRESH_BLOB_LIFE_MS);
      await subject.sweep();
      expect(await remote.hasBlob(hash)).toBe(true);
      subject.moveClock(1);
      await subject.sweep();
      const write = createEntry(remote, { format: 'kml', parts: { 'doc.kml': hash } });
      await refused(write, { error: 'missingParts', missing: [hash] });
    });

    it('keeps replaced content for 90 days, and heads and waiting asides for good', async () => {
      const old = await createKmlEntry(remote, 'old');
      const hashes = [await uploadBlob(remote, 'head'), await uploadBlob(remote, 'aside')] as const;
      await reviseEntry(remote, old, { parts: { 'doc.kml': hashes[0] } });
      const manifest = makeManifest({ format: 'kml', parts: { 'doc.kml': hashes[1] } });
      await remote.commit({ id: old.id, manifest, over: 'aside', anchor: null });
      subject.moveClock(SUPERSEDED_LIFE_MS);
      await subject.sweep();
      expect(await downloadText(remote, hashOfBytes('old'))).toBe('old');
      subject.moveClock(1000);
      await subject.sweep();
      await refused(remote.getBlob(hashOfBytes('old')), { error: 'notFound' });
      const history = await remote.listHistory(old.id);
      expect(history.map(({ expired }) => expired)).toEqual([false, false, true]);
      expect(await Promise.all(hashes.map((hash) => remote.hasBlob(hash)))).toEqual([true, true]);
    });

    it('never sweeps a part from under a commit', async () => {
      const texts = Array.from({ length: 12 }, (_, n) => `part ${n}`);
      const hashes = await Promise.all(texts.map((text) => uploadBlob(remote, text)));
      subject.moveClock(FRESH_BLOB_LIFE_MS + 1);
      const commit = (hash: string) =>
        createEntry(remote, { format: 'kml', parts: { 'doc.kml': hash } }).then(
          Boolean,
          () => false,
        );
      const early = hashes.slice(0, 6).map(commit);
      await early[0];
      const sweeping = subject.sweep();
      const committed = await Promise.all([...early, ...hashes.slice(6).map(commit)]);
      await sweeping;
      expect(await Promise.all(hashes.map((hash) => remote.hasBlob(hash)))).toEqual(committed);
    });
  });

  it('shows one account nothing of another', async () => {
    const { stranger } = subject;
    const folder = await createEntry(remote);
    const { id, rev, anchor, parts } = await createKmlEntry(remote, 'private');
    expect((await stranger.listChanges(FROM_START)).changes).toEqual([]);
    expect(await stranger.hasBlob(parts['doc.kml']!)).toBe(false);
    await refused(stranger.getBlob(parts['doc.kml']!), { error: 'notFound' });
    await refused(stranger.getRevision(id), { error: 'notFound' });
    await refused(stranger.getRevision(id, rev), { error: 'notFound' });
    await refused(stranger.listHistory(id), { error: 'notFound' });
    await refused(stranger.listChanges({ after: 0, anchor }), { error: 'unknownAnchor' });
    await refused(createEntry(stranger, { format: 'kml', parts }), { error: 'missingParts' });
    await refused(createEntry(stranger, { parentId: folder.id }), { error: 'deadParent' });
    await stranger.commit({ id, manifest: makeManifest({ rev }), over: null, anchor: null });
    expect(await remote.getRevision(id)).toMatchObject({ format: 'kml', parts });
  });
}
