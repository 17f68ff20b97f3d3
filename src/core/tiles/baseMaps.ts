import type { PlatformMapType } from './tileLayer';

export type RasterMapType = 'osm' | 'topo' | 'cycle';
export type BaseMapType = PlatformMapType | RasterMapType;

export const PLATFORM_MAPS: readonly PlatformMapType[] = ['road', 'satellite', 'hybrid'];

const OSM_CREDIT = '© OpenStreetMap contributors';

/** The credits are in the words that the providers' terms ask for, so they are not translated. */
export const RASTER_MAPS: Record<RasterMapType, { maxZoom: number; credits: string[] }> = {
  osm: { maxZoom: 19, credits: [OSM_CREDIT] },
  topo: { maxZoom: 17, credits: [OSM_CREDIT, 'SRTM, © OpenTopoMap (CC-BY-SA)'] },
  cycle: { maxZoom: 22, credits: ['© Thunderforest', OSM_CREDIT] },
};

export function isRasterMap(type: BaseMapType): type is RasterMapType {
  return type in RASTER_MAPS;
}
