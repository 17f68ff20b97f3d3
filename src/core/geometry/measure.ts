import {
  STRIDE,
  type Geometry,
  type GeometryPart,
  type LonLat,
  type VertexRun,
} from '../model/geometry';
import { wrapLongitude } from './longitude';

const MEAN_RADIUS_M = 6_371_008;
const RAD_PER_DEG = Math.PI / 180;

export interface Measurements {
  /** Of the line parts only. */
  lengthM: number;
  /** Of the polygon parts, less their holes. */
  areaM2: number;
  /** Of every ring, holes included, as GIS tools count it. */
  perimeterM: number;
}

/** Sums over edges. They add up, so an edit needs to measure only the edges that it changes. */
export interface EdgeSums {
  lengthM: number;
  /** The signed spherical excess between the edges and the equator, in steradians. */
  excess: number;
  sweptDeg: number;
}

function arcM(lonA: number, latA: number, lonB: number, latB: number): number {
  const north = Math.sin(((latB - latA) * RAD_PER_DEG) / 2);
  const east = Math.sin(((lonB - lonA) * RAD_PER_DEG) / 2);
  const h =
    north * north + Math.cos(latA * RAD_PER_DEG) * Math.cos(latB * RAD_PER_DEG) * east * east;
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Great-circle distance, by the haversine formula. */
export function distanceM(a: LonLat, b: LonLat): number {
  return arcM(a.lon, a.lat, b.lon, b.lat);
}

export function runLengthM({ xyz }: VertexRun): number {
  let totalM = 0;
  for (let at = STRIDE; at < xyz.length; at += STRIDE) {
    totalM += arcM(xyz[at - STRIDE]!, xyz[at - STRIDE + 1]!, xyz[at]!, xyz[at + 1]!);
  }
  return totalM;
}

function addEdge(sums: EdgeSums, lonA: number, latA: number, lonB: number, latB: number): void {
  const stepDeg = wrapLongitude(lonB - lonA);
  const tanA = Math.tan((latA * RAD_PER_DEG) / 2);
  const tanB = Math.tan((latB * RAD_PER_DEG) / 2);
  const rise = Math.tan((stepDeg * RAD_PER_DEG) / 2) * (tanA + tanB);
  sums.lengthM += arcM(lonA, latA, lonB, latB);
  sums.excess += 2 * Math.atan2(rise, 1 + tanA * tanB);
  sums.sweptDeg += stepDeg;
}

export function sumPath(path: LonLat[]): EdgeSums {
  const sums = { lengthM: 0, excess: 0, sweptDeg: 0 };
  path.slice(1).forEach((to, at) => addEdge(sums, path[at]!.lon, path[at]!.lat, to.lon, to.lat));
  return sums;
}

function sumRing({ xyz }: VertexRun): EdgeSums {
  const sums = { lengthM: 0, excess: 0, sweptDeg: 0 };
  for (let from = xyz.length - STRIDE, to = 0; to < xyz.length; from = to, to += STRIDE) {
    addEdge(sums, xyz[from]!, xyz[from + 1]!, xyz[to]!, xyz[to + 1]!);
  }
  return sums;
}

/** The sums of a part's line or outer ring, then those of its holes. */
export function sumPart({ kind, run, holes }: GeometryPart): EdgeSums[] {
  if (kind === 'polygon') return [run, ...holes].map(sumRing);
  return [{ lengthM: runLengthM(run), excess: 0, sweptDeg: 0 }];
}

function enclosedM2({ excess, sweptDeg }: EdgeSums): number {
  // A ring around a pole has measured the band down to the equator: the cap is the rest.
  const steradians = Math.abs(sweptDeg) > 180 ? 2 * Math.PI - Math.abs(excess) : Math.abs(excess);
  return steradians * MEAN_RADIUS_M * MEAN_RADIUS_M;
}

/** `sumsOf` lets the editor supply sums that it knows already. */
export function measureGeometry(
  geometry: Geometry,
  sumsOf: (part: GeometryPart, index: number) => EdgeSums[] = sumPart,
): Measurements {
  const total = { lengthM: 0, areaM2: 0, perimeterM: 0 };
  geometry.forEach((part, index) => {
    const sums = sumsOf(part, index);
    const lengthM = sums.reduce((sum, ring) => sum + ring.lengthM, 0);
    if (part.kind === 'line') total.lengthM += lengthM;
    if (part.kind !== 'polygon') return;
    const [outerM2 = 0, ...holesM2] = sums.map(enclosedM2);
    total.areaM2 += Math.max(0, outerM2 - holesM2.reduce((sum, holeM2) => sum + holeM2, 0));
    total.perimeterM += lengthM;
  });
  return total;
}
