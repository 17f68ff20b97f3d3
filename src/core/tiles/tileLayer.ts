export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface UrlTileLayer {
  kind: 'url';
  key: string;
  /** Holds `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** Beyond it, tiles are enlarged and not requested. */
  maxZoom: number;
  /** Where the map keeps the tiles that it fetched, on a platform that has no HTTP cache for them. */
  cacheDirectory?: string;
}

export interface WmsTileLayer {
  kind: 'wms';
  key: string;
  /** A GetMap address in EPSG:3857 that holds `{minX},{minY},{maxX},{maxY}`, `{width}` and `{height}`. */
  urlTemplate: string;
  opacity: number;
}

export interface OfflineTileLayer {
  kind: 'offline';
  /** A new key makes the map read the tiles again. */
  key: string;
  /** For the phone's map: a folder that holds `{z}/{x}/{y}`, with no extension. */
  directory: string;
  /** For the browser's map and the "no map data" check. Null where nothing is stored. */
  readTile: (tile: TileAddress) => Promise<Uint8Array | null>;
  maxZoom: number;
  attribution: string;
}

export type TileLayer = UrlTileLayer | WmsTileLayer | OfflineTileLayer;

/** The base maps that the phone's own map provides. */
export type PlatformMapType = 'road' | 'satellite' | 'hybrid';

export function fillTileUrl(urlTemplate: string, tile: TileAddress): string {
  return urlTemplate.replace(/\{([zxy])\}/g, (_, axis: keyof TileAddress) => String(tile[axis]));
}
