import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import {
  isRasterMap,
  PLATFORM_MAPS,
  RASTER_MAPS,
  type BaseMapType,
  type RasterMapType,
} from '@core/tiles/baseMaps';
import { centreTile, hasStoredTile } from '@core/tiles/tileCoverage';
import type { PlatformMapType, TileLayer, UrlTileLayer } from '@core/tiles/tileLayer';
import type { MapCamera } from '@core/scene/viewport';
import { buildConfig } from '@data/buildConfig';
import { probeTile, tileCacheDirectory } from '@data/tileProbe/probeTile';

import { useNetworkStore } from './networkStore';
import { attempt } from './noticeStore';
import { usePreferences } from './preferencesStore';

export interface MapGround {
  platformMap: PlatformMapType | null;
  /** The base map, then stored tiles, which would be hidden by a stretched tile left from before. */
  tileLayers: TileLayer[];
  credits: string[];
  /** Nothing can be shown at the centre of the map. */
  blank: boolean;
}

const TILE_URLS: Record<RasterMapType, string> = {
  osm: buildConfig.osmTileUrl,
  topo: buildConfig.topoTileUrl,
  cycle: buildConfig.cycleTileUrl,
};
const PROBE_DELAY_MS = 400;
const PROBE_AGAIN_MS = 15_000;

export function listBaseMaps(): { type: BaseMapType; usable: boolean }[] {
  const rasters = Object.keys(RASTER_MAPS) as RasterMapType[];
  return [
    ...(Platform.OS === 'web' ? [] : PLATFORM_MAPS).map((type) => ({ type, usable: true })),
    ...rasters.map((type) => ({ type, usable: TILE_URLS[type] !== '' })),
  ];
}

/** The user's choice if this build offers it, else the first that it does. */
export function useBaseMapType(): BaseMapType {
  const chosen = usePreferences((preferences) => preferences.baseMap);
  const usable = listBaseMaps().filter((entry) => entry.usable);
  return (usable.find(({ type }) => type === chosen) ?? usable[0]!).type;
}

function layerOfRaster(type: RasterMapType, recoveries = 0): UrlTileLayer {
  return {
    kind: 'url',
    key: `${type}-${recoveries}`,
    urlTemplate: TILE_URLS[type],
    maxZoom: RASTER_MAPS[type].maxZoom,
    cacheDirectory: tileCacheDirectory(type),
  };
}

/** What lies under the features. Each time the camera rests, the app checks that it is there. */
export function useMapGround(camera: MapCamera | null, stored: readonly TileLayer[]): MapGround {
  const type = useBaseMapType();
  const online = useNetworkStore((network) => network.online);
  // A map does not ask again for tiles that failed, so each recovery gives the layer a new key.
  const [{ reachable, blank, recoveries }, setCheck] = useState({
    reachable: true,
    blank: false,
    recoveries: 0,
  });

  useEffect(() => {
    if (!camera) return;
    const stop = new AbortController();
    const check = async () => {
      const layer = isRasterMap(type) && layerOfRaster(type);
      const found = layer
        ? await probeTile(layer, centreTile(camera, layer.maxZoom), stop.signal)
        : online;
      let covered = found;
      for (const source of stored) {
        if (source.kind === 'offline') covered ||= await hasStoredTile(source, camera);
      }
      if (stop.signal.aborted) return;
      setCheck((last) => ({
        reachable: found && online,
        blank: !covered,
        recoveries: last.recoveries + Number(found && online && !last.reachable),
      }));
      if (!found && online) timer = setTimeout(() => void attempt(check), PROBE_AGAIN_MS);
    };
    let timer = setTimeout(() => void attempt(check), PROBE_DELAY_MS);
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [camera, online, stored, type]);

  return useMemo(() => {
    const fallback = reachable && online ? [] : stored;
    const storedCredits = fallback.flatMap((layer) =>
      layer.kind === 'offline' ? [layer.attribution] : [],
    );
    const ownCredits = isRasterMap(type)
      ? RASTER_MAPS[type].credits
      : [Platform.OS === 'ios' ? '© Apple' : '© Google'];
    return {
      platformMap: isRasterMap(type) ? null : type,
      tileLayers: isRasterMap(type)
        ? [layerOfRaster(type, recoveries), ...fallback]
        : [...fallback],
      credits: [...new Set([...ownCredits, ...storedCredits])],
      blank,
    };
  }, [blank, online, reachable, recoveries, stored, type]);
}
