import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

let swept = false;

/**
 * A new, empty folder in the cache. An app that was handed a file may read it long after the share
 * sheet closes, so such folders are swept away only by the next run.
 */
export function createScratchFolder(): Directory {
  const root = new Directory(Paths.cache, 'scratch');
  if (!swept && root.exists) root.delete();
  swept = true;
  const folder = new Directory(root, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}
