import { strFromU8 } from 'fflate';

import type { ByteSource } from '../bytes/byteSource';
import { READ_LIMITS, refuseFile } from '../document/readErrors';
import { ZIP } from './zipLayout';

export interface ZipEntry {
  /** With forward slashes, and never pointing outside the archive. */
  path: string;
  method: number;
  encrypted: boolean;
  crc: number;
  packedBytes: number;
  bytes: number;
  headerOffset: number;
}

const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32 * 2 ** 20;
const ZIP64_FIELD = 1;

export async function viewAt(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset < 0 || offset + length > source.size) throw refuseFile('damagedArchive');
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function isZip(source: ByteSource): Promise<boolean> {
  if (source.size < 4) return false;
  const signature = (await viewAt(source, 0, 4)).getUint32(0, true);
  return signature === ZIP.localHeader || signature === ZIP.end;
}

/**
 * Lists an archive's files from its central directory. fflate reads that only from an archive
 * that is wholly in memory, which a large photo map cannot be.
 */
export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  try {
    const { count, offset, length } = await locateDirectory(source);
    if (count > READ_LIMITS.archiveEntries) throw refuseFile('tooManyEntries');
    if (length > MAX_DIRECTORY_BYTES) throw refuseFile('damagedArchive');
    return parseDirectory(await viewAt(source, offset, length), count);
  } catch (error) {
    // A record that runs past the end of its view.
    throw (error as Error).name === 'RangeError' ? refuseFile('damagedArchive') : error;
  }
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

async function locateDirectory(
  source: ByteSource,
): Promise<{ count: number; offset: number; length: number }> {
  const tailBytes = Math.min(source.size, ZIP.end64LocatorBytes + ZIP.endBytes + MAX_COMMENT_BYTES);
  const tail = await viewAt(source, source.size - tailBytes, tailBytes);
  let end = tailBytes - ZIP.endBytes;
  while (tail.getUint32(end, true) !== ZIP.end) end--;

  const locator = end - ZIP.end64LocatorBytes;
  if (locator >= 0 && tail.getUint32(locator, true) === ZIP.end64Locator) {
    const end64 = await viewAt(source, uint64(tail, locator + 8), ZIP.end64Bytes);
    return { count: uint64(end64, 32), length: uint64(end64, 40), offset: uint64(end64, 48) };
  }
  return {
    count: tail.getUint16(end + 10, true),
    length: tail.getUint32(end + 12, true),
    offset: tail.getUint32(end + 16, true),
  };
}

function parseDirectory(view: DataView, count: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (let index = 0, at = 0; index < count; index++) {
    if (view.getUint32(at, true) !== ZIP.directoryEntry) throw refuseFile('damagedArchive');
    const nameStart = at + ZIP.directoryEntryBytes;
    const extraStart = nameStart + view.getUint16(at + 28, true);
    const extraEnd = extraStart + view.getUint16(at + 30, true);
    const name = decodeName(
      new Uint8Array(view.buffer, view.byteOffset + nameStart, extraStart - nameStart),
    );

    let wide = extraStart;
    while (wide + 4 <= extraEnd && view.getUint16(wide, true) !== ZIP64_FIELD) {
      wide += 4 + view.getUint16(wide + 2, true);
    }
    let nextWide = wide + 4;
    const number = (field: number): number => {
      const value = view.getUint32(at + field, true);
      if (value !== ZIP.overflow) return value;
      nextWide += 8;
      return uint64(view, nextWide - 8);
    };

    const entry = {
      path: confinePath(name),
      method: view.getUint16(at + 10, true),
      encrypted: (view.getUint16(at + 8, true) & ZIP.encryptedFlag) !== 0,
      crc: view.getInt32(at + 16, true),
      bytes: number(24),
      packedBytes: number(20),
      headerOffset: number(42),
    };
    if (entry.path && !/[\\/]$/.test(name)) entries.push(entry);
    at = extraEnd + view.getUint16(at + 32, true);
  }
  return entries;
}

/** macOS writes UTF-8 names without saying so, so the flag decides nothing. */
function decodeName(bytes: Uint8Array): string {
  const name = strFromU8(bytes);
  return name.includes('\ufffd') ? strFromU8(bytes, true) : name;
}

function confinePath(name: string): string {
  return name
    .replace(/^[a-z]:|[\0-\x1f]/gi, '')
    .split(/[\\/]/)
    .filter((segment) => segment !== '' && segment !== '.' && segment !== '..')
    .join('/');
}
