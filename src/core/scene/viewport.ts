import { longitudeNear, wrapLongitude } from '../geometry/longitude';
import type { Extent, LonLat } from '../model/geometry';

/** The map is always north-up and flat. At zoom 0 the world is one 256 dp tile. */
export interface MapCamera {
  center: LonLat;
  zoom: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export interface Viewport extends MapCamera, ViewSize {}

/** In dp from the map's top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

export const TILE_DP = 256;
export const MAX_ZOOM = 20;
/** Where the square Web Mercator world ends. */
export const MAX_MERCATOR_LAT = 85.0511287798;

const EQUATOR_M = 40_075_016.686;
const RADIANS = Math.PI / 180;
// These run for every vertex, and without a JIT a lookup costs as much as the call.
const { atan, exp, log, sin, PI } = Math;

/** Web Mercator from 0 at 180° west to 1 at 180° east, and beyond for unwrapped longitudes. */
export function worldX(lon: number): number {
  return lon / 360 + 0.5;
}

/** Web Mercator from 0 at the top to 1 at the bottom. The poles lie on the edges. */
export function worldY(lat: number): number {
  if (lat >= MAX_MERCATOR_LAT) return 0;
  if (lat <= -MAX_MERCATOR_LAT) return 1;
  const sine = sin(lat * RADIANS);
  return 0.5 - log((1 + sine) / (1 - sine)) / (4 * PI);
}

export function lonOfWorldX(x: number): number {
  return (x - 0.5) * 360;
}

export function latOfWorldY(y: number): number {
  return (2 * atan(exp((0.5 - y) * 2 * PI))) / RADIANS - 90;
}

/** The width of the whole world on screen. */
export function worldDp(zoom: number): number {
  return TILE_DP * 2 ** zoom;
}

/** Where a position is on screen, in the copy of the world nearest to the centre. */
export function toViewPoint(viewport: Viewport, { lon, lat }: LonLat): ViewPoint {
  const { center, zoom, width, height } = viewport;
  const scale = worldDp(zoom);
  return {
    x: (worldX(longitudeNear(lon, center.lon)) - worldX(center.lon)) * scale + width / 2,
    y: (worldY(lat) - worldY(center.lat)) * scale + height / 2,
  };
}

/** The position under a point of the screen, with a longitude from −180 to 180. */
export function toLonLat(viewport: Viewport, { x, y }: ViewPoint): LonLat {
  const { center, zoom, width, height } = viewport;
  const scale = worldDp(zoom);
  return {
    lon: wrapLongitude(lonOfWorldX(worldX(center.lon) + (x - width / 2) / scale)),
    lat: latOfWorldY(worldY(center.lat) + (y - height / 2) / scale),
  };
}

/** What the screen shows. West is from −180 to 180; east may exceed 180. */
export function extentInView(viewport: Viewport): Extent {
  const northWest = toLonLat(viewport, { x: 0, y: 0 });
  const south = toLonLat(viewport, { x: 0, y: viewport.height }).lat;
  const span = Math.min(360, (360 * viewport.width) / worldDp(viewport.zoom));
  return [northWest.lon, south, northWest.lon + span, northWest.lat];
}

/** Ground distance that one dp covers at the centre. */
export function metresPerDp({ center, zoom }: MapCamera): number {
  return (EQUATOR_M * Math.cos(center.lat * RADIANS)) / worldDp(zoom);
}
