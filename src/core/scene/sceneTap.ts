import type { FeatureListing } from '../model/feature';
import type { Extent, LonLat } from '../model/geometry';
import { boxesMeet, boxOfView, extentOfBox, offsetX } from './box';
import { MARKER_GAP_DP } from './clusters';
import { pieceOfSpot } from './composeScene';
import { isCrowd, subjectsOfCrowd, type Crowd } from './crowd';
import { MARKER_DP } from './labels';
import type { SceneLayout } from './layout';
import type { Subject } from './piece';
import { shapeReaches } from './shapeHit';
import { worldDp, type Viewport } from './viewport';

export type TapOutcome =
  | { kind: 'zoom'; extent: Extent }
  /** Topmost first. Empty for a tap on bare map. */
  | { kind: 'features'; features: FeatureListing[] };

/** Every platform's map can zoom in this far. */
export const CLUSTER_MAX_ZOOM = 19;
const MARKER_REACH_DP = 24;
const OUTLINE_REACH_DP = 14;

function listed(subjects: Iterable<Subject>): TapOutcome {
  const features = Array.from(new Set(subjects), ({ fileId, id, kind, name, color, iconId }) => ({
    fileId,
    id,
    kind,
    name,
    color,
    iconId,
  }));
  return { kind: 'features', features };
}

function openCluster(crowd: Crowd, viewport: Viewport): TapOutcome {
  const size = 2 * Math.max(crowd.halfWidth, crowd.halfHeight);
  const splits = size * worldDp(CLUSTER_MAX_ZOOM) > MARKER_GAP_DP;
  const fillsView = size * worldDp(viewport.zoom) > Math.min(viewport.width, viewport.height);
  return splits && !fillsView && viewport.zoom < CLUSTER_MAX_ZOOM - 0.25
    ? { kind: 'zoom', extent: extentOfBox(crowd) }
    : listed(subjectsOfCrowd(crowd));
}

/** What a tap means. `layouts` are bottom first. A marker that is hit squarely wins over all else. */
export function resolveTap(
  layouts: readonly SceneLayout[],
  viewport: Viewport,
  position: LonLat,
): TapOutcome {
  const scale = worldDp(viewport.zoom);
  const near = boxOfView(
    { center: position, zoom: viewport.zoom, width: 0, height: 0 },
    OUTLINE_REACH_DP,
  );
  const hits = layouts
    .flatMap((layout) => layout.spots)
    .map((spot) => ({
      spot,
      distanceDp: Math.hypot(offsetX(spot.x, near.x), spot.y - near.y) * scale,
    }))
    .filter(({ distanceDp }) => distanceDp <= MARKER_REACH_DP)
    .sort((a, b) => a.distanceDp - b.distanceDp);

  const nearest = hits[0]?.spot;
  if (nearest && isCrowd(nearest.member) && !pieceOfSpot(nearest)) {
    return openCluster(nearest.member, viewport);
  }
  const square = hits.filter(({ distanceDp }) => distanceDp <= MARKER_DP / 2);
  const marked = (square.length > 0 ? square : hits).flatMap(({ spot: { member } }) =>
    isCrowd(member) ? [...subjectsOfCrowd(member)] : [member.subject],
  );
  if (square.length > 0) return listed(marked);

  const shapes = layouts
    .flatMap((layout) => layout.shapes)
    .filter((piece) => boxesMeet(piece, near) && shapeReaches(piece, near, near.halfWidth))
    .reverse()
    .sort((a, b) => Number(a.kind === 'polygon') - Number(b.kind === 'polygon'));
  return listed([...marked, ...shapes.map((piece) => piece.subject)]);
}
