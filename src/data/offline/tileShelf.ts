import { Directory, File, Paths } from 'expo-file-system';

import type { TileShelf } from '@core/offline/savedRegion';
import type { TileAddress } from '@core/tiles/tileLayer';

/** `{z}/{x}/{y}` with no extension, which is how react-native-maps reads a tile cache. */
export function openTileShelf(shelfId: string): TileShelf {
  // Not the cache folder: the system empties that when space is short.
  const folder = new Directory(Paths.document, 'tiles', shelfId);
  const fileOf = ({ z, x, y }: TileAddress): File => new File(folder, `${z}/${x}/${y}`);
  return {
    directory: folder.uri,
    async read(tile) {
      const file = fileOf(tile);
      return file.exists ? file.bytes() : null;
    },
    async sizeOf(tile) {
      const file = fileOf(tile);
      return file.exists ? file.size : null;
    },
    async write(tile, bytes) {
      const target = fileOf(tile);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      // A kill while writing leaves only this file, which the next tile overwrites.
      const staged = new File(folder, 'incoming');
      staged.write(bytes);
      staged.moveSync(target);
    },
    async remove(tile) {
      const file = fileOf(tile);
      if (file.exists) file.delete();
    },
    async removeAll() {
      if (folder.exists) folder.delete();
    },
  };
}
