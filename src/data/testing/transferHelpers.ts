import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { JobOptions } from '@core/async/job';
import { collectBytes, sourceOfBytes } from '@core/bytes/byteSource';
import type { FileFormat } from '@core/model/library';

import { pageFeatures } from '../library/featurePages';
import { requireFile } from '../library/fileRows';
import type { Library } from '../library/libraryHandle';
import { exportFile } from '../transfer/exportFile';
import { finishImport, stageImport } from '../transfer/importFile';

type Content = string | Uint8Array;

const bytesOf = (content: Content) => (typeof content === 'string' ? strToU8(content) : content);

export const kmlOf = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${body}\n</Document></kml>\n`;

export const pointOf = (name: string, inside = '') =>
  `<Placemark><name>${name}</name>${inside}<Point><coordinates>25.28,54.68</coordinates></Point></Placemark>`;

export const zipOf = (files: Record<string, Content>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, c]) => [path, bytesOf(c)])));

/** The start of a PNG, which is all that the app reads of one. */
export function pngOf(width: number, height: number) {
  const bytes = Buffer.from('89504e470d0a1a0a0000000d4948445200000000000000000806000000', 'hex');
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return new Uint8Array(bytes);
}

export async function importContent(
  library: Library,
  content: Content,
  name = 'Survey',
  job?: JobOptions,
) {
  const staged = await stageImport(library, sourceOfBytes(bytesOf(content)), job);
  return finishImport(library, staged, { name, folderId: null });
}

export async function featuresOf(library: Library, fileId: string) {
  const { documentId } = await requireFile(library.db, fileId);
  const features = [];
  for await (const page of pageFeatures(library.db, documentId)) features.push(...page);
  return features.map((feature) => ({ ...feature, fileId }));
}

export async function exportedBytes(library: Library, fileId: string, format: FileFormat) {
  return collectBytes((await exportFile(library, fileId, format)).bytes);
}

export async function exportedText(library: Library, fileId: string, format: FileFormat = 'kml') {
  return strFromU8(await exportedBytes(library, fileId, format));
}

export async function exportedArchive(library: Library, fileId: string) {
  return unzipSync(await exportedBytes(library, fileId, 'kmz'));
}
