import { STRIDE, type Geometry, type LonLat, type VertexRun } from '../model/geometry';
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

function ringLengthM(ring: VertexRun): number {
  const { xyz } = ring;
  const last = xyz.length - STRIDE;
  return last < 0 ? 0 : runLengthM(ring) + arcM(xyz[last]!, xyz[last + 1]!, xyz[0]!, xyz[1]!);
}

/** Sums the spherical excess between each great-circle edge and the equator. */
function ringAreaM2({ xyz }: VertexRun): number {
  if (xyz.length < 3 * STRIDE) return 0;
  let excess = 0;
  let sweptDeg = 0;
  let fromLon = xyz[xyz.length - STRIDE]!;
  let fromTan = Math.tan((xyz[xyz.length - STRIDE + 1]! * RAD_PER_DEG) / 2);
  for (let at = 0; at < xyz.length; at += STRIDE) {
    const stepDeg = wrapLongitude(xyz[at]! - fromLon);
    const toTan = Math.tan((xyz[at + 1]! * RAD_PER_DEG) / 2);
    const rise = Math.tan((stepDeg * RAD_PER_DEG) / 2) * (fromTan + toTan);
    excess += 2 * Math.atan2(rise, 1 + fromTan * toTan);
    sweptDeg += stepDeg;
    fromLon = xyz[at]!;
    fromTan = toTan;
  }
  // A ring around a pole has measured the band down to the equator: the cap is the rest.
  const steradians = Math.abs(sweptDeg) > 180 ? 2 * Math.PI - Math.abs(excess) : Math.abs(excess);
  return steradians * MEAN_RADIUS_M * MEAN_RADIUS_M;
}

export function measureGeometry(geometry: Geometry): Measurements {
  const total = { lengthM: 0, areaM2: 0, perimeterM: 0 };
  for (const { kind, run, holes } of geometry) {
    if (kind === 'line') total.lengthM += runLengthM(run);
    if (kind !== 'polygon') continue;
    const holesM2 = holes.reduce((sum, hole) => sum + ringAreaM2(hole), 0);
    total.areaM2 += Math.max(0, ringAreaM2(run) - holesM2);
    total.perimeterM += holes.reduce((sum, hole) => sum + ringLengthM(hole), ringLengthM(run));
  }
  return total;
}
