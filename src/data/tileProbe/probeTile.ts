import axios from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fillTileUrl, type TileAddress, type UrlTileLayer } from '@core/tiles/tileLayer';

import { USER_AGENT } from '../userAgent';

const SLOW_TILE_MS = 8000;

/** Android's map has no HTTP cache, and tile servers ask for one. The system may empty this folder. */
export function tileCacheDirectory(source: string): string | undefined {
  return Platform.OS === 'android' ? new Directory(Paths.cache, 'tiles', source).uri : undefined;
}

/**
 * Whether the map can get this tile. The phone's map reports no tile errors, so the app asks for
 * one itself. Refused, slow and unreachable are all the same answer.
 */
export async function probeTile(
  layer: UrlTileLayer,
  tile: TileAddress,
  signal: AbortSignal,
): Promise<boolean> {
  const { cacheDirectory, urlTemplate } = layer;
  if (cacheDirectory && new File(cacheDirectory, fillTileUrl('{z}/{x}/{y}', tile)).exists)
    return true;
  return axios
    .get(fillTileUrl(urlTemplate, tile), {
      signal,
      timeout: SLOW_TILE_MS,
      responseType: 'arraybuffer',
      headers: { Accept: 'image/*', ...(Platform.OS !== 'web' && { 'User-Agent': USER_AGENT }) },
    })
    .then(
      ({ headers }) => !/^text\/|json|xml/.test(String(headers['content-type'])),
      () => false,
    );
}
