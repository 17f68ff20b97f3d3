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
  return sameNumbers(a.xyz, b.xyz) && sameNumbers(a.times ?? [], b.times ?? []);
}

/** A plain loop, since a track has hundreds of thousands. A missing elevation or time is NaN. */
function sameNumbers(a: ArrayLike<number>, b: ArrayLike<number>): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0, length = a.length; index < length; index++) {
    const x = a[index];
    const y = b[index];
    if (x !== y && (x === x || y === y)) return false;
  }
  return true;
}

function sameItems<T>(a: T[], b: T[], same: (x: T, y: T) => boolean): boolean {
  return a.length === b.length && a.every((item, index) => same(item, b[index] as T));
}
