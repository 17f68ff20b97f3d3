import { createPace } from '../async/job';
import { tilesOfArea } from './regionTiles';
import type { SavedRegion, TileShelf } from './savedRegion';

/** Removes a deleted region's tiles, except those that one of `regions` still needs. */
export async function removeRegionTiles(
  region: SavedRegion,
  regions: readonly SavedRegion[],
  shelf: TileShelf,
): Promise<void> {
  const needed = regions
    .filter((other) => other.shelfId === region.shelfId && other.state !== 'deleted')
    .map(tilesOfArea);
  if (needed.length === 0) return shelf.removeAll();
  const tiles = tilesOfArea(region);
  const pace = createPace();
  for (let index = 0; index < tiles.count; index++) {
    const tile = tiles.at(index);
    if (!needed.some((area) => area.has(tile))) await shelf.remove(tile);
    await pace();
  }
}
