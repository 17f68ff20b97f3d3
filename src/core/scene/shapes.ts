import { boxesMeet, boxHolds, boxOfView, type WorldBox } from './box';
import { steppedZoom } from './layout';
import { paintShape } from './paint';
import { keyOfPiece, type Piece } from './piece';
import type { ScenePath, SceneShape } from './sceneTypes';
import { thinTrace } from './trace';
import { latOfWorldY, lonOfWorldX, worldDp, type Viewport } from './viewport';

/** A shape, and the conditions under which the next scene can use it again. */
export interface DrawnShape {
  shape: SceneShape;
  vertexCount: number;
  zoom: number;
  /** Where it is exact. Null if everywhere. */
  clip: WorldBox | null;
  /** The allowance that forced it to be coarser than usual, else Infinity. */
  allowance: number;
}

const TOLERANCE_DP = 1;
/** How far the map can pan before a shape that is larger than the screen is cut anew. */
const CLIP_MARGIN_DP = 400;
/** Enough for a ring round the whole world. */
const MIN_ALLOWANCE = 24;
/** More than a screen can show of one shape. */
const MAX_ALLOWANCE = 10_000;

function pathOf(xy: number[], end: number, shift: number): ScenePath {
  const path: ScenePath = [];
  for (let at = 0; at < end; at += 2) {
    path[at] = lonOfWorldX(xy[at]! + shift);
    path[at + 1] = latOfWorldY(xy[at + 1]!);
  }
  return path;
}

function thinPiece(
  piece: Piece,
  clip: WorldBox | null,
  tolerance: number,
  allowance: number,
): Pick<SceneShape, 'kind' | 'path' | 'holes'> | null {
  const [outline, ...holeTraces] = piece.traces!;
  const xy = thinTrace(outline!, clip, tolerance, allowance);
  if (!xy) return null;
  // A loop can thin down to its first vertex twice, which is no line.
  if (xy.length === 4 && xy[0] === xy[2] && xy[1] === xy[3])
    xy.splice(2, 2, ...outline!.xy.slice(2, 4));
  const isRing = (ring: number[]) => piece.kind === 'polygon' && ring.length >= 8;
  const rings: [xy: number[], shift: number][] = [];
  let left = allowance - xy.length / 2;
  for (const trace of isRing(xy) ? holeTraces : []) {
    if (clip && !boxesMeet(trace, clip)) continue;
    const hole = thinTrace(trace, clip, tolerance);
    if (!hole || !isRing(hole)) continue;
    if ((left -= hole.length / 2) < 0) return null;
    rings.push([hole, Math.round(piece.x - trace.x)]);
  }
  return {
    kind: isRing(xy) ? 'polygon' : 'line',
    path: pathOf(xy, isRing(xy) ? xy.length - 2 : xy.length, Math.round(piece.x - outline!.x)),
    holes: rings.map(([hole, shift]) => pathOf(hole, hole.length - 2, shift)),
  };
}

function drawShape(
  piece: Piece,
  viewport: Viewport,
  allowance: number,
  selected: boolean,
): DrawnShape {
  const zoom = steppedZoom(viewport.zoom);
  const around = boxOfView(viewport, CLIP_MARGIN_DP);
  const clip = boxHolds(around, piece) ? null : around;
  const finest = Math.min(
    TOLERANCE_DP / worldDp(zoom),
    Math.max(piece.halfWidth, piece.halfHeight) / 2,
  );
  for (let tolerance = finest; ; tolerance *= 2) {
    // Past the size of the world, only edges that go round it are left, and they all must stay.
    const shape = thinPiece(piece, clip, tolerance, tolerance > 1 ? Infinity : allowance);
    if (!shape) continue;
    return {
      shape: { key: keyOfPiece(piece), ...shape, ...paintShape(piece, selected) },
      vertexCount: shape.holes.reduce((sum, hole) => sum + hole.length, shape.path.length) / 2,
      zoom,
      clip,
      allowance: tolerance === finest ? Infinity : allowance,
    };
  }
}

/** Draws each piece as finely as a fair share of `maxVertices` allows, in the order given. */
export function drawShapes(
  pieces: readonly Piece[],
  viewport: Viewport,
  maxVertices: number,
  selected: boolean,
  previous: ReadonlyMap<Piece, DrawnShape> | undefined,
): Map<Piece, DrawnShape> {
  const zoom = steppedZoom(viewport.zoom);
  const screen = boxOfView(viewport);
  const drawn = new Map<Piece, DrawnShape>();
  let left = maxVertices;
  // Simple shapes go first, and what they do not need is left for the intricate ones.
  pieces
    .map((piece) => ({ piece, size: piece.traces!.reduce((sum, { xy }) => sum + xy.length, 0) }))
    .sort((a, b) => a.size - b.size)
    .forEach(({ piece }, at) => {
      const share = Math.floor(left / (pieces.length - at));
      const allowance = Math.max(MIN_ALLOWANCE, Math.min(MAX_ALLOWANCE, share));
      const old = previous?.get(piece);
      const stillGood =
        old?.zoom === zoom &&
        old.vertexCount <=
          Math.min(2 * allowance, left - MIN_ALLOWANCE * (pieces.length - at - 1)) &&
        allowance < 2 * old.allowance &&
        (!old.clip || boxHolds(old.clip, screen));
      const next = stillGood ? old : drawShape(piece, viewport, allowance, selected);
      left -= next.vertexCount;
      drawn.set(piece, next);
    });
  return drawn;
}
