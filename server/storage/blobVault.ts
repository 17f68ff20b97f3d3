import type { ByteSource, ByteStream } from '../../src/core/bytes/byteSource';
import type { BlobHash } from '../../src/core/model/feature';

/** Bytes that have arrived whole and belong to no account yet. */
export interface StagedBlob extends ByteSource {
  hash: BlobHash;
  /** Resolves once the bytes would survive a power cut. */
  publish(accountId: string): Promise<void>;
  /** Harmless after `publish`. */
  discard(): Promise<void>;
}

/** Where each account's blobs lie. Everything else that the server knows is in the database. */
export interface BlobVault {
  stage(stream: ByteStream): Promise<StagedBlob>;
  open(accountId: string, hash: BlobHash): Promise<ByteSource | null>;
  remove(accountId: string, hash: BlobHash): Promise<void>;
  removeAccount(accountId: string): Promise<void>;
}
