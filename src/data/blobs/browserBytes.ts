import type { ByteSource } from '@core/bytes/byteSource';

export function sourceOfBlob(blob: Blob): ByteSource {
  return {
    blob,
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
