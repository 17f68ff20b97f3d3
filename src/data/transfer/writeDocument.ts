import type { Pace } from '@core/async/job';
import type { Advance } from '@core/async/progress';
import { encodeTexts, streamBytes, type ByteStream } from '@core/bytes/byteSource';
import type { Attachments } from '@core/document/documentTypes';
import { writeKml } from '@core/kml/writeKml';
import type { BlobHash } from '@core/model/feature';

import { imageExtension } from '../blobs/imageFacts';
import type { Sql } from '../database/sqlDatabase';
import { readDocumentHead, type DocumentId } from '../library/documentRows';
import { pagePlacemarks } from '../library/featurePages';
import type { Library } from '../library/libraryHandle';

export interface KmlOutput {
  bytes: ByteStream;
  /** What an archive must hold beside the KML. Filled once `bytes` has been read to its end. */
  attachments: Map<string, BlobHash>;
}

export async function* countPages<T>(
  pages: AsyncIterable<T[]>,
  advance: Advance,
): AsyncIterable<T[]> {
  for await (const page of pages) {
    yield page;
    advance(page.length);
  }
}

/** The one way from a stored document to KML, for export, sharing and backup. */
export function writeDocument(
  library: Library,
  documentId: DocumentId,
  options: { name: string; inArchive: boolean; pace: Pace; advance?: Advance },
): KmlOutput {
  const { name, inArchive, pace, advance = () => {} } = options;
  const attachments = new Map<string, BlobHash>();

  async function* texts(): AsyncIterable<string> {
    const { frame, fields, ...head } = await readDocumentHead(library.db, documentId);
    const unused = await listUnshown(library.db, documentId, head.attachments, head.released);
    const writer = writeKml(
      {
        name,
        frame,
        fields,
        hasAdded: await endsWithAdded(library.db, documentId),
        inArchive,
        attachments: head.attachments,
        listEditedNumbers: () => listEditedNumbers(library.db, documentId),
        extensionOf: (blob) => imageExtension(library.blobs, blob),
        keepBytes: (bytes) => library.blobs.put(streamBytes(bytes)),
      },
      countPages(pagePlacemarks(library.db, documentId), advance),
      pace,
    );
    let step = await writer.next();
    for (; !step.done; step = await writer.next()) {
      if (unused.size > 0) dropMentioned(unused, step.value.toLowerCase());
      yield step.value;
    }
    for (const [path, blob] of step.value) if (!unused.has(path)) attachments.set(path, blob);
  }
  return { bytes: encodeTexts(texts()), attachments };
}

/** Added features come last, and no source text leads up to them. */
async function endsWithAdded(sql: Sql, documentId: DocumentId): Promise<boolean> {
  const [last] = await sql.all<{ isAdded: number }>(
    `SELECT lead IS NULL AS isAdded FROM features LEFT JOIN feature_sources USING (key)
     WHERE document_id = ? AND NOT deleted ORDER BY key DESC LIMIT 1`,
    [documentId],
  );
  return last?.isAdded === 1;
}

function listEditedNumbers(
  sql: Sql,
  documentId: DocumentId,
): Promise<{ key: string; value: number }[]> {
  // The extremes of each field's whole numbers and of its fractions stand for all of them.
  return sql.all(
    `SELECT field AS key, bound.value FROM (
       SELECT entry.key AS field, min(entry.value) AS least, max(entry.value) AS most
       FROM features, json_each(meta) AS entry
       WHERE document_id = ? AND NOT deleted AND entry.type IN ('integer', 'real')
         AND (edited != '[]' OR (SELECT source FROM feature_sources WHERE key = features.key) IS NULL)
       GROUP BY entry.key, entry.type), json_each(json_array(least, most)) AS bound`,
    [documentId],
  );
}

/** Pictures that the user removed, and that no feature shows as a photo or an icon any more. */
async function listUnshown(
  sql: Sql,
  documentId: DocumentId,
  attachments: Attachments,
  released: string[],
): Promise<Set<string>> {
  if (released.length === 0) return new Set();
  const shown = await listShownImages(sql, documentId);
  return new Set(released.filter((path) => !shown.has(attachments.get(path) ?? '')));
}

/** An overlay or another description may still link to a removed picture, and then it stays. */
function dropMentioned(paths: Set<string>, lowerText: string): void {
  for (const path of paths) {
    const name = path.slice(path.lastIndexOf('/') + 1);
    const spellings = [name, encodeURIComponent(name), name.replaceAll('&', '&amp;')];
    if (spellings.some((spelling) => lowerText.includes(spelling.toLowerCase())))
      paths.delete(path);
  }
}

/** The photos and picture icons of a document's features, with when each photo was taken. */
export async function listShownImages(
  sql: Sql,
  documentId: DocumentId,
): Promise<Map<BlobHash, { isPhoto: boolean; takenAt: number | null }>> {
  const rows = await sql.all<{ blob: BlobHash; isPhoto: number; takenAt: number | null }>(
    `SELECT blob, max(isPhoto) AS isPhoto, max(takenAt) AS takenAt FROM (
       SELECT photo.value ->> 'blob' AS blob, 1 AS isPhoto, photo.value ->> 'takenAt' AS takenAt
         FROM features INDEXED BY features_with_photos, json_each(photos) AS photo
         WHERE document_id = ? AND photos != '[]' AND NOT deleted
       UNION ALL SELECT substr(icon_id, 7), 0, NULL FROM features INDEXED BY features_with_images
         WHERE icon_id >= 'image:' AND document_id = ? AND NOT deleted)
     GROUP BY blob ORDER BY blob`,
    [documentId, documentId],
  );
  return new Map(rows.map(({ blob, isPhoto, takenAt }) => [blob, { isPhoto: !!isPhoto, takenAt }]));
}
