import { boxHolds, boxOfView } from './box';
import { joinByCell, joinOverlapping, spotInside, spotOf, type Spot } from './clusters';
import type { Crowd } from './crowd';
import type { Piece } from './piece';
import { findCrowds, findPieces } from './pieceTree';
import { POINT_TIER, type SceneIndex } from './sceneIndex';
import { shapeReaches } from './shapeHit';
import { worldDp, type Viewport } from './viewport';

/** Everything in view, each piece exactly once: drawn in full, or at a spot. */
export interface SceneLayout {
  /** Largest first. */
  shapes: Piece[];
  spots: Spot[];
}

/** Drawn beyond the screen's edges, so that a short pan uncovers nothing. */
const MARGIN_DP = 64;
/** A smaller shape would be a speck, and is marked like a point. */
const MIN_SHAPE_DP = 5;
const MIN_CELL_DP = 48;
const CLUSTER_INSET_DP = 64;
/** The part of the budget that shapes must leave for what is clustered. */
const SPOT_SHARE = 0.3;
/** Following each outline costs too much for more shapes than this. */
const MAX_OUTLINE_CHECKS = 1000;

/** Scenes change with the zoom in half steps. The slack absorbs a native map's rounding. */
export function steppedZoom(zoom: number): number {
  return Math.floor(zoom * 2 + 0.02) / 2;
}

export function layOutScene(index: SceneIndex, viewport: Viewport, maxItems: number): SceneLayout {
  const view = boxOfView(viewport, MARGIN_DP);
  const scale = worldDp(steppedZoom(viewport.zoom));
  const depth = Math.max(0, Math.floor(Math.log2(scale / MIN_CELL_DP)));
  const lastShapeTier = Math.min(POINT_TIER, Math.floor(Math.log2(scale / MIN_SHAPE_DP))) - 1;

  const shapes: Piece[] = [];
  const spots: Spot[] = [];
  const clustered: (Crowd | Piece)[] = [];
  index.tiers.forEach((tree, tier) => {
    if (tier > lastShapeTier) findCrowds(tree, view, depth, clustered);
  });
  const maxShapes = maxItems - Math.min(clustered.length, Math.ceil(maxItems * SPOT_SHARE));
  const roomBesideClusters = () =>
    Math.max(0, Math.floor(maxItems * (1 - SPOT_SHARE)) - shapes.length);

  for (let tier = 0; tier <= lastShapeTier; tier++) {
    const tree = index.tiers[tier]!;
    // Some room stays free for the clusters of the smaller tiers.
    const room = maxShapes - Math.ceil(maxItems / 10) - shapes.length;
    const fitsInCell = tier >= depth;
    let found: Piece[] = [];
    if (!findPieces(tree, view, found, fitsInCell ? room : Infinity)) {
      // Drawing only some of a mosaic of small shapes would look like gaps in the data.
      findCrowds(tree, view, depth, clustered);
      continue;
    }
    if (found.length > room && found.length <= MAX_OUTLINE_CHECKS) {
      found = found.filter((piece) => boxHolds(view, piece) || shapeReaches(piece, view));
    }
    const drawn = found.length > room ? roomBesideClusters() : found.length;
    const inner = boxOfView(
      viewport,
      -Math.min(CLUSTER_INSET_DP, viewport.width / 4, viewport.height / 4),
    );
    found.forEach((piece, at) =>
      at < drawn ? shapes.push(piece) : spots.push(spotInside(piece, inner)),
    );
  }

  const maxSpots = Math.max(4, maxItems - shapes.length);
  let joined = spots.concat(clustered.map(spotOf));
  for (let cellDepth = depth; ; cellDepth--) {
    if (joined.length <= 1.5 * maxSpots) {
      const apart = joinOverlapping(joined, view.x, scale);
      if (apart.length <= maxSpots) return { shapes, spots: apart };
    }
    joined = joinByCell(joined, cellDepth);
  }
}
