import type { Pace } from '@core/async/job';
import { streamBytes, streamSource, type ByteStream } from '@core/bytes/byteSource';
import { isKmlPath } from '@core/archive/openPackage';
import type { Attachments, DocumentSummary } from '@core/document/documentTypes';
import { readDocument } from '@core/document/readDocument';
import type { BlobHash, Photo } from '@core/model/feature';
import type { FeatureIdentity } from '@core/model/featureIds';

import { describePhoto } from '../blobs/imageFacts';
import type { Sql } from '../database/sqlDatabase';
import { addAttachments, writeFields, type DocumentId } from '../library/documentRows';
import type { Library } from '../library/libraryHandle';
import { createRowBatcher } from '../library/rowBatcher';

export interface StagingInput {
  path: string;
  open(): ByteStream;
  /** Every other file that came with the document, already stored. */
  stored: Attachments;
  keep(stream: ByteStream): Promise<BlobHash>;
  nextIdentity(): FeatureIdentity;
  /** When each photo was taken, where that is known. */
  photoTimes?: Record<BlobHash, number>;
}

export interface StagingResult extends Pick<DocumentSummary, 'format' | 'undrawn'> {
  featureCount: number;
}

/** Reads a document into the empty, unattached `documentId`. Imports and downloads both end here. */
export async function fillDocument(
  library: Library,
  documentId: DocumentId,
  input: StagingInput,
  pace: Pace,
): Promise<StagingResult> {
  const reader = readDocument(readerInput(library, input), pace);
  const ids: string[] = [];
  const batches = createRowBatcher(library.db, documentId, pace);
  let step = await reader.next();
  for (; !step.done; step = await reader.next()) {
    const rows = step.value.map((feature) => Object.assign(feature, input.nextIdentity()));
    for (const { id } of rows) ids.push(id);
    await batches.add(rows);
  }
  await batches.finish();

  const summary = step.value;
  const original = summary.format === 'gpx' ? await input.keep(input.open()) : null;
  await library.db.transaction(async (tx) => {
    await tx.run('UPDATE documents SET original_blob = ? WHERE id = ?', [original, documentId]);
    await storeSummary(tx, documentId, summary, input.stored, ids);
  });
  return { format: summary.format, undrawn: summary.undrawn, featureCount: ids.length };
}

function readerInput(library: Library, input: StagingInput): Parameters<typeof readDocument>[0] {
  const stored = [...input.stored];
  const opener = (blob: BlobHash) =>
    async function* (): ByteStream {
      yield* streamSource(await library.blobs.open(blob));
    };
  const photos = new Map<BlobHash, Photo>();
  return {
    path: input.path,
    open: input.open,
    linked: new Map(stored.filter(([p]) => isKmlPath(p)).map(([p, blob]) => [p, opener(blob)])),
    attachments: new Map(stored.filter(([path]) => !isKmlPath(path))),
    keepBytes: (bytes) => input.keep(streamBytes(bytes)),
    describePhoto: async (blob) => {
      const takenAt = input.photoTimes?.[blob] ?? null;
      const photo = photos.get(blob) ?? { ...(await describePhoto(library.blobs, blob)), takenAt };
      photos.set(blob, photo);
      return photo;
    },
  };
}

async function storeSummary(
  tx: Sql,
  documentId: DocumentId,
  summary: DocumentSummary,
  stored: Attachments,
  ids: string[],
): Promise<void> {
  await writeFields(tx, documentId, summary.fields);
  if (summary.frame !== null) {
    await tx.run('INSERT INTO document_frames VALUES (?, ?)', [documentId, summary.frame]);
  }
  const inlined = new Set(summary.inlined);
  const kept = [...stored].filter(([path]) => !inlined.has(path));
  await addAttachments(
    tx,
    documentId,
    new Map(kept.map(([p, blob]) => [summary.placeEntry(p), blob])),
  );
  if (summary.lateNumberKeys.length > 0) {
    await tx.run(
      `UPDATE features SET meta = json_patch(meta, (
         SELECT json_group_object(entry.key, json(entry.value)) FROM json_each(meta) AS entry
         WHERE entry.key IN (SELECT value FROM json_each(?)) AND entry.type = 'text'
           AND length(entry.value) <= 15 AND entry.value NOT GLOB '*[^0-9.-]*'
           AND json_valid(entry.value)))
       WHERE document_id = ?`,
      [JSON.stringify(summary.lateNumberKeys), documentId],
    );
  }
  for (const { color, iconId, indexes } of summary.lateLooks) {
    await tx.run(
      `UPDATE features SET color = ?, icon_id = ?
       WHERE document_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [color, iconId, documentId, JSON.stringify(indexes.map((index) => ids[index]))],
    );
  }
}
