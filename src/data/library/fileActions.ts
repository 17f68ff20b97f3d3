import { AppError } from '@core/model/appError';
import { checkName } from '@core/model/names';

import type { Sql } from '../database/sqlDatabase';
import { createDocument } from './documentRows';
import {
  deleteFileRow,
  freeFileName,
  insertFileRow,
  listRivals,
  markEdited,
  requireFile,
  type FilePlace,
  type StagedContent,
  type StoredFile,
} from './fileRows';
import { refuseTakenName, requireFolder } from './folderActions';
import type { Library } from './libraryHandle';

/** Adds a file with staged content, or an empty KML file. A taken name gets " (2)". */
export async function addFile(
  library: Library,
  { name: typedName, folderId }: FilePlace,
  staged?: StagedContent,
): Promise<StoredFile> {
  const wanted = checkName(typedName);
  const id = library.newId();
  const file = await library.db.transaction(async (tx) => {
    await requireFolder(tx, folderId);
    const { documentId, format } = staged ?? {
      documentId: await createDocument(tx),
      format: 'kml',
    };
    const name = await freeFileName(tx, { name: wanted, folderId }, format);
    await insertFileRow(tx, { id, name, folderId, documentId, format, updatedAt: library.now() });
    return requireFile(tx, id);
  });
  library.events.emit({ type: 'tree' });
  return file;
}

/** Renames a file, moves it, or both. */
export async function placeFile(
  library: Library,
  id: string,
  changes: Partial<FilePlace>,
): Promise<void> {
  await library.db.transaction(async (tx) => {
    const file = await requireFile(tx, id);
    const { folderId = file.folderId } = changes;
    const name = checkName(changes.name ?? file.name);
    await requireFolder(tx, folderId);
    refuseTakenName(await listRivals(tx, folderId, file.format), id, name);
    await tx.run('UPDATE files SET name = ?, folder_id = ? WHERE id = ?', [name, folderId, id]);
    await markEdited(tx, id, library.now());
  });
  library.events.emit({ type: 'tree' });
}

/** Visibility belongs to this device, so it is no edit. */
export async function showFile(library: Library, id: string, visible: boolean): Promise<void> {
  await library.db.run('UPDATE files SET visible = ? WHERE id = ?', [Number(visible), id]);
  library.events.emit({ type: 'tree' });
}

export async function eraseFiles(library: Library, ids: readonly string[]): Promise<void> {
  await library.db.transaction(async (tx) => {
    for (const id of ids) await deleteFileRow(tx, id);
  });
  library.events.emit({ type: 'tree' });
  void library.sweep();
}

/** Starts an edit of a file's content inside `tx`: refuses GPX, and marks the file as edited. */
export async function beginEdit(library: Library, tx: Sql, id: string): Promise<StoredFile> {
  const file = await requireFile(tx, id);
  if (!file.editable) throw new AppError('files:readOnly', 'GPX files are read-only');
  await markEdited(tx, id, library.now());
  await tx.run('UPDATE files SET content_count = content_count + 1 WHERE id = ?', [id]);
  return file;
}
