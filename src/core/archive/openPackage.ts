import { streamSource, type ByteSource, type ByteStream } from '../bytes/byteSource';
import { KML_PART, SIDE_PART } from '../document/partNames';
import { READ_LIMITS, refuseFile } from '../document/readErrors';
import { unpackEntry } from './unpackEntry';
import { isZip, listZip } from './zipDirectory';

export interface PackedFile {
  path: string;
  /** Unpacked. */
  bytes: number;
  open(): ByteStream;
}

/** What a user's file holds: one XML document, or a KMZ's main document and other files. */
export interface GeoPackage {
  zipped: boolean;
  main: PackedFile;
  others: PackedFile[];
}

const SYSTEM_LITTER = /(^|\/)(__MACOSX\/|\.DS_Store$|\._[^/]*\.kml$)/i;

export function isKmlPath(path: string): boolean {
  return /\.kml$/i.test(path);
}

/** Judges a file by its content, and refuses one past the limits before unpacking anything. */
export async function openPackage(source: ByteSource): Promise<GeoPackage> {
  if (!(await isZip(source))) {
    if (source.size > READ_LIMITS.xmlBytes) throw refuseFile('xmlTooLarge');
    const main = { path: KML_PART, bytes: source.size, open: () => streamSource(source) };
    return { zipped: false, main, others: [] };
  }

  if (source.size > READ_LIMITS.archiveBytes) throw refuseFile('archiveTooLarge');
  const byPath = new Map<string, PackedFile>();
  for (const entry of await listZip(source)) {
    const { path, bytes } = entry;
    if (byPath.has(path) || SYSTEM_LITTER.test(path) || path === SIDE_PART) continue;
    byPath.set(path, { path, bytes, open: () => unpackEntry(source, entry) });
  }
  const files = [...byPath.values()];
  const documents = files.filter((file) => isKmlPath(file.path));
  const main = byPath.get(KML_PART) ?? documents[0];
  if (!main) throw refuseFile('noKml');
  if (sumBytes(documents) > READ_LIMITS.xmlBytes) throw refuseFile('xmlTooLarge');
  if (sumBytes(files) > READ_LIMITS.archiveBytes) throw refuseFile('archiveTooLarge');
  return { zipped: true, main, others: files.filter((file) => file !== main) };
}

export function sumBytes(files: readonly PackedFile[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}
