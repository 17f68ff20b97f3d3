import { wrapLongitude } from '../geometry/longitude';
import type { Extent } from '../model/geometry';
import { latOfWorldY, lonOfWorldX, worldDp, worldX, worldY, type Viewport } from './viewport';

/** A rectangle in world units, by its centre and half its size, so that it can wrap round. */
export interface WorldBox {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
}

export function boxOfEdges(left: number, top: number, right: number, bottom: number): WorldBox {
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    halfWidth: (right - left) / 2,
    halfHeight: (bottom - top) / 2,
  };
}

export function boxOfView({ center, zoom, width, height }: Viewport, marginDp = 0): WorldBox {
  const scale = worldDp(zoom);
  return {
    x: worldX(center.lon),
    y: worldY(center.lat),
    halfWidth: (width / 2 + marginDp) / scale,
    halfHeight: (height / 2 + marginDp) / scale,
  };
}

export function extentOfBox({ x, y, halfWidth, halfHeight }: WorldBox): Extent {
  const west = wrapLongitude(lonOfWorldX(x - halfWidth));
  return [west, latOfWorldY(y + halfHeight), west + 720 * halfWidth, latOfWorldY(y - halfHeight)];
}

/** How far east of `from` the nearest copy of `x` is. */
export function offsetX(x: number, from: number): number {
  const offset = x - from;
  return offset > 0.5 || offset < -0.5 ? offset - Math.round(offset) : offset;
}

export function boxesMeet(a: WorldBox, b: WorldBox): boolean {
  const reachY = a.halfHeight + b.halfHeight;
  if (a.y - b.y > reachY || b.y - a.y > reachY) return false;
  const reachX = a.halfWidth + b.halfWidth;
  const offset = offsetX(a.x, b.x);
  return offset <= reachX && -offset <= reachX;
}

export function boxHolds(outer: WorldBox, inner: WorldBox): boolean {
  return (
    Math.abs(inner.y - outer.y) + inner.halfHeight <= outer.halfHeight &&
    Math.abs(offsetX(inner.x, outer.x)) + inner.halfWidth <= outer.halfWidth
  );
}
