import { boxesMeet, offsetX, type WorldBox } from './box';
import type { Piece } from './piece';
import { distanceToEdge, thinTrace } from './trace';

/** Whether the outline passes within `radius` of the centre of `near`, or the fill covers it. */
export function shapeReaches(
  piece: Piece,
  near: WorldBox,
  radius = Math.hypot(near.halfWidth, near.halfHeight),
): boolean {
  const { y } = near;
  let inside = false;
  for (const trace of piece.traces ?? []) {
    if (!boxesMeet(trace, near)) continue;
    const x = trace.x + offsetX(near.x, trace.x);
    const xy = thinTrace(trace, near, radius / 8)!;
    for (let at = 2; at < xy.length; at += 2) {
      if (distanceToEdge(xy, at - 2, at, x, y) <= radius) return true;
      const fromY = xy[at - 1]!;
      const toY = xy[at + 1]!;
      if (fromY > y === toY > y) continue;
      if (x < xy[at - 2]! + ((y - fromY) / (toY - fromY)) * (xy[at]! - xy[at - 2]!))
        inside = !inside;
    }
  }
  return inside && piece.kind === 'polygon';
}
