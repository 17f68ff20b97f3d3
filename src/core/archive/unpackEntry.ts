import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { streamSource, type ByteSource, type ByteStream } from '../bytes/byteSource';
import { refuseFile } from '../document/readErrors';
import { viewAt, type ZipEntry } from './zipDirectory';
import { ZIP } from './zipLayout';

/** Deflate expands at most about 1,000 times, so this bounds the memory and time of one step. */
const INFLATE_STEP_BYTES = 8 * 1024;

/** Streams one file of an archive, and holds it to its declared size and checksum. */
export async function* unpackEntry(source: ByteSource, entry: ZipEntry): ByteStream {
  if (entry.encrypted || (entry.method !== ZIP.stored && entry.method !== ZIP.deflated)) {
    throw refuseFile('lockedArchive');
  }
  const header = await viewAt(source, entry.headerOffset, ZIP.localHeaderBytes);
  const start =
    entry.headerOffset +
    ZIP.localHeaderBytes +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  const end = start + entry.packedBytes;
  if (header.getUint32(0, true) !== ZIP.localHeader || end > source.size) {
    throw refuseFile('damagedArchive');
  }

  const packed = streamSource(source, start, end);
  let bytes = 0;
  let crc = 0;
  for await (const chunk of entry.method === ZIP.stored ? packed : inflate(packed)) {
    bytes += chunk.length;
    if (bytes > entry.bytes) throw refuseFile('inflates');
    crc = crc32(chunk, crc);
    yield chunk;
  }
  if (bytes !== entry.bytes || crc !== entry.crc) throw refuseFile('damagedArchive');
}

async function* inflate(packed: ByteStream): ByteStream {
  const output: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => output.push(chunk));
  for await (const chunk of packed) {
    for (let at = 0; at < chunk.length; at += INFLATE_STEP_BYTES) {
      try {
        inflater.push(chunk.subarray(at, at + INFLATE_STEP_BYTES));
      } catch {
        throw refuseFile('damagedArchive');
      }
      yield* output.splice(0);
    }
  }
}
