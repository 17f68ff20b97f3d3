import type { Feature, FeatureCollection } from 'geojson';
import {
  addProtocol,
  type Map as WebMap,
  type RasterSourceSpecification,
  type StyleSpecification,
} from 'maplibre-gl';

import { CASING_DP } from '@core/scene/paint';
import type { ScenePath, SceneShape } from '@core/scene/sceneTypes';
import { TILE_DP } from '@core/scene/viewport';
import type { OfflineTileLayer, TileLayer } from '@core/tiles/tileLayer';

export const SHAPE_SOURCE = 'shapes';
const BOTTOM_SHAPE_LAYER = 'fills';
const TILE_PREFIX = 'tiles:';

const ROUND = { 'line-join': 'round', 'line-cap': 'round' } as const;

export const SHAPE_STYLE: StyleSpecification = {
  version: 8,
  transition: { duration: 0 },
  sources: {
    [SHAPE_SOURCE]: { type: 'geojson', data: collectShapes([]), maxzoom: 20, tolerance: 0 },
  },
  layers: [
    {
      id: BOTTOM_SHAPE_LAYER,
      type: 'fill',
      source: SHAPE_SOURCE,
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': ['get', 'fillColor'] },
    },
    {
      id: 'casings',
      type: 'line',
      source: SHAPE_SOURCE,
      filter: ['to-boolean', ['get', 'casingColor']],
      layout: ROUND,
      paint: {
        'line-color': ['get', 'casingColor'],
        'line-width': ['+', ['get', 'strokeWidthDp'], CASING_DP],
      },
    },
    ...[false, true].map((dashed): StyleSpecification['layers'][number] => ({
      id: dashed ? 'dashes' : 'strokes',
      type: 'line',
      source: SHAPE_SOURCE,
      filter: ['==', ['get', 'dashed'], dashed],
      layout: ROUND,
      paint: {
        'line-color': ['get', 'strokeColor'],
        'line-width': ['get', 'strokeWidthDp'],
        ...(dashed && { 'line-dasharray': [2, 2] }),
      },
    })),
  ],
};

function positionsOf(path: ScenePath, isRing: boolean): number[][] {
  const positions: number[][] = [];
  for (let at = 0; at < path.length; at += 2) positions.push([path[at]!, path[at + 1]!]);
  return isRing ? [...positions, positions[0]!] : positions;
}

export function collectShapes(shapes: readonly SceneShape[]): FeatureCollection {
  const features = shapes.map(({ path, holes, ...properties }): Feature => ({
    type: 'Feature',
    properties,
    geometry:
      properties.kind === 'polygon'
        ? { type: 'Polygon', coordinates: [path, ...holes].map((ring) => positionsOf(ring, true)) }
        : { type: 'LineString', coordinates: positionsOf(path, false) },
  }));
  return { type: 'FeatureCollection', features };
}

const storedLayers = new Map<string, OfflineTileLayer>();

addProtocol('stored', async ({ url }) => {
  const [key = '', z, x, y] = url.slice('stored://'.length).split('/');
  const layer = storedLayers.get(decodeURIComponent(key));
  const bytes = await layer?.readTile({ z: Number(z), x: Number(x), y: Number(y) });
  // The status makes the map enlarge a tile from a lower zoom.
  if (!bytes) throw Object.assign(new Error('No stored tile'), { status: 404 });
  return { data: bytes.slice().buffer };
});

function sourceOf(layer: TileLayer): RasterSourceSpecification {
  const raster = { type: 'raster', tileSize: TILE_DP } as const;
  if (layer.kind === 'url')
    return { ...raster, tiles: [layer.urlTemplate], maxzoom: layer.maxZoom };
  if (layer.kind === 'wms') {
    const url = layer.urlTemplate
      .replace('{minX},{minY},{maxX},{maxY}', '{bbox-epsg-3857}')
      .replace(/\{(width|height)\}/g, String(TILE_DP));
    return { ...raster, tiles: [url] };
  }
  storedLayers.set(layer.key, layer);
  return {
    ...raster,
    tiles: [`stored://${encodeURIComponent(layer.key)}/{z}/{x}/{y}`],
    maxzoom: layer.maxZoom,
  };
}

/** Layers that stay keep the tiles that they have loaded. */
export function showTileLayers(map: WebMap, layers: readonly TileLayer[]): void {
  const idOf = (layer: TileLayer) =>
    `${TILE_PREFIX}${layer.key}:${layer.kind === 'offline' ? '' : layer.urlTemplate}`;
  const ids = layers.map(idOf);
  for (const id of map.getLayersOrder()) {
    if (id.startsWith(TILE_PREFIX) && !ids.includes(id)) map.removeLayer(id).removeSource(id);
  }
  for (const layer of layers) {
    const id = idOf(layer);
    if (!map.getLayer(id)) map.addLayer({ id, type: 'raster', source: sourceOf(layer) });
    map.moveLayer(id, BOTTOM_SHAPE_LAYER);
    map.setPaintProperty(id, 'raster-opacity', layer.kind === 'wms' ? layer.opacity : 1);
  }
}
