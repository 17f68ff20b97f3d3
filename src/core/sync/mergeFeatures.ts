import type { FeatureContent, FeatureField } from '../model/feature';
import type { MetaField } from '../model/library';
import { differingFields, sameField } from './featureDiff';

/** One feature id in three documents. Null where the document lacks it. */
export interface FeatureVersions {
  base: FeatureContent | null;
  local: FeatureContent | null;
  remote: FeatureContent | null;
}

export interface FeatureMerge {
  /** What the id holds after the merge; null if it is deleted. */
  merged: FeatureContent | null;
  /** After a true clash, this phone's version, which becomes a feature of its own. */
  twin: FeatureContent | null;
  /** One side deleted the feature, and the other side's edit kept it. */
  rescued: boolean;
}

export function mergeFeature({ base, local, remote }: FeatureVersions): FeatureMerge {
  if (!local || !remote) {
    const left = local ?? remote;
    const rescued = base !== null && left !== null && differingFields(base, left).length > 0;
    return { merged: !base || rescued ? left : null, twin: null, rescued };
  }
  if (differingFields(local, remote).length === 0)
    return { merged: remote, twin: null, rescued: false };

  // Merging in both directions gives one result exactly when nothing clashes.
  const merged = base ? overlay(base, remote, local) : remote;
  const twin = base ? overlay(base, local, remote) : local;
  const photos = mergeSets(base?.photos ?? [], remote.photos, local.photos, ({ blob }) => blob);
  const clashes = differingFields(merged, twin).some((field) => field !== 'photos');
  return {
    merged: { ...merged, photos },
    twin: clashes ? { ...twin, photos } : null,
    rescued: false,
  };
}

/** Field definitions merge per key and property. Where they clash, the server's stands. */
export function mergeFieldDefinitions(
  base: MetaField[],
  local: MetaField[],
  remote: MetaField[],
): MetaField[] {
  const keys = new Set([...remote, ...local].map(({ key }) => key));
  return [...keys].flatMap((key) => {
    const [before, ours, theirs] = [base, local, remote].map((fields) =>
      fields.find((field) => field.key === key),
    );
    if (!ours || !theirs) {
      const left = ours ?? theirs;
      return left && !(before && sameDefinitions([before], [left])) ? [left] : [];
    }
    return {
      key,
      label: before?.label === theirs.label ? ours.label : theirs.label,
      type: before?.type === theirs.type ? ours.type : theirs.type,
      options: mergeSets(before?.options ?? [], theirs.options, ours.options, (option) => option),
    };
  });
}

export function sameDefinitions(a: MetaField[], b: MetaField[]): boolean {
  const textOf = (fields: MetaField[]): string =>
    JSON.stringify(fields.map(({ key, label, type, options }) => [key, label, type, options]));
  return textOf(a) === textOf(b);
}

/** `winner`, with `other`'s value wherever `winner` left the base alone. */
function overlay(
  base: FeatureContent,
  winner: FeatureContent,
  other: FeatureContent,
): FeatureContent {
  const pick = <Field extends FeatureField>(field: Field): FeatureContent[Field] =>
    (sameField(field, base, winner) ? other : winner)[field];
  const before = new Map(Object.entries(base.meta));
  const first = new Map(Object.entries(winner.meta));
  const second = new Map(Object.entries(other.meta));
  const meta = [...new Set([...first.keys(), ...second.keys()])].flatMap((key) => {
    const [was, won, lost] = [before.get(key), first.get(key), second.get(key)];
    const value = won === was || (won === undefined && lost !== was) ? lost : won;
    return value === undefined ? [] : [[key, value] as const];
  });
  return {
    name: pick('name'),
    description: pick('description'),
    geometry: pick('geometry'),
    color: pick('color'),
    iconId: pick('iconId'),
    meta: Object.fromEntries(meta),
    photos: winner.photos,
  };
}

/** Keeps what both kept and what either added. */
function mergeSets<T>(base: T[], first: T[], second: T[], keyOf: (item: T) => string): T[] {
  const keysOf = (items: T[]): Set<string> => new Set(items.map(keyOf));
  const [inBase, inFirst, inSecond] = [keysOf(base), keysOf(first), keysOf(second)];
  return [
    ...first.filter((item) => inSecond.has(keyOf(item)) || !inBase.has(keyOf(item))),
    ...second.filter((item) => !inFirst.has(keyOf(item)) && !inBase.has(keyOf(item))),
  ];
}
