import { boxHolds, boxOfView, type WorldBox } from './box';
import { joinByCell, joinOverlapping, spotInside, spotOf, type Spot } from './clusters';
import { isCrowd } from './crowd';
import type { Piece } from './piece';
import { findCrowds, findPieces, type PieceTree } from './pieceTree';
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
const MIN_CELL_DP = 72;
const FEW_CELLS = 16;
const MAX_REFINEMENTS = 2;
const CLUSTER_INSET_DP = 64;
/** The part of the budget that shapes may take. */
const SHAPE_SHARE = 0.8;
/** Up to this many for each free spot, pieces are clustered only where their markers overlap. */
const CANDIDATES_PER_SPOT = 1.5;
/** Following each outline costs too much for more shapes than this. */
const MAX_OUTLINE_CHECKS = 1000;

/** Scenes change with the zoom in half steps. The slack absorbs a native map's rounding. */
export function steppedZoom(zoom: number): number {
  return Math.floor(zoom * 2 + 0.02) / 2;
}

/** Decides which shapes to draw in full, largest first. The rest have to be clustered. */
function chooseShapes(
  tiers: readonly PieceTree[],
  depth: number,
  viewport: Viewport,
  maxShapes: number,
) {
  const view = boxOfView(viewport, MARGIN_DP);
  const inner = boxOfView(
    viewport,
    -Math.min(CLUSTER_INSET_DP, viewport.width / 4, viewport.height / 4),
  );
  const shapes: Piece[] = [];
  const leftOver: Spot[] = [];
  const crowdedTiers: PieceTree[] = [];
  tiers.forEach((tree, tier) => {
    const room = maxShapes - shapes.length;
    let found: Piece[] = [];
    // Drawing only some of a mosaic of small shapes would look like gaps in the data.
    if (!findPieces(tree, view, found, tier >= depth ? room : Infinity)) {
      crowdedTiers.push(tree);
      return;
    }
    if (found.length > room && found.length <= MAX_OUTLINE_CHECKS) {
      found = found.filter((piece) => boxHolds(view, piece) || shapeReaches(piece, view));
      found.sort((a, b) => b.halfWidth + b.halfHeight - a.halfWidth - a.halfHeight);
    }
    found.forEach((piece, at) =>
      at < room ? shapes.push(piece) : leftOver.push(spotInside(piece, inner)),
    );
  });
  return { shapes, leftOver, crowdedTiers };
}

/** One spot for each cell. Where few hold a crowd, finer cells keep an outlier out of its cluster. */
function spotsByCell(
  trees: readonly PieceTree[],
  view: WorldBox,
  depth: number,
  finer = MAX_REFINEMENTS,
): Spot[] {
  const found = trees.map((tree) => findCrowds(tree, view, depth, []));
  return finer > 0 && found.every((members) => members.filter(isCrowd).length <= FEW_CELLS)
    ? spotsByCell(trees, view, depth + 1, finer - 1)
    : joinByCell(found.flat().map(spotOf), depth);
}

export function layOutScene(index: SceneIndex, viewport: Viewport, maxItems: number): SceneLayout {
  const view = boxOfView(viewport, MARGIN_DP);
  const scale = worldDp(steppedZoom(viewport.zoom));
  const depth = Math.max(0, Math.floor(Math.log2(scale / MIN_CELL_DP)));
  const firstMarkedTier = Math.min(POINT_TIER, Math.floor(Math.log2(scale / MIN_SHAPE_DP)));
  const { shapes, leftOver, crowdedTiers } = chooseShapes(
    index.tiers.slice(0, firstMarkedTier),
    depth,
    viewport,
    Math.floor(maxItems * SHAPE_SHARE),
  );

  const maxSpots = maxItems - shapes.length;
  const maxCandidates = CANDIDATES_PER_SPOT * maxSpots;
  const markedTiers = [...crowdedTiers, ...index.tiers.slice(firstMarkedTier)];
  const pieces: Piece[] = [];
  const few = markedTiers.every((tree) => findPieces(tree, view, pieces, maxCandidates));
  let candidates = leftOver.concat(
    few ? pieces.map(spotOf) : spotsByCell(markedTiers, view, depth),
  );
  for (let cellDepth = depth; ; cellDepth--) {
    if (candidates.length <= maxCandidates) {
      const spots = joinOverlapping(candidates, view.x, scale);
      if (spots.length <= maxSpots) return { shapes, spots };
    }
    candidates = joinByCell(candidates, cellDepth);
  }
}
