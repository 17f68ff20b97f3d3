import type { TileShelf } from '@core/offline/savedRegion';
import { fillTileUrl, type TileAddress } from '@core/tiles/tileLayer';

const keyOf = (tile: TileAddress): string => fillTileUrl('/stored-tiles/{z}/{x}/{y}', tile);

export function openTileShelf(shelfId: string): TileShelf {
  const cacheName = `tiles-${shelfId}`;
  const find = (tile: TileAddress) => caches.match(keyOf(tile), { cacheName });
  return {
    directory: cacheName,
    async read(tile) {
      const stored = await find(tile);
      return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
    },
    async sizeOf(tile) {
      const stored = await find(tile);
      return stored ? (await stored.blob()).size : null;
    },
    async write(tile, bytes) {
      await (await caches.open(cacheName)).put(keyOf(tile), new Response(bytes.slice()));
    },
    async remove(tile) {
      await (await caches.open(cacheName)).delete(keyOf(tile));
    },
    async removeAll() {
      await caches.delete(cacheName);
    },
  };
}
