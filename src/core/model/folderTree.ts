import type { LibraryFolder } from './library';

type TreeNode = Pick<LibraryFolder, 'id' | 'parentId'>;

/** A folder and everything below it, parents before children. Null stands for the top level. */
export function subtreeIds(
  folders: readonly TreeNode[],
  rootId: string | null,
): Set<string | null> {
  const ids = new Set([rootId]);
  for (const id of ids) {
    for (const folder of folders) if (folder.parentId === id) ids.add(folder.id);
  }
  return ids;
}
