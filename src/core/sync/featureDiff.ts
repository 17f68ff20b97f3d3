import type { FeatureContent, FeatureField } from '../model/feature';
import type { Geometry, VertexRun } from '../model/geometry';
import { sameRecord } from './entryState';

const FEATURE_FIELDS: FeatureField[] = [
  'name',
  'description',
  'geometry',
  'color',
  'iconId',
  'meta',
  'photos',
];

export function differingFields(a: FeatureContent, b: FeatureContent): FeatureField[] {
  return FEATURE_FIELDS.filter((field) => !sameField(field, a, b));
}

export function sameField(field: FeatureField, a: FeatureContent, b: FeatureContent): boolean {
  if (field === 'geometry') return sameGeometry(a.geometry, b.geometry);
  if (field === 'meta') return sameRecord(a.meta, b.meta);
  if (field === 'photos') return sameItems(a.photos, b.photos, (x, y) => x.blob === y.blob);
  return a[field] === b[field];
}

function sameGeometry(a: Geometry, b: Geometry): boolean {
  return sameItems(
    a,
    b,
    (x, y) => x.kind === y.kind && sameRun(x.run, y.run) && sameItems(x.holes, y.holes, sameRun),
  );
}

function sameRun(a: VertexRun, b: VertexRun): boolean {
  // Object.is, since a missing elevation or time is NaN.
  return sameItems(a.xyz, b.xyz, Object.is) && sameItems(a.times ?? [], b.times ?? [], Object.is);
}

function sameItems<T>(a: ArrayLike<T>, b: ArrayLike<T>, same: (x: T, y: T) => boolean): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (!same(a[index] as T, b[index] as T)) return false;
  }
  return true;
}
