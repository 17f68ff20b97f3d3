import type { FeatureContent, FeatureField } from '../model/feature';
import { differingFields } from './featureDiff';
import { mergeFeature } from './mergeFeatures';
import type { FeatureVersions } from './mergeFeatures';

export interface FeatureChange extends Pick<FeatureContent, 'name' | 'geometry' | 'color'> {
  id: string;
  change: 'added' | 'changed' | 'removed';
  /** Of a changed feature. */
  fields: FeatureField[];
}

export interface SideChanges {
  featureCount: number;
  added: number;
  changed: number;
  removed: number;
  /** The first `MAX_LISTED_CHANGES`. */
  listed: FeatureChange[];
}

export interface MergePreview {
  featureCount: number;
  /** Features that both sides changed differently, which are kept twice. */
  clashCount: number;
  /** The first `MAX_LISTED_CHANGES`. */
  clashNames: string[];
  /** Features that one side deleted and the other edited, which stay. */
  rescuedCount: number;
}

export interface ConflictSummary {
  local: SideChanges;
  remote: SideChanges;
  merge: MergePreview;
}

export const MAX_LISTED_CHANGES = 200;

export function emptySummary(): ConflictSummary {
  const side = (): SideChanges => ({
    featureCount: 0,
    added: 0,
    changed: 0,
    removed: 0,
    listed: [],
  });
  return {
    local: side(),
    remote: side(),
    merge: { featureCount: 0, clashCount: 0, clashNames: [], rescuedCount: 0 },
  };
}

/** Counts one feature id. Without a base version, each side is held against the other. */
export function tallyFeature(
  summary: ConflictSummary,
  id: string,
  versions: FeatureVersions,
): void {
  const { base, local, remote } = versions;
  tallySide(summary.local, id, base ?? (local && remote), local);
  tallySide(summary.remote, id, base ?? (remote && local), remote);

  const { merged, twin, rescued } = mergeFeature(versions);
  const { merge } = summary;
  if (merged) merge.featureCount++;
  if (rescued) merge.rescuedCount++;
  if (merged && twin) {
    merge.featureCount++;
    if (++merge.clashCount <= MAX_LISTED_CHANGES) merge.clashNames.push(merged.name);
  }
}

function tallySide(
  side: SideChanges,
  id: string,
  before: FeatureContent | null,
  after: FeatureContent | null,
): void {
  if (after) side.featureCount++;
  const shown = after ?? before;
  const fields = before && after ? differingFields(before, after) : [];
  if (!shown || (before && after && fields.length === 0)) return;

  const change = !before ? 'added' : after ? 'changed' : 'removed';
  side[change]++;
  if (side.listed.length < MAX_LISTED_CHANGES) {
    const { name, geometry, color } = shown;
    side.listed.push({ id, change, fields, name, geometry, color });
  }
}
