import type { Attachments, DocumentFrame } from '@core/document/documentTypes';
import { AppError } from '@core/model/appError';
import type { BlobHash } from '@core/model/feature';
import type { MetaField } from '@core/model/library';

import type { Sql } from '../database/sqlDatabase';
import type { Library } from './libraryHandle';

export type DocumentId = number;

export interface DocumentHead {
  featureCount: number;
  fields: MetaField[];
  frame: DocumentFrame | null;
  originalBlob: BlobHash | null;
  attachments: Attachments;
  /** The paths of attachments that a feature has stopped showing. */
  released: string[];
}

export function changedMeanwhile(): AppError {
  return new AppError('files:changedMeanwhile', 'The file changed meanwhile. Try again');
}

export async function createDocument(sql: Sql): Promise<DocumentId> {
  return (await sql.run('INSERT INTO documents DEFAULT VALUES')).lastRowId;
}

/** Hands a document that no file uses to the sweep. */
export async function discardDocument(sql: Sql, id: DocumentId): Promise<void> {
  await sql.run('UPDATE documents SET discarded = 1 WHERE id = ?', [id]);
}

/** Fills a new, unattached document. If that fails, nothing of it stays. */
export async function stageDocument<T>(
  library: Library,
  fill: (id: DocumentId) => Promise<T>,
): Promise<T> {
  const id = await createDocument(library.db);
  try {
    return await fill(id);
  } catch (error) {
    // On a full disk even this can fail. The next launch then discards the document.
    await Promise.allSettled([discardDocument(library.db, id).then(library.sweep)]);
    throw error;
  }
}

export async function readDocumentHead(sql: Sql, id: DocumentId): Promise<DocumentHead> {
  const [row] = await sql.all<Omit<DocumentHead, 'fields'> & { fields: string }>(
    `SELECT feature_count AS featureCount, fields, frame, original_blob AS originalBlob
     FROM documents LEFT JOIN document_frames ON document_id = id WHERE id = ?`,
    [id],
  );
  if (!row) throw changedMeanwhile();
  const attachments = await sql.all<{ path: string; blob: BlobHash; released: number }>(
    'SELECT path, blob, released FROM attachments WHERE document_id = ? ORDER BY path',
    [id],
  );
  return {
    ...row,
    fields: JSON.parse(row.fields) as MetaField[],
    attachments: new Map(attachments.map(({ path, blob }) => [path, blob])),
    released: attachments.filter(({ released }) => released).map(({ path }) => path),
  };
}

export async function writeFields(sql: Sql, id: DocumentId, fields: MetaField[]): Promise<void> {
  await sql.run('UPDATE documents SET fields = ? WHERE id = ?', [JSON.stringify(fields), id]);
}

export async function addAttachments(sql: Sql, id: DocumentId, added: Attachments): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO attachments (document_id, path, blob)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [id, JSON.stringify([...added])],
  );
}
