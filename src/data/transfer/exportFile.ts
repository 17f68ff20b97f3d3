import { writeZip, type ZipInput } from '@core/archive/writeZip';
import { createPace, type JobOptions, type Pace } from '@core/async/job';
import { countBytes, countProgress, type Advance } from '@core/async/progress';
import { encodeTexts, streamSource, type ByteStream } from '@core/bytes/byteSource';
import { KML_PART } from '@core/document/partNames';
import { writeGpx } from '@core/gpx/writeGpx';
import { MIME_TYPES, type FileFormat } from '@core/model/library';
import { safeFileStem } from '@core/model/names';

import { readDocumentHead } from '../library/documentRows';
import { pageFeatures } from '../library/featurePages';
import { requireFile, requireUnchanged, type StoredFile } from '../library/fileRows';
import type { Library } from '../library/libraryHandle';
import { countPages, listShownImages, writeDocument } from './writeDocument';

/** A file to hand to the user. The work happens as `bytes` is read. */
export interface OutgoingBytes {
  name: string;
  mimeType: string;
  bytes: ByteStream;
}

/** What only a KMZ can hold, and so the format to offer first. */
export interface ExportAdvice {
  format: FileFormat;
  photos: number;
  icons: number;
  /** Overlay images, models and other files that came in a KMZ. */
  otherFiles: number;
}

export async function adviseExport(library: Library, fileId: string): Promise<ExportAdvice> {
  const { documentId, format } = await requireFile(library.db, fileId);
  const { attachments, released } = await readDocumentHead(library.db, documentId);
  const shown = await listShownImages(library.db, documentId);
  const photos = [...shown.values()].filter(({ isPhoto }) => isPhoto).length;
  const otherFiles = [...attachments].filter(
    ([path, blob]) => !shown.has(blob) && !released.includes(path),
  ).length;
  const needsArchive = format !== 'gpx' && shown.size + otherFiles > 0;
  return { format: needsArchive ? 'kmz' : format, photos, icons: shown.size - photos, otherFiles };
}

export async function exportFile(
  library: Library,
  fileId: string,
  format: FileFormat,
  job: JobOptions = {},
): Promise<OutgoingBytes> {
  const file = await requireFile(library.db, fileId);
  const pace = createPace(job.signal);
  const advance = countProgress(1, job.onProgress);
  return {
    name: `${safeFileStem(file.name)}.${format}`,
    mimeType: MIME_TYPES[format],
    bytes: writeFile(library, file, format, pace, advance),
  };
}

/** Streams a file in a format. `advance` gets fractions that add up to 1. */
export async function* writeFile(
  library: Library,
  file: StoredFile,
  format: FileFormat,
  pace: Pace,
  advance: Advance,
): ByteStream {
  const { documentId, name } = file;
  const share = (fraction: number, total: number): Advance => {
    return (amount) => advance((fraction * amount) / Math.max(1, total));
  };
  const { originalBlob } = await readDocumentHead(library.db, documentId);

  if (format === 'gpx' && originalBlob) {
    const original = await library.blobs.open(originalBlob);
    yield* countBytes(streamSource(original), share(1, original.size), pace);
  } else if (format === 'gpx') {
    const half = share(0.5, file.featureCount);
    const features = () => countPages(pageFeatures(library.db, documentId), half);
    yield* encodeTexts(writeGpx(name, features, pace));
  } else if (format === 'kml') {
    const all = share(1, file.featureCount);
    yield* writeDocument(library, documentId, { name, inArchive: false, pace, advance: all }).bytes;
  } else {
    const { photos, icons, otherFiles } = await adviseExport(library, file.id);
    // Copying a picture takes about as long as writing this many features.
    const pictureWeight = 2000;
    const step = share(1, file.featureCount + (photos + icons + otherFiles) * pictureWeight);
    const kml = writeDocument(library, documentId, { name, inArchive: true, pace, advance: step });
    const entries = async function* (): AsyncIterable<ZipInput> {
      yield { path: KML_PART, stream: kml.bytes, compress: true };
      for (const [path, blob] of kml.attachments) {
        yield { path, source: await library.blobs.open(blob) };
        step(pictureWeight);
      }
    };
    yield* writeZip(entries(), new Date(file.updatedAt), pace);
  }
  await requireUnchanged(library.db, file);
}
