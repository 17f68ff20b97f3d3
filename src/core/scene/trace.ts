import { STRIDE, type VertexRun } from '../model/geometry';
import { boxesMeet, boxOfEdges, offsetX, type WorldBox } from './box';
import { worldX, worldY } from './viewport';

/**
 * A line or ring in world units, ready to be drawn at any zoom in time that follows the result,
 * not the source. Its vertices are halved again and again; each stretch knows how far it strays
 * from its chord, so one that is flat enough or out of view is replaced by that chord.
 */
export interface Trace extends WorldBox {
  /** x and y of each vertex. x runs on past 0 and 1 without a jump. A ring repeats its first vertex. */
  xy: number[];
  /** For each vertex, how far the stretch that it halves may stray. Filled in on first use. */
  strays: Float32Array | null;
}

/** Native maps draw each edge the short way round, so no edge may span more than this. */
const MAX_EDGE = 0.25;
/** Longer traces are measured while they load, and so never during a pan. */
const EAGER_VERTICES = 64;
/** Files round their edges of the world to 179.9999 as often as to 180. */
const ALL_ROUND_DEGREES = 359.999;
const { abs, sqrt } = Math;

/** False for NaN and infinities, whose difference from themselves is NaN. */
export function isPosition(lon: number, lat: number): boolean {
  return lon - lon === 0 && lat - lat === 0;
}

/** Leaves out vertices that are no position or repeat the last. Null if none remains. */
export function traceRun({ xyz }: VertexRun, isRing: boolean): Trace | null {
  const xy: number[] = [];
  const { length } = xyz;
  const end = isRing ? length + STRIDE : length;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  let lastLon = NaN;
  let lastX = NaN;
  let lastY = NaN;
  let first = -1;
  for (let next = 0; next < end; next += STRIDE) {
    const at = next < length ? next : first;
    const lon = xyz[at]!;
    const lat = xyz[at + 1]!;
    if (!isPosition(lon, lat)) continue;
    const y = worldY(lat);
    let x = worldX(lon);
    if (first < 0) first = at;
    else if (x - lastX > MAX_EDGE || lastX - x > MAX_EDGE) {
      // A ring's edge from −180 to 180 is how files close Antarctica or frame the whole world.
      const spansWorld = isRing && abs(lon - lastLon) > ALL_ROUND_DEGREES;
      const step = spansWorld ? (lon - lastLon) / 360 : offsetX(x, lastX);
      const pieces = Math.ceil(abs(step) / MAX_EDGE);
      for (let piece = 1; piece < pieces; piece++) {
        xy.push(lastX + (step * piece) / pieces, lastY + ((y - lastY) * piece) / pieces);
      }
      x += Math.round(lastX + step - x);
    }
    lastLon = lon;
    if (x === lastX && y === lastY) continue;
    xy.push(x, y);
    lastX = x;
    lastY = y;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  if (first < 0) return null;
  // A ring that ends a world away from its start encloses a pole, and is closed along that edge.
  if (isRing && abs(lastX - xy[0]!) > 0.5) {
    const poleY = top + bottom > 1 ? (bottom = 1) : (top = 0);
    for (let part = 0; part <= 1; part += MAX_EDGE) xy.push(lastX + (xy[0]! - lastX) * part, poleY);
    xy.push(xy[0]!, xy[1]!);
  }
  const { x, y, halfWidth, halfHeight } = boxOfEdges(left, top, right, bottom);
  const strays = xy.length > 2 * EAGER_VERTICES ? measureStrays(xy) : null;
  return { x, y, halfWidth, halfHeight, xy, strays };
}

/** From the vertex at `(x, y)` to the segment between the vertices at two offsets of `xy`. */
export function distanceToEdge(
  xy: number[],
  from: number,
  to: number,
  x: number,
  y: number,
): number {
  const dx = xy[to]! - xy[from]!;
  const dy = xy[to + 1]! - xy[from + 1]!;
  let px = x - xy[from]!;
  let py = y - xy[from + 1]!;
  const along = (px * dx + py * dy) / (dx * dx + dy * dy);
  if (along > 0) {
    px -= along < 1 ? along * dx : dx;
    py -= along < 1 ? along * dy : dy;
  }
  return sqrt(px * px + py * py);
}

function measureStrays(xy: number[]): Float32Array {
  const strays = new Float32Array(xy.length / 2);
  const measure = (from: number, to: number): number => {
    const middle = (from + to) >> 1;
    const before = middle - from > 1 ? measure(from, middle) : 0;
    const after = to - middle > 1 ? measure(middle, to) : 0;
    const own = distanceToEdge(xy, 2 * from, 2 * to, xy[2 * middle]!, xy[2 * middle + 1]!);
    return (strays[middle] = own + (before > after ? before : after));
  };
  if (strays.length > 2) measure(0, strays.length - 1);
  return strays;
}

/**
 * The vertices that draw the trace to within `tolerance` inside `clip`, as x and y in turn.
 * Null as soon as that takes more than `maxVertices`.
 */
export function thinTrace(
  trace: Trace,
  clip: WorldBox | null,
  tolerance: number,
  maxVertices = Infinity,
): number[] | null {
  const { xy } = trace;
  const strays = (trace.strays ??= measureStrays(xy));
  const kept = [xy[0]!, xy[1]!];
  const stretch: WorldBox = { x: 0, y: 0, halfWidth: 0, halfHeight: 0 };
  const mayWrap = trace.halfWidth > MAX_EDGE / 2;
  // A stack of where the stretches still to do end, the nearest on top.
  const ends = [strays.length - 1];
  let top = strays.length > 1 ? 0 : -1;
  let from = 0;
  let length = 2;
  while (top >= 0) {
    const to = ends[top]!;
    const middle = (from + to) >> 1;
    const toX = xy[2 * to]!;
    const toY = xy[2 * to + 1]!;
    const stray = middle > from ? strays[middle]! : 0;
    let split = stray > tolerance;
    if (split && clip) {
      stretch.x = (xy[2 * from]! + toX) / 2;
      stretch.y = (xy[2 * from + 1]! + toY) / 2;
      stretch.halfWidth = abs(toX - stretch.x) + stray;
      stretch.halfHeight = abs(toY - stretch.y) + stray;
      split = boxesMeet(stretch, clip);
    }
    if (split || (mayWrap && middle > from && abs(toX - xy[2 * from]!) > MAX_EDGE)) {
      ends[++top] = middle;
    } else {
      if (length >= 2 * maxVertices) return null;
      kept[length++] = toX;
      kept[length++] = toY;
      from = to;
      top--;
    }
  }
  return kept;
}
