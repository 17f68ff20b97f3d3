import type { FeatureContent, Photo } from '../../model/feature';
import { partFromTuples } from '../../model/geometry';
import type { Geometry } from '../../model/geometry';

export function pointAt(lon: number): Geometry {
  return [partFromTuples('point', [[lon, 54]])];
}

export function photoNamed(blob: string): Photo {
  return { blob, width: 1, height: 1, takenAt: null };
}

export function contentWith(change: Partial<FeatureContent> = {}): FeatureContent {
  return {
    name: 'Oak',
    description: '',
    geometry: pointAt(25),
    color: '#FF0000FF',
    iconId: null,
    meta: {},
    photos: [],
    ...change,
  };
}
