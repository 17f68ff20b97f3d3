import { worldX, worldY, type MapCamera } from '../scene/viewport';
import type { OfflineTileLayer, TileAddress } from './tileLayer';

/** The phone's map enlarges a stored tile from up to this many zooms below. */
const STORED_ZOOM_REACH = 3;

/** The tile that a source with this top zoom shows at the centre of the map. */
export function centreTile({ center, zoom }: MapCamera, maxZoom: number): TileAddress {
  const z = Math.max(0, Math.min(maxZoom, Math.round(zoom)));
  const index = (world: number) => Math.max(0, Math.min(2 ** z - 1, Math.floor(world * 2 ** z)));
  return { z, x: index(worldX(center.lon)), y: index(worldY(center.lat)) };
}

export async function hasStoredTile(layer: OfflineTileLayer, camera: MapCamera): Promise<boolean> {
  const { z, x, y } = centreTile(camera, layer.maxZoom);
  for (let up = 0; up <= Math.min(z, STORED_ZOOM_REACH); up++) {
    if (await layer.readTile({ z: z - up, x: x >> up, y: y >> up })) return true;
  }
  return false;
}
