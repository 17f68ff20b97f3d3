import type { OfflineTileLayer } from '../tiles/tileLayer';
import type { SavedRegion, TileShelf } from './savedRegion';

const ATTRIBUTION = '© OpenStreetMap contributors';

/** What decides how stored tiles are drawn. Unlike a region, it stays equal during a download. */
export interface ShelfLevel extends Pick<SavedRegion, 'shelfId' | 'maxZoom'> {
  /** Changes when a region on this level comes, goes or stops downloading. */
  stamp: string;
}

/** The map enlarges a layer's top zoom, so each top zoom is a layer. Finer ones draw last. */
export function listShelfLevels(regions: readonly SavedRegion[]): ShelfLevel[] {
  const levels = new Map<string, ShelfLevel>();
  for (const { id, shelfId, maxZoom, state } of regions) {
    const name = `${shelfId}-${maxZoom}`;
    const stamp = `${levels.get(name)?.stamp ?? 'offline'}-${id}-${state}`;
    levels.set(name, { shelfId, maxZoom, stamp });
  }
  return [...levels.values()].sort((a, b) => a.maxZoom - b.maxZoom);
}

export function layerOfLevel({ stamp, maxZoom }: ShelfLevel, shelf: TileShelf): OfflineTileLayer {
  const { directory, read: readTile } = shelf;
  return { kind: 'offline', key: stamp, directory, readTile, maxZoom, attribution: ATTRIBUTION };
}
