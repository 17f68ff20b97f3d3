import { wrapLongitude } from '../geometry/longitude';
import type { Extent, Geometry } from '../model/geometry';
import { extentOfBox } from './box';
import { traceRun } from './trace';
import {
  latOfWorldY,
  lonOfWorldX,
  TILE_DP,
  worldDp,
  worldX,
  worldY,
  type MapCamera,
  type ViewSize,
} from './viewport';

/** Room at each edge of the map that controls cover, in dp. */
export interface ViewInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Close enough to see a single point's surroundings. */
export const PLACE_ZOOM = 16;
const MAX_FIT_ZOOM = 18;
const MIN_FIT_DP = 64;

/** The narrowest extent that holds them all, across the 180th meridian if that is shorter. */
export function joinExtents(extents: readonly (Extent | null)[]): Extent | null {
  const sorted = extents.filter((extent) => extent !== null).sort((a, b) => a[0] - b[0]);
  if (sorted.length < 2) return sorted[0] ?? null;
  let [west, south, east, north] = sorted[0]!;
  for (const extent of sorted) {
    south = Math.min(south, extent[1]);
    east = Math.max(east, extent[2]);
    north = Math.max(north, extent[3]);
  }
  // What is left out is the widest stretch of longitudes that nothing covers.
  let reach = east - 360;
  let widestGap = west - reach;
  for (const extent of sorted) {
    if (extent[0] - reach > widestGap) {
      widestGap = extent[0] - reach;
      west = extent[0];
      east = reach + 360;
    }
    reach = Math.max(reach, extent[2]);
  }
  return widestGap > 0 ? [west, south, east, north] : [-180, south, 180, north];
}

/** Each step between vertices goes the short way round. Null if no vertex is a position. */
export function extentOfGeometry(geometry: Geometry): Extent | null {
  const traces = geometry.map(({ run, kind }) => traceRun(run, kind === 'polygon'));
  return joinExtents(traces.map((trace) => trace && extentOfBox(trace)));
}

/** The camera that shows the extent in the part of the map that the insets leave free. */
export function cameraForExtent(
  [west, south, east, north]: Extent,
  { width, height }: ViewSize,
  { top, right, bottom, left }: ViewInsets,
  maxZoom = east - west + north - south < 1e-9 ? PLACE_ZOOM : MAX_FIT_ZOOM,
): MapCamera {
  const scale = Math.min(
    Math.max(MIN_FIT_DP, width - left - right) / (worldX(east) - worldX(west)),
    Math.max(MIN_FIT_DP, height - top - bottom) / (worldY(south) - worldY(north)),
  );
  const zoom = Math.max(0, Math.min(maxZoom, Math.log2(scale / TILE_DP)));
  const x = worldX((west + east) / 2) + (right - left) / 2 / worldDp(zoom);
  const y = (worldY(south) + worldY(north)) / 2 + (bottom - top) / 2 / worldDp(zoom);
  return { center: { lon: wrapLongitude(lonOfWorldX(x)), lat: latOfWorldY(y) }, zoom };
}
