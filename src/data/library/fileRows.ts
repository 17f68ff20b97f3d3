import { AppError } from '@core/model/appError';
import {
  MAX_NAME_LENGTH,
  type FileFormat,
  type GeoFile,
  type MetaField,
} from '@core/model/library';
import { createNamer } from '@core/model/names';

import type { Sql } from '../database/sqlDatabase';
import { changedMeanwhile, discardDocument, type DocumentId } from './documentRows';

export interface StoredFile extends GeoFile {
  documentId: DocumentId;
  /** Rises with every change to the content, but not with a rename or a move. */
  contentCount: number;
}

/** Where a file stands in the tree. */
export interface FilePlace {
  name: string;
  folderId: string | null;
}

/** Content that is stored but belongs to no file yet. */
export interface StagedContent {
  documentId: DocumentId;
  format: FileFormat;
}

type FileRow = Omit<StoredFile, 'visible' | 'editable' | 'metadataSchema'> & {
  visible: number;
  fields: string;
};

const SELECT_FILES = `
  SELECT files.id, folder_id AS folderId, name, format, visible, fields, document_id AS documentId,
    feature_count AS featureCount, cloud_path AS cloudPath, sync_state AS syncState,
    updated_at AS updatedAt, edit_count AS editCount, content_count AS contentCount
  FROM files JOIN documents ON documents.id = document_id`;

function buildFile({ fields, visible, ...row }: FileRow): StoredFile {
  const metadataSchema = JSON.parse(fields) as MetaField[];
  return { ...row, metadataSchema, visible: visible === 1, editable: row.format !== 'gpx' };
}

export function noLongerThere(): AppError {
  return new AppError('files:gone', 'This is no longer in the library');
}

export async function listFiles(sql: Sql): Promise<StoredFile[]> {
  return (await sql.all<FileRow>(`${SELECT_FILES} ORDER BY name, files.id`)).map(buildFile);
}

export async function findFile(sql: Sql, id: string): Promise<StoredFile | null> {
  const [row] = await sql.all<FileRow>(`${SELECT_FILES} WHERE files.id = ?`, [id]);
  return row ? buildFile(row) : null;
}

export async function requireFile(sql: Sql, id: string): Promise<StoredFile> {
  const file = await findFile(sql, id);
  if (!file) throw noLongerThere();
  return file;
}

/** After reading a file in pages: throws unless they all came from the same content. */
export async function requireUnchanged(sql: Sql, file: StoredFile): Promise<void> {
  const now = await findFile(sql, file.id);
  if (now?.documentId !== file.documentId || now.contentCount !== file.contentCount) {
    throw changedMeanwhile();
  }
}

/** Part of every edit's transaction: counts the edit and makes a backed-up file dirty. */
export async function markEdited(tx: Sql, id: string, now: number): Promise<void> {
  await tx.run(
    `UPDATE files SET edit_count = edit_count + 1, updated_at = ?,
       sync_state = CASE sync_state WHEN 'synced' THEN 'dirty' ELSE sync_state END
     WHERE id = ?`,
    [now, id],
  );
}

/** The files that a name could be confused with. A track and its KML copy may share a name. */
export async function listRivals(
  sql: Sql,
  folderId: string | null,
  format: FileFormat,
): Promise<{ id: string; name: string }[]> {
  return sql.all(`SELECT id, name FROM files WHERE folder_id IS ? AND (format = 'gpx') = ?`, [
    folderId,
    Number(format === 'gpx'),
  ]);
}

/** The wanted name, or "name (2)" and so on if the folder has it already. */
export async function freeFileName(
  sql: Sql,
  place: FilePlace,
  format: FileFormat,
): Promise<string> {
  const taken = (await listRivals(sql, place.folderId, format)).map(({ name }) => name);
  return createNamer(taken, MAX_NAME_LENGTH)(place.name);
}

export async function insertFileRow(
  tx: Sql,
  file: FilePlace & StagedContent & Pick<GeoFile, 'id' | 'updatedAt'>,
): Promise<void> {
  await tx.run(
    `INSERT INTO files (id, folder_id, name, format, document_id, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [file.id, file.folderId, file.name, file.format, file.documentId, file.updatedAt],
  );
}

/** Gives a file other content, and discards what it held. */
export async function swapContent(tx: Sql, id: string, content: StagedContent): Promise<void> {
  await discardDocument(tx, (await requireFile(tx, id)).documentId);
  await tx.run(
    'UPDATE files SET document_id = ?, format = ?, content_count = content_count + 1 WHERE id = ?',
    [content.documentId, content.format, id],
  );
}

export async function deleteFileRow(tx: Sql, id: string): Promise<void> {
  const [row] = await tx.all<{ document_id: DocumentId }>(
    'DELETE FROM files WHERE id = ? RETURNING document_id',
    [id],
  );
  if (row) await discardDocument(tx, row.document_id);
}
