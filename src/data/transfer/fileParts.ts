import { z } from 'zod';

import { createPace, type JobOptions, type Pace } from '@core/async/job';
import { collectBytes, streamBytes, streamSource, type ByteStream } from '@core/bytes/byteSource';
import { GPX_PART, KML_PART, SIDE_PART } from '@core/document/partNames';
import { AppError } from '@core/model/appError';
import type { BlobHash } from '@core/model/feature';
import { expandRuns, extendRuns, type IdentityRun } from '@core/model/featureIds';
import type { FileFormat, MetaField } from '@core/model/library';

import type { Sql } from '../database/sqlDatabase';
import {
  readDocumentHead,
  stageDocument,
  writeFields,
  type DocumentId,
} from '../library/documentRows';
import {
  requireFile,
  requireUnchanged,
  type StagedContent,
  type StoredFile,
} from '../library/fileRows';
import type { Library } from '../library/libraryHandle';
import { fillDocument } from './fillDocument';
import { listShownImages, writeDocument } from './writeDocument';

/** A document as stored bytes, by path: its KML or GPX, its attachments and its side part. */
export type FileParts = Record<string, BlobHash>;

const sideSchema = z.object({
  version: z.literal(1),
  features: z.array(z.tuple([z.string(), z.int().positive(), z.number()])),
  photoTimes: z.record(z.string(), z.number()),
  /** KML cannot say that a field was removed while its values were kept. */
  fields: z.array(
    z.object({
      key: z.string(),
      label: z.string(),
      type: z.enum(['text', 'number', 'date', 'choice']),
      options: z.array(z.string()),
    }),
  ),
});

const ID_PAGE_ROWS = 2000;

/**
 * A file's content as parts. Equal content gives equal parts, whatever the file is called. It
 * throws `files:changedMeanwhile` if an edit came while it was reading.
 */
export async function snapshotFile(
  library: Library,
  fileId: string,
  job: JobOptions = {},
): Promise<{ file: StoredFile; parts: FileParts }> {
  const file = await requireFile(library.db, fileId);
  const parts = await snapshotDocument(library, file.documentId, job);
  await requireUnchanged(library.db, file);
  return { file, parts };
}

export async function snapshotDocument(
  library: Library,
  documentId: DocumentId,
  job: JobOptions = {},
): Promise<FileParts> {
  const pace = createPace(job.signal);
  const { originalBlob, fields } = await readDocumentHead(library.db, documentId);
  const side = new TextEncoder().encode(await describeSide(library.db, documentId, fields, pace));
  const sidePart = { [SIDE_PART]: await library.blobs.put(streamBytes(side)) };
  if (originalBlob) return { [GPX_PART]: originalBlob, ...sidePart };

  const kml = writeDocument(library, documentId, { name: '', inArchive: true, pace });
  const main = await library.blobs.put(kml.bytes);
  return { [KML_PART]: main, ...Object.fromEntries(kml.attachments), ...sidePart };
}

async function describeSide(
  sql: Sql,
  documentId: DocumentId,
  fields: MetaField[],
  pace: Pace,
): Promise<string> {
  const features: IdentityRun[] = [];
  for (let after: number | null = 0; after !== null;) {
    const [page]: { last: number | null; rows: string }[] = await sql.all(
      `SELECT max(key) AS last, json_group_array(json_array(id, created_at)) AS rows
       FROM (SELECT key, id, created_at FROM features
             WHERE document_id = ? AND key > ? AND NOT deleted ORDER BY key LIMIT ${ID_PAGE_ROWS})`,
      [documentId, after],
    );
    for (const [id, createdAt] of JSON.parse(page?.rows ?? '[]') as [string, number][]) {
      extendRuns(features, { id, createdAt });
    }
    after = page?.last ?? null;
    await pace();
  }
  const photoTimes: Record<BlobHash, number> = {};
  for (const [blob, { takenAt }] of await listShownImages(sql, documentId)) {
    if (takenAt !== null) photoTimes[blob] = takenAt;
  }
  // Parsing puts each field's keys in one order.
  return JSON.stringify(sideSchema.parse({ version: 1, features, photoTimes, fields }));
}

function unreadableParts(): AppError {
  return new AppError('files:unreadableBackup', 'This version of the app cannot read the backup');
}

/**
 * Reads stored parts into an unattached document, whose features keep their ids. Parts without a
 * side part, as another program uploads them, get ids that every device derives alike.
 */
export function stageParts(
  library: Library,
  format: FileFormat,
  parts: FileParts,
  job: JobOptions = {},
): Promise<StagedContent> {
  return stageDocument(library, async (documentId) => {
    const path = format === 'gpx' ? GPX_PART : KML_PART;
    const { [path]: mainHash, [SIDE_PART]: sideHash, ...others } = parts;
    if (!mainHash) throw unreadableParts();
    const main = await library.blobs.open(mainHash);
    const side = sideHash ? await readSide(streamSource(await library.blobs.open(sideHash))) : null;
    const identities = expandRuns(side?.features ?? [[uuidShaped(mainHash), Infinity, 0]]);

    const result = await fillDocument(
      library,
      documentId,
      {
        path,
        open: () => streamSource(main),
        stored: new Map(Object.entries(others)),
        keep: (stream) => library.blobs.put(stream),
        photoTimes: side?.photoTimes,
        nextIdentity: () => {
          const { value } = identities.next();
          if (!value) throw unreadableParts();
          return value;
        },
      },
      createPace(job.signal),
    );
    const idsLeft = side !== null && !identities.next().done;
    if (idsLeft || (result.format === 'gpx') !== (format === 'gpx')) throw unreadableParts();
    if (side) await writeFields(library.db, documentId, side.fields);
    return { documentId, format };
  });
}

async function readSide(stream: ByteStream): Promise<z.infer<typeof sideSchema>> {
  const text = new TextDecoder().decode(await collectBytes(stream));
  try {
    return sideSchema.parse(JSON.parse(text));
  } catch {
    throw unreadableParts();
  }
}

function uuidShaped(hash: BlobHash): string {
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
