import { buf as crc32 } from 'crc-32';
import { Deflate, strToU8 } from 'fflate';

import type { Pace } from '../async/job';
import { streamSource, type ByteSource, type ByteStream } from '../bytes/byteSource';
import { AppError } from '../model/appError';
import { ZIP } from './zipLayout';

/** Bytes at rest, such as a photo, are stored as they are. A stream is deflated as it comes. */
export type ZipInput =
  { path: string; source: ByteSource } | { path: string; stream: ByteStream; compress: boolean };

interface Facts {
  crc: number;
  packedBytes: number;
  bytes: number;
}

type Field = [width: 2 | 4, value: number];

const VERSION = 20;
const MAX_ENTRIES = 0xffff;
const DEFLATE_STEP_BYTES = 16 * 1024;

/**
 * Streams an archive. fflate's streaming writer puts every checksum after the data, and Java's
 * ZipInputStream, which Android map apps use, refuses stored files written that way.
 */
export async function* writeZip(
  inputs: AsyncIterable<ZipInput> | Iterable<ZipInput>,
  modified: Date,
  pace: Pace,
): ByteStream {
  const directory: Uint8Array[] = [];
  let offset = 0;
  for await (const input of inputs) {
    const name = strToU8(input.path);
    const stored = 'source' in input;
    const facts = { crc: 0, packedBytes: 0, bytes: 0 };
    const describe = (): Field[] => [
      [2, VERSION],
      [2, ZIP.utf8Flag | (stored ? 0 : ZIP.descriptorFlag)],
      [2, stored ? ZIP.stored : ZIP.deflated],
      [4, dosTime(modified)],
      ...factFields(facts),
      [2, name.length],
      [2, 0],
    ];

    if (stored) {
      facts.bytes = facts.packedBytes = input.source.size;
      for await (const chunk of streamSource(input.source)) {
        facts.crc = crc32(chunk, facts.crc);
        await pace();
      }
    }
    const header = record([[4, ZIP.localHeader], ...describe()], name);
    yield header;
    yield* stored ? streamSource(input.source) : deflate(input.stream, input.compress, facts, pace);
    const trailer = record(stored ? [] : [[4, ZIP.descriptor], ...factFields(facts)]);
    if (!stored) yield trailer;

    const unused: Field[] = [2, 2, 2, 4].map((width) => [width, 0] as Field);
    directory.push(
      record([[4, ZIP.directoryEntry], [2, VERSION], ...describe(), ...unused, [4, offset]], name),
    );
    offset += header.length + facts.packedBytes + trailer.length;
    if (offset >= ZIP.overflow || directory.length >= MAX_ENTRIES) {
      throw new AppError('files:exportTooLarge', 'One archive cannot hold more than 4 GB');
    }
  }
  yield* directory;
  yield record([
    [4, ZIP.end],
    [4, 0],
    [2, directory.length],
    [2, directory.length],
    [4, directory.reduce((sum, entry) => sum + entry.length, 0)],
    [4, offset],
    [2, 0],
  ]);
}

async function* deflate(
  stream: ByteStream,
  compress: boolean,
  facts: Facts,
  pace: Pace,
): ByteStream {
  const output: Uint8Array[] = [];
  const deflater = new Deflate({ level: compress ? 1 : 0 }, (chunk) => {
    facts.packedBytes += chunk.length;
    output.push(chunk);
  });
  for await (const chunk of stream) {
    for (let at = 0; at < chunk.length; at += DEFLATE_STEP_BYTES) {
      const step = chunk.subarray(at, at + DEFLATE_STEP_BYTES);
      facts.bytes += step.length;
      facts.crc = crc32(step, facts.crc);
      deflater.push(step);
      yield* output.splice(0);
      await pace();
    }
  }
  deflater.push(new Uint8Array(0), true);
  yield* output;
}

function factFields({ crc, packedBytes, bytes }: Facts): Field[] {
  return [crc, packedBytes, bytes].map((value) => [4, value]);
}

function record(fields: Field[], name: Uint8Array = new Uint8Array(0)): Uint8Array {
  const bytes = new Uint8Array(fields.reduce((sum, [width]) => sum + width, name.length));
  const view = new DataView(bytes.buffer);
  let at = 0;
  for (const [width, value] of fields) {
    if (width === 2) view.setUint16(at, value, true);
    else view.setUint32(at, value, true);
    at += width;
  }
  bytes.set(name, at);
  return bytes;
}

function dosTime(date: Date): number {
  return (
    (Math.max(0, date.getFullYear() - 1980) << 25) |
    ((date.getMonth() + 1) << 21) |
    (date.getDate() << 16) |
    (date.getHours() << 11) |
    (date.getMinutes() << 5) |
    (date.getSeconds() >> 1)
  );
}
