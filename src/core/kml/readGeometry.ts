import { parseInstant, RunBuilder, type PositionTally } from '../document/vertexValues';
import { STRIDE, type FeatureKind, type GeometryPart, type VertexRun } from '../model/geometry';
import type { Steps } from '../xml/steps';
import { childElements, childNamed, childText, contentOf, type XmlElement } from '../xml/xmlTree';
import { addTuple, readCoordinateList, splitTuple } from './coordinateLists';

/** Vertices to handle between two pauses. */
export const VERTICES_PER_STEP = 500;

const KINDS = new Map<string, FeatureKind>([
  ['Point', 'point'],
  ['LineString', 'line'],
  ['LinearRing', 'line'],
  ['Track', 'line'],
  ['Polygon', 'polygon'],
]);
const GROUPS = new Set(
  'MultiGeometry MultiTrack GeometryCollection MultiPoint MultiLineString MultiPolygon'.split(' '),
);

/** A part, and the elements that it was read from. */
export interface SourcedPart {
  part: GeometryPart;
  element: XmlElement;
  /** The `coordinates` of the part's run, then of each hole. None for a track. */
  lists: XmlElement[];
}

type Shape = { element: XmlElement; parent: XmlElement };

export function isGeometryGroup(element: XmlElement): boolean {
  return GROUPS.has(element.name);
}

function listShapes(parent: XmlElement, shapes: Shape[]): Shape[] {
  const { children } = parent;
  for (let i = 0; i < children.length; i++) {
    const element = children[i]!;
    if (typeof element === 'string') continue;
    if (KINDS.has(element.name)) shapes.push({ element, parent });
    else if (isGeometryGroup(element)) listShapes(element, shapes);
  }
  return shapes;
}

function coordinateListsOf(shape: XmlElement): XmlElement[] {
  if (shape.name !== 'Polygon') return childElements(shape, 'coordinates').slice(0, 1);
  return [...childElements(shape, 'outerBoundaryIs'), ...childElements(shape, 'innerBoundaryIs')]
    .flatMap((boundary) => childElements(boundary, 'LinearRing'))
    .flatMap((ring) => childElements(ring, 'coordinates'));
}

function openRing(run: VertexRun): VertexRun {
  const { xyz } = run;
  const last = xyz.length - STRIDE;
  const isClosed = last > 0 && xyz[0] === xyz[last] && xyz[1] === xyz[last + 1];
  return isClosed ? { xyz: xyz.slice(0, last), times: null } : run;
}

/** Where spaces part the numbers, a comma inside one is a decimal comma. */
export function splitCoord(text: string): string[] {
  const numbers = text.split(/,?\s+/);
  return numbers.length > 1 ? numbers : splitTuple(text);
}

/** A track's vertices, and for each the index of its `coord`: samples may lack a position. */
export function* readTrack(
  track: XmlElement,
  tally?: PositionTally,
): Steps<{ run: VertexRun; rows: number[] }> {
  const coords: XmlElement[] = [];
  const whens: XmlElement[] = [];
  for (let i = 0; i < track.children.length; i++) {
    const child = track.children[i]!;
    if (typeof child === 'string') continue;
    if (child.name === 'coord') coords.push(child);
    else if (child.name === 'when') whens.push(child);
    if ((coords.length + whens.length + 1) % (10 * VERTICES_PER_STEP) === 0) yield;
  }
  const builder = new RunBuilder(coords.length, tally);
  const rows: number[] = [];
  for (let row = 0; row < coords.length; row++) {
    const numbers = splitCoord(contentOf(coords[row]));
    const time = parseInstant(contentOf(whens[row]));
    if (numbers[0] !== '' && addTuple(builder, numbers, time)) rows.push(row);
    if ((row + 1) % VERTICES_PER_STEP === 0) yield;
  }
  return { run: builder.finish(), rows };
}

/** A placemark's parts that have at least one vertex. */
export function* readParts(placemark: XmlElement, tally?: PositionTally): Steps<SourcedPart[]> {
  const parts: SourcedPart[] = [];
  const shapes = listShapes(placemark, []);
  for (let index = 0; index < shapes.length; index++) {
    if (index > 0) yield;
    const { element, parent } = shapes[index]!;
    const kind = KINDS.get(element.name)!;
    const runs: VertexRun[] = [];
    const lists: XmlElement[] = [];
    if (element.name === 'Track') runs.push((yield* readTrack(element, tally)).run);
    const candidates = coordinateListsOf(element);
    for (let ring = 0; ring < candidates.length; ring++) {
      if (ring > 0) yield;
      const run = yield* readCoordinateList(contentOf(candidates[ring]), tally);
      if (ring > 0 && run.xyz.length === 0) continue;
      runs.push(kind === 'polygon' ? openRing(run) : run);
      lists.push(candidates[ring]!);
    }
    const run = runs.shift();
    if (!run?.xyz.length) continue;
    if (kind === 'point') {
      if (run.xyz.length > STRIDE) run.xyz = run.xyz.slice(0, STRIDE);
      const stamp = parent === placemark && childNamed(placemark, 'TimeStamp');
      const time = stamp ? parseInstant(childText(stamp, 'when')) : NaN;
      if (!Number.isNaN(time)) run.times = Float64Array.of(time);
    }
    parts.push({ part: { kind, run, holes: runs }, element, lists });
  }
  return parts;
}
