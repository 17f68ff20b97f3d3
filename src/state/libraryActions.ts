import { isFile, type LibraryEntry } from '@core/folders/folderViews';
import type { GeoFile } from '@core/model/library';
import { addFile, eraseFiles, placeFile, showFile } from '@data/library/fileActions';
import { eraseFolder, makeFolder, placeFolder } from '@data/library/folderActions';

import { changeLibrary } from './libraryContents';
import { chooseTargetFile } from './targetFile';

export function addFolder(parentId: string | null, name: string): Promise<string> {
  return changeLibrary((library) => makeFolder(library, name, parentId));
}

/** An empty file is made to be drawn in, so the next feature is offered to it. */
export async function addEmptyFile(folderId: string | null, name: string): Promise<GeoFile> {
  const file = await changeLibrary((library) => addFile(library, { name, folderId }));
  chooseTargetFile(file.id);
  return file;
}

export function setVisibility(fileId: string, visible: boolean): Promise<void> {
  return changeLibrary((library) => showFile(library, fileId, visible));
}

export function renameEntry(entry: LibraryEntry, name: string): Promise<void> {
  const place = isFile(entry) ? placeFile : placeFolder;
  return changeLibrary(async (library) => {
    if (name !== entry.name) await place(library, entry.id, { name });
  });
}

export function moveEntry(entry: LibraryEntry, folderId: string | null): Promise<void> {
  return changeLibrary((library) =>
    isFile(entry)
      ? placeFile(library, entry.id, { folderId })
      : placeFolder(library, entry.id, { parentId: folderId }),
  );
}

/** A folder is deleted only if it holds no more than the `fileCount` that the user was shown. */
export function deleteEntry(entry: LibraryEntry, fileCount: number): Promise<void> {
  return changeLibrary((library) =>
    isFile(entry) ? eraseFiles(library, [entry.id]) : eraseFolder(library, entry.id, fileCount),
  );
}
