import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { judgeTileReply } from '@core/offline/tileReply';
import { fillTileUrl, type TileAddress, type UrlTileLayer } from '@core/tiles/tileLayer';

import { requestBytes } from '../network/requestBytes';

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
  const reply = await requestBytes(fillTileUrl(urlTemplate, tile), {
    signal,
    timeoutMs: SLOW_TILE_MS,
  });
  return judgeTileReply(reply, Date.now()).kind === 'tile';
}
