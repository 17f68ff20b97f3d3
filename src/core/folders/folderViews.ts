import type { GeoFile, LibraryFolder } from '../model/library';

type Nested = Pick<LibraryFolder, 'id' | 'parentId'>;

export type LibraryEntry = GeoFile | LibraryFolder;

export function isFile(entry: LibraryEntry): entry is GeoFile {
  return 'format' in entry;
}

/** From the outermost folder down to this one. Empty for the top, and for a folder that is gone. */
export function traceFolderPath<Folder extends Nested>(
  folders: readonly Folder[],
  folderId: string | null,
): Folder[] {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? [...traceFolderPath(folders, folder.parentId), folder] : [];
}

/** By folder id, counting the files of its subfolders too. A folder without files has no entry. */
export function countFilesWithin(
  folders: readonly Nested[],
  files: readonly Pick<GeoFile, 'folderId'>[],
): Map<string, number> {
  const parents = new Map(folders.map(({ id, parentId }) => [id, parentId]));
  const counts = new Map<string, number>();
  for (const { folderId } of files) {
    for (let id = folderId; id !== null; id = parents.get(id) ?? null) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

/** In the language's own order, with "Plot 2" before "Plot 10". */
export function orderByName<Named extends { name: string }>(
  items: readonly Named[],
  language: string,
): Named[] {
  const { compare } = new Intl.Collator(language, { numeric: true });
  return [...items].sort((a, b) => compare(a.name, b.name));
}
