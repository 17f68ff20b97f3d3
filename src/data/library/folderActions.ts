import { AppError } from '@core/model/appError';
import { subtreeIds } from '@core/model/folderTree';
import type { LibraryFolder } from '@core/model/library';
import { checkName } from '@core/model/names';

import type { Sql } from '../database/sqlDatabase';
import { deleteFileRow, listFiles, noLongerThere } from './fileRows';
import type { Library } from './libraryHandle';

export function listFolders(sql: Sql): Promise<LibraryFolder[]> {
  return sql.all(`SELECT id, parent_id AS parentId, name, created_at AS createdAt,
    edit_count AS editCount FROM folders ORDER BY name, id`);
}

/** Throws unless the folder exists. Null is the top level. */
export async function requireFolder(sql: Sql, id: string | null): Promise<void> {
  if (id === null) return;
  if ((await sql.all('SELECT 1 FROM folders WHERE id = ?', [id])).length === 0) {
    throw noLongerThere();
  }
}

/** Throws if a rival other than the thing itself has this name, ignoring case. */
export function refuseTakenName(
  rivals: readonly { id: string; name: string }[],
  id: string,
  name: string,
): void {
  if (rivals.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())) {
    throw new AppError('files:nameTaken', `“${name}” is already there`, { name });
  }
}

export async function makeFolder(
  library: Library,
  typedName: string,
  parentId: string | null,
): Promise<string> {
  const name = checkName(typedName);
  const id = library.newId();
  await library.db.transaction(async (tx) => {
    await requireFolder(tx, parentId);
    const siblings = (await listFolders(tx)).filter((other) => other.parentId === parentId);
    refuseTakenName(siblings, id, name);
    await tx.run('INSERT INTO folders (id, parent_id, name, created_at) VALUES (?, ?, ?, ?)', [
      id,
      parentId,
      name,
      library.now(),
    ]);
  });
  library.events.emit({ type: 'tree' });
  return id;
}

/** Renames a folder, moves it, or both. */
export async function placeFolder(
  library: Library,
  id: string,
  changes: Partial<Pick<LibraryFolder, 'name' | 'parentId'>>,
): Promise<void> {
  await library.db.transaction(async (tx) => {
    const folders = await listFolders(tx);
    const folder = folders.find((candidate) => candidate.id === id);
    if (!folder) throw noLongerThere();
    const { parentId = folder.parentId } = changes;
    const name = checkName(changes.name ?? folder.name);
    await requireFolder(tx, parentId);
    if (subtreeIds(folders, id).has(parentId)) {
      throw new AppError('files:folderInItself', 'A folder cannot be moved into itself');
    }
    const siblings = folders.filter((other) => other.parentId === parentId);
    refuseTakenName(siblings, id, name);
    await tx.run(
      'UPDATE folders SET name = ?, parent_id = ?, edit_count = edit_count + 1 WHERE id = ?',
      [name, parentId, id],
    );
  });
  library.events.emit({ type: 'tree' });
}

/**
 * Deletes a folder with all that it holds. `confirmedFiles` is the count that the user agreed to;
 * if a backup brought more files meanwhile, nothing is deleted.
 */
export async function eraseFolder(
  library: Library,
  id: string,
  confirmedFiles: number,
): Promise<void> {
  await library.db.transaction(async (tx) => {
    const folderIds = subtreeIds(await listFolders(tx), id);
    const files = (await listFiles(tx)).filter((file) => folderIds.has(file.folderId));
    if (files.length > confirmedFiles) {
      throw new AppError('files:folderGrew', 'The folder has new files. Nothing was deleted');
    }
    for (const file of files) await deleteFileRow(tx, file.id);
    for (const folderId of folderIds) await tx.run('DELETE FROM folders WHERE id = ?', [folderId]);
  });
  library.events.emit({ type: 'tree' });
  void library.sweep();
}
