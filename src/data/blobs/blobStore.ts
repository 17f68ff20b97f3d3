import type { ByteSource, ByteStream } from '@core/bytes/byteSource';
import type { BlobHash } from '@core/model/feature';

/** Photos, icons and originals, each stored once under the SHA-256 of its bytes. */
export interface BlobStore {
  /** Stores the stream whole or not at all. */
  put(stream: ByteStream): Promise<BlobHash>;
  has(hash: BlobHash): Promise<boolean>;
  open(hash: BlobHash): Promise<ByteSource>;
  /** An address that an image view or an upload can read. Valid until the app ends; never store it. */
  uriOf(hash: BlobHash): Promise<string>;
  list(): Promise<BlobHash[]>;
  remove(hash: BlobHash): Promise<void>;
}
