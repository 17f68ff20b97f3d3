export type ByteStream = AsyncIterable<Uint8Array>;

/** Bytes that can be read in any order without being held in memory. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** In a browser, the same bytes in a form that it uploads without stopping the page. */
  blob?: Blob;
}

const CHUNK_BYTES = 128 * 1024;

export function sourceOfBytes(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function* streamSource(source: ByteSource, start = 0, end = source.size): ByteStream {
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    yield await source.read(offset, Math.min(CHUNK_BYTES, end - offset));
  }
}

export function streamBytes(bytes: Uint8Array): ByteStream {
  return streamSource(sourceOfBytes(bytes));
}

export async function* encodeTexts(texts: AsyncIterable<string>): ByteStream {
  const encoder = new TextEncoder();
  for await (const text of texts) yield encoder.encode(text);
}

export async function collectBytes(stream: ByteStream): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of stream) chunks.push(chunk);
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
