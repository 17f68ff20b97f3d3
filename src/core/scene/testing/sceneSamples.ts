import type { DrawableFeature } from '../../model/feature';
import { kindOfGeometry, partFromTuples, type GeometryPart } from '../../model/geometry';
import { SceneStage } from '../stage';
import type { Viewport } from '../viewport';

export function phoneView(lon: number, lat: number, zoom: number): Viewport {
  return { center: { lon, lat }, zoom, width: 390, height: 844 };
}

export function drawable(id: string, ...geometry: GeometryPart[]): DrawableFeature {
  const kind = kindOfGeometry(geometry);
  return { fileId: 'file', id, kind, name: id, color: '#C02020FF', iconId: null, geometry };
}

export function pointAt(lon: number, lat: number): GeometryPart {
  return partFromTuples('point', [[lon, lat]]);
}

export function squareAt(lon: number, lat: number, half: number): GeometryPart {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ] as const;
  return partFromTuples(
    'polygon',
    corners.map(([east, north]) => [lon + east * half, lat + north * half]),
  );
}

export function stageOf(...features: DrawableFeature[][]): SceneStage {
  const stage = new SceneStage();
  features.flat().forEach((feature) => stage.features.put(feature));
  return stage;
}

/** Numbers from 0 to 1, the same for each seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

export function wanderFrom(
  lon: number,
  lat: number,
  count: number,
  step: number,
  random: () => number,
): number[][] {
  const tuples = [[lon, lat]];
  while (tuples.length < count) {
    tuples.push([(lon += (random() - 0.5) * step), (lat += (random() - 0.5) * step)]);
  }
  return tuples;
}
