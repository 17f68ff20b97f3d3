import { longitudeNear } from '../geometry/longitude';
import { findVertex } from '../geometry/vertices';
import { STRIDE, countVertices, type Geometry, type LonLat } from '../model/geometry';
import {
  extentInView,
  toViewPoint,
  worldDp,
  type ViewPoint,
  type Viewport,
} from '../scene/viewport';
import { sameAddress, type VertexAddress } from './shapeEdits';

/** More would leave no room to pan the map between them. */
export const MAX_HANDLES = 40;
const SAMPLE_SIZE = 400;
const HANDLE_GAP_DP = 36;
const SPLITTABLE_EDGE_DP = 64;

/** A midpoint's index is the one that a vertex inserted there would take. */
export interface ShapeHandle extends VertexAddress, ViewPoint {
  role: 'vertex' | 'midpoint';
}

export interface HandleLayout {
  /** The view that the handles' positions belong to. */
  viewport: Viewport;
  /** Midpoints first, so that vertices lie on top. */
  handles: ShapeHandle[];
  /** Whether some vertices in view have no handle until the map is zoomed in. */
  thinned: boolean;
}

/** Addresses as parallel lists: a whole track may be in view, and objects would be slow. */
interface Found {
  parts: number[];
  indexes: number[];
}

const gapDp = (a: ViewPoint, b: ViewPoint): number => Math.hypot(a.x - b.x, a.y - b.y);

function spreadIndexes(count: number, most: number): number[] {
  const size = Math.min(count, most);
  return Array.from({ length: size }, (_, at) => Math.round((at * (count - 1)) / (size - 1 || 1)));
}

function sampleAddresses({ parts, indexes }: Found): VertexAddress[] {
  return spreadIndexes(parts.length, SAMPLE_SIZE).map((at) => ({
    part: parts[at]!,
    index: indexes[at]!,
  }));
}

function keepAtMost(handles: ShapeHandle[], most: number): ShapeHandle[] {
  return spreadIndexes(handles.length, most).map((at) => handles[at]!);
}

/** One pass in degrees, with no projection: the vertices in view, and edges that may be split. */
function scanView(geometry: Geometry, viewport: Viewport): { vertices: Found; edges: Found } {
  const [west, south, east, north] = extentInView(viewport);
  const centreLon = viewport.center.lon;
  const reachDeg = (east - west) / 2;
  const latStretch = 1 / Math.cos((Math.max(-south, north) * Math.PI) / 180);
  const splittableDeg = (SPLITTABLE_EDGE_DP * 360) / worldDp(viewport.zoom);
  const vertices: Found = { parts: [], indexes: [] };
  const edges: Found = { parts: [], indexes: [] };

  geometry.forEach(({ kind, run: { xyz } }, part) => {
    const count = xyz.length / STRIDE;
    const end = kind === 'polygon' && count > 2 ? count + 1 : count;
    let fromLat = NaN;
    let fromLon = NaN;
    for (let index = 0; index < end; index++) {
      const at = index < count ? index * STRIDE : 0;
      const lon = xyz[at]!;
      const lat = xyz[at + 1]!;
      const isNearView = !((lat < south && fromLat < south) || (lat > north && fromLat > north));
      if (isNearView) {
        const offset = longitudeNear(lon, centreLon) - centreLon;
        if (index < count && lat >= south && lat <= north && Math.abs(offset) <= reachDeg) {
          vertices.parts.push(part);
          vertices.indexes.push(index);
        }
        const back = longitudeNear(fromLon, lon) - lon;
        const isLong = Math.abs(back) + Math.abs(lat - fromLat) * latStretch >= splittableDeg;
        if (isLong && Math.abs(longitudeNear(offset + back / 2, 0)) <= reachDeg) {
          edges.parts.push(part);
          edges.indexes.push(index);
        }
      }
      fromLon = lon;
      fromLat = lat;
    }
  });
  return { vertices, edges };
}

/** Where `place` is on screen at the far end of an edge that starts at `from`. */
export function viewPointBeside(viewport: Viewport, from: ViewPoint, place: LonLat): ViewPoint {
  const { x, y } = toViewPoint(viewport, place);
  const world = worldDp(viewport.zoom);
  return { x: x - world * Math.round((x - from.x) / world), y };
}

/** `pinned` vertices keep their handles however crowded the view is. */
export function layOutHandles(
  geometry: Geometry,
  viewport: Viewport,
  pinned: VertexAddress[],
): HandleLayout {
  const { vertices, edges } = scanView(geometry, viewport);
  const isInView = ({ x, y }: ViewPoint) =>
    x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height;

  const toVertexHandle = ({ part, index }: VertexAddress): ShapeHandle[] => {
    const vertex = findVertex(geometry[part]!.run, index, false);
    return vertex ? [{ role: 'vertex', part, index, ...toViewPoint(viewport, vertex) }] : [];
  };
  const toMidpointHandle = ({ part, index }: VertexAddress): ShapeHandle[] => {
    const { run } = geometry[part]!;
    const from = toViewPoint(viewport, findVertex(run, index - 1, true)!);
    const to = viewPointBeside(viewport, from, findVertex(run, index, true)!);
    const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    const fits = gapDp(from, to) >= SPLITTABLE_EDGE_DP && isInView(middle);
    return fits ? [{ role: 'midpoint', part, index, ...middle }] : [];
  };

  const thinned = vertices.parts.length > MAX_HANDLES;
  let corners = sampleAddresses(vertices).flatMap(toVertexHandle);
  if (thinned) {
    const lastPart = geometry.length - 1;
    const ends = [
      { part: 0, index: 0 },
      { part: lastPart, index: countVertices(geometry[lastPart]!.run) - 1 },
    ];
    const first = [...pinned, ...ends]
      .filter((address, at, all) => all.findIndex((other) => sameAddress(address, other)) === at)
      .flatMap(toVertexHandle)
      .filter(isInView);
    const spaced = [...first];
    for (const handle of corners) {
      if (spaced.every((other) => gapDp(handle, other) >= HANDLE_GAP_DP)) spaced.push(handle);
    }
    corners = [...keepAtMost(spaced.slice(first.length), MAX_HANDLES - first.length), ...first];
  }
  const midpoints = keepAtMost(sampleAddresses(edges).flatMap(toMidpointHandle), MAX_HANDLES / 2);
  return { viewport, handles: [...midpoints, ...corners], thinned };
}

/** Touch areas overlap, so a touch belongs to the nearest handle rather than the topmost. */
export function nearestHandle(handles: ShapeHandle[], touch: ViewPoint): ShapeHandle {
  return handles.reduce((best, handle) =>
    gapDp(handle, touch) <= gapDp(best, touch) ? handle : best,
  );
}
