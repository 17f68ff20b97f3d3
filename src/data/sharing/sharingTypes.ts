import type { ByteStream } from '@core/bytes/byteSource';

export interface OutgoingFile {
  /** With its extension, and safe on every file system. */
  name: string;
  mimeType: string;
  bytes: ByteStream;
}

export type Destination = 'save' | 'share';

/** `unknown` after a share sheet, which does not tell sending from backing out. */
export type Delivery = 'saved' | 'cancelled' | 'unknown';
