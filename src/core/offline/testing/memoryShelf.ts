import type { TileAddress } from '../../tiles/tileLayer';
import { tilesOfArea } from '../regionTiles';
import type { SavedRegion, TileShelf } from '../savedRegion';

export const tileName = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;

export function createMemoryShelf(): TileShelf & { tiles: Map<string, Uint8Array> } {
  const tiles = new Map<string, Uint8Array>();
  return {
    tiles,
    directory: 'memory',
    read: async (tile) => tiles.get(tileName(tile)) ?? null,
    sizeOf: async (tile) => tiles.get(tileName(tile))?.length ?? null,
    write: async (tile, bytes) => void tiles.set(tileName(tile), bytes),
    remove: async (tile) => void tiles.delete(tileName(tile)),
    removeAll: async () => tiles.clear(),
  };
}

/** The first 33 bytes of a PNG, which give its size. */
export function pngHeader(width = 256, height = width): Uint8Array {
  const bytes = new Uint8Array(33);
  bytes.set([137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82]);
  new DataView(bytes.buffer).setUint32(16, width);
  new DataView(bytes.buffer).setUint32(20, height);
  return bytes;
}

/** The whole world at zooms 0 to 3, which is 85 tiles, unless `rest` says otherwise. */
export function regionOf(rest: Partial<SavedRegion> = {}): SavedRegion {
  const region: Omit<SavedRegion, 'tileCount'> = {
    id: 'region',
    name: 'World',
    urlTemplate: '{z}/{x}/{y}',
    shelfId: 'shelf',
    bbox: [-180, -90, 180, 90],
    minZoom: 0,
    maxZoom: 3,
    doneCount: 0,
    absentCount: 0,
    bytes: 0,
    state: 'queued',
    problem: null,
    ...rest,
  };
  return { ...region, tileCount: tilesOfArea(region).count };
}

export function tileNamesOf(region: SavedRegion): string[] {
  const tiles = tilesOfArea(region);
  return Array.from({ length: tiles.count }, (_, index) => tileName(tiles.at(index)));
}
