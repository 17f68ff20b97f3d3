/** Sizes that the marker component draws, which the scene needs in order to find room. */
export const MARKER_DP = 28;
export const LABEL_HEIGHT_DP = 18;

const LABEL_PADDING_DP = 12;
const CHARACTER_DP = 6.6;
const MAX_LABEL_DP = 132;
/** With more markers than this, names would hide the map. */
const MAX_LABELLED_SCENE = 100;

export interface LabelRequest {
  /** In dp, from any origin. */
  x: number;
  y: number;
  /** Empty for what only takes up room. */
  name: string;
}

export function labelWidthDp(name: string): number {
  return Math.min(MAX_LABEL_DP, 2 * Math.ceil((name.length * CHARACTER_DP + LABEL_PADDING_DP) / 2));
}

/** For each request, whether its name fits under it without covering a marker or an earlier name. */
export function placeLabels(requests: readonly LabelRequest[]): boolean[] {
  if (requests.length > MAX_LABELLED_SCENE) return requests.map(() => false);
  const taken = requests.map(({ x, y }) => ({ x, y, width: MARKER_DP + 4, height: MARKER_DP + 4 }));
  return requests.map(({ x, y: markerY, name }, own) => {
    if (!name) return false;
    const width = labelWidthDp(name);
    const y = markerY + (MARKER_DP + LABEL_HEIGHT_DP) / 2;
    for (let at = 0; at < taken.length; at++) {
      const other = taken[at]!;
      const reachY = (other.height + LABEL_HEIGHT_DP) / 2;
      if (at === own || other.y - y >= reachY || y - other.y >= reachY) continue;
      if (Math.abs(other.x - x) < (other.width + width) / 2) return false;
    }
    taken.push({ x, y, width, height: LABEL_HEIGHT_DP });
    return true;
  });
}
