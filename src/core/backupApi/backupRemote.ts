import type { JobOptions } from '../async/job';
import type { ByteSource, ByteStream } from '../bytes/byteSource';
import type { BlobHash } from '../model/feature';
import type { ChangesPage, HistoryItem, Manifest, Revision } from './manifest';

export interface EntryWrite {
  id: string;
  manifest: Manifest;
  /** The head that this write replaces, null for a new entry, or `aside` to leave the head alone. */
  over: { rev: string } | null | 'aside';
  /**
   * The highest anchor that the writer has seen. Without this check, its own write to a restored
   * server would give it a valid anchor and hide the restore.
   */
  anchor: string | null;
}

export interface ChangesQuery {
  after: number;
  anchor: string | null;
}

/** One account on one server. A call that the server refuses rejects with a `BackupRefusal`. */
export interface BackupRemote {
  /** `PUT /files/{id}`, or `PUT /files/{id}/aside`. */
  commit(write: EntryWrite): Promise<Revision>;
  /** `GET /changes?after=&anchor=`. */
  listChanges(query: ChangesQuery): Promise<ChangesPage>;
  /** `GET /files/{id}/meta`, with `?rev=` for another than the head. Refused with `notFound`. */
  getRevision(id: string, rev?: string): Promise<Revision>;
  /** `GET /files/{id}/meta?history`: newest first. Refused with `notFound`. */
  listHistory(id: string): Promise<HistoryItem[]>;
  /** `HEAD /blobs/{hash}`. A commit's `missingParts` refusal answers for many parts at once. */
  hasBlob(hash: BlobHash): Promise<boolean>;
  /** `PUT /blobs/{hash}`. */
  putBlob(hash: BlobHash, source: ByteSource, job?: JobOptions): Promise<void>;
  /** `GET /blobs/{hash}`, which honours `Range`. Refused with `notFound`. */
  getBlob(hash: BlobHash, job?: JobOptions): Promise<ByteStream>;
}
