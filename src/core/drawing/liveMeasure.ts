import {
  measureGeometry,
  sumPart,
  sumPath,
  type EdgeSums,
  type Measurements,
} from '../geometry/measure';
import type { Geometry, GeometryPart } from '../model/geometry';
import { neighboursOf, type ShapeEdit } from './shapeEdits';

// Parts never change in place, so their sums hold for as long as they live.
const knownSums = new WeakMap<GeometryPart, EdgeSums[]>();

function sumsOf(part: GeometryPart): EdgeSums[] {
  const sums = knownSums.get(part) ?? sumPart(part);
  knownSums.set(part, sums);
  return sums;
}

function sumsAfter(geometry: Geometry, edit: ShapeEdit): EdgeSums[] {
  const [whole, ...holes] = sumsOf(geometry[edit.part]!);
  const [previous, next] = neighboursOf(geometry, edit);
  const gone = sumPath([previous, edit.before, next].filter((vertex) => vertex !== null));
  const come = sumPath([previous, edit.after, next].filter((vertex) => vertex !== null));
  const swap = (key: keyof EdgeSums) => whole![key] - gone[key] + come[key];
  return [
    { lengthM: swap('lengthM'), excess: swap('excess'), sweptDeg: swap('sweptDeg') },
    ...holes,
  ];
}

/** The shape's size with the drag in progress, at the cost of two edges however long it is. */
export function measureDuringDrag(geometry: Geometry, drag: ShapeEdit | null): Measurements {
  return measureGeometry(geometry, (part, index) =>
    index === drag?.part ? sumsAfter(geometry, drag) : sumsOf(part),
  );
}
