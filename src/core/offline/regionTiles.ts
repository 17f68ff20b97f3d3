import type { Extent } from '../model/geometry';
import { worldX, worldY } from '../scene/viewport';
import type { TileAddress } from '../tiles/tileLayer';

export const MAX_REGION_ZOOM = 16;
export const MAX_REGION_TILES = 50_000;
/** Between open country (about 8 KB) and a town (about 35 KB) in OpenStreetMap's standard style. */
const TYPICAL_TILE_BYTES = 20_000;

export interface RegionArea {
  bbox: Extent;
  minZoom: number;
  maxZoom: number;
}

/** The tiles of one zoom level. Columns run east from `x`, and wrap at the 180th meridian. */
interface TileBlock extends TileAddress {
  columns: number;
  rows: number;
}

/** An area's tiles in a fixed order, coarse to fine, so that a count marks a download's place. */
export interface RegionTiles {
  count: number;
  at(index: number): TileAddress;
  has(tile: TileAddress): boolean;
}

function blockAt([west, south, east, north]: Extent, z: number): TileBlock {
  const size = 2 ** z;
  const x = Math.floor(worldX(west) * size);
  const y = Math.max(0, Math.min(size - 1, Math.floor(worldY(north) * size)));
  const columns = Math.max(1, Math.min(size, Math.ceil(worldX(east) * size) - x));
  const rows = Math.max(1, Math.min(size, Math.ceil(worldY(south) * size)) - y);
  return { z, x, y, columns, rows };
}

export function tilesOfArea({ bbox, minZoom, maxZoom }: RegionArea): RegionTiles {
  const blocks = Array.from({ length: maxZoom - minZoom + 1 }, (_, level) =>
    blockAt(bbox, minZoom + level),
  );
  return {
    count: blocks.reduce((sum, block) => sum + block.columns * block.rows, 0),
    at(index) {
      let rest = index;
      for (const { z, x, y, columns, rows } of blocks) {
        if (rest < columns * rows) {
          return { z, x: (x + Math.floor(rest / rows)) % 2 ** z, y: y + (rest % rows) };
        }
        rest -= columns * rows;
      }
      throw new RangeError(`The area has no tile ${index}`);
    },
    has({ z, x, y }) {
      const block = blocks[z - minZoom];
      if (!block) return false;
      const column = (x - block.x + 2 ** z) % 2 ** z;
      return column < block.columns && y >= block.y && y < block.y + block.rows;
    },
  };
}

export function guessDownloadBytes(tileCount: number): number {
  return tileCount * TYPICAL_TILE_BYTES;
}
