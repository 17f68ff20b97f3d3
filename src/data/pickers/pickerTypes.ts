import type { ByteSource } from '@core/bytes/byteSource';

/** A copy that the system made for the app. Call `discard` when done with it. */
export interface TemporaryFile {
  source: ByteSource;
  discard(): void;
}

export interface PickedDocument extends TemporaryFile {
  /** With its extension, if it has one. */
  name: string;
}

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}
