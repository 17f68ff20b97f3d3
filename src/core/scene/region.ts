import { wrapLongitude } from '../geometry/longitude';
import {
  extentInView,
  latOfWorldY,
  TILE_DP,
  worldY,
  type Viewport,
  type ViewSize,
} from './viewport';

/** How the phone's map describes what it shows. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/**
 * Apple's latitude is the one at the centre of the screen. Google's is halfway between the top
 * and bottom latitudes, which Mercator puts nearer to the equator.
 */
export type RegionMaker = 'apple' | 'google';

/** Null for a region with no width, which a map reports before it is laid out. */
export function viewportOfRegion(
  region: MapRegion,
  size: ViewSize,
  maker: RegionMaker,
): Viewport | null {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Across the 180th meridian, Google's east minus west is negative.
  const span = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = Math.log2((360 * size.width) / (TILE_DP * span));
  const middleY = (worldY(latitude + latitudeDelta / 2) + worldY(latitude - latitudeDelta / 2)) / 2;
  const center = {
    lon: wrapLongitude(longitude),
    lat: maker === 'apple' ? latitude : latOfWorldY(middleY),
  };
  return Number.isFinite(zoom + center.lon + center.lat) ? { ...size, center, zoom } : null;
}

/** The region that sends Apple's map to the viewport. */
export function regionOfViewport(viewport: Viewport): MapRegion {
  const [west, south, east, north] = extentInView(viewport);
  return {
    latitude: viewport.center.lat,
    longitude: viewport.center.lon,
    // The map shows at least the region, so a flat one lets the width alone set the zoom.
    latitudeDelta: (north - south) / 4,
    longitudeDelta: east - west,
  };
}
