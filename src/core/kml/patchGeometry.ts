import { RunBuilder, spellInstant } from '../document/vertexValues';
import {
  countVertices,
  type FeatureKind,
  type Geometry,
  type GeometryPart,
  type VertexRun,
} from '../model/geometry';
import type { Steps } from '../xml/steps';
import { encodeText } from '../xml/xmlText';
import {
  contentOf,
  newElement,
  removeChildren,
  setAttribute,
  setContent,
  type XmlElement,
} from '../xml/xmlTree';
import { alignVertices, isSameVertex } from './alignVertices';
import { ensurePath, placeChild } from './childOrder';
import {
  addTuple,
  firstTupleGap,
  listTuples,
  sliceList,
  spellVertex,
  splitTuple,
} from './coordinateLists';
import { GX_NAMESPACE } from './kmlFrame';
import { makeTrack, patchTrack } from './patchTrack';
import { isGeometryGroup, readParts, VERTICES_PER_STEP, type SourcedPart } from './readGeometry';

const hasTimes = ({ kind, run }: GeometryPart): boolean =>
  kind === 'line' && !!run.times?.some(Number.isFinite);

interface OldTuples {
  /** Those behind a run's vertices, and after them any that close a ring. */
  old: string[];
  /** Those that are no vertex, last first, each with the number of vertices before it. */
  strays: { tuple: string; place: number }[];
}

function* tuplesOf(text: string, count: number): Steps<OldTuples> {
  let tuples: string[] = [];
  for (const slice of sliceList(text)) {
    tuples = tuples.concat(listTuples(slice));
    yield;
  }
  if (tuples.length === count) return { old: tuples, strays: [] };
  const builder = new RunBuilder(tuples.length);
  const { old, strays }: OldTuples = { old: [], strays: [] };
  for (let i = 0; i < tuples.length; i++) {
    const tuple = tuples[i]!;
    if (addTuple(builder, splitTuple(tuple))) old.push(tuple);
    else strays.push({ tuple, place: old.length });
    if ((i + 1) % VERTICES_PER_STEP === 0) yield;
  }
  return { old, strays: strays.reverse() };
}

/** Vertices that the edit left alone keep their digits, and the list keeps its spacing. */
function* patchList(
  list: XmlElement,
  kind: FeatureKind,
  before: VertexRun,
  run: VertexRun,
): Steps<void> {
  const origins = yield* alignVertices(before, run);
  const oldCount = countVertices(before);
  const isKept = (origin: number, vertex: number): boolean =>
    origin >= 0 && isSameVertex(before, origin, run, vertex);
  let same = 0;
  while (same < origins.length && origins[same] === same && isKept(same, same)) same++;
  if (same === oldCount && same === origins.length) return;

  const text = contentOf(list);
  const { old, strays } = yield* tuplesOf(text, oldCount);
  const tuples = old.slice(0, Math.min(same, strays.at(-1)?.place ?? same));
  const keepStraysUpTo = (place: number): void => {
    while (strays.length > 0 && strays.at(-1)!.place <= place) tuples.push(strays.pop()!.tuple);
  };
  let first = tuples[0];
  for (let vertex = tuples.length; vertex < origins.length; vertex++) {
    keepStraysUpTo(origins[vertex]!);
    const tuple = old[origins[vertex]!];
    const kept = isKept(origins[vertex]!, vertex);
    tuples.push(kept ? tuple! : spellVertex(run, vertex, ',', tuple?.split(',')));
    first ??= tuples.at(-1);
    if ((vertex + 1) % VERTICES_PER_STEP === 0) yield;
  }
  keepStraysUpTo(Infinity);
  if (kind === 'polygon') tuples.push((same > 0 && old[oldCount]) || first!);

  const [raw] = list.children;
  const padded = typeof raw === 'string' && list.children.length === 1 ? raw : '';
  const opening = padded.slice(0, padded.length - padded.trimStart().length);
  const body = tuples.join(firstTupleGap(text)?.[1] ?? ' ');
  // Only a list that came escaped can hold characters that need escaping.
  const spelled = text.length === padded.trim().length ? body : encodeText(body);
  list.children = [opening + spelled + padded.slice(padded.trimEnd().length)];
}

function* makeList(kind: FeatureKind, run: VertexRun): Steps<XmlElement> {
  const list = newElement('coordinates');
  yield* patchList(list, kind, { xyz: new Float64Array(0), times: null }, run);
  return list;
}

function* makeShape(part: GeometryPart): Steps<XmlElement> {
  if (hasTimes(part)) return yield* makeTrack(part.run);
  const list = yield* makeList(part.kind, part.run);
  if (part.kind === 'point') return newElement('Point', [list]);
  if (part.kind === 'line') return newElement('LineString', [newElement('tessellate', '1'), list]);
  const boundaries = [newElement('outerBoundaryIs', [newElement('LinearRing', [list])])];
  for (const hole of part.holes) {
    const ring = newElement('LinearRing', [yield* makeList('polygon', hole)]);
    boundaries.push(newElement('innerBoundaryIs', [ring]));
  }
  return newElement('Polygon', boundaries);
}

function* makeGeometry(placemark: XmlElement, geometry: Geometry): Steps<XmlElement> {
  const shapes: XmlElement[] = [];
  for (const part of geometry) shapes.push(yield* makeShape(part));
  const group = geometry.every(hasTimes) ? 'gx:MultiTrack' : 'MultiGeometry';
  const element = shapes.length === 1 ? shapes[0]! : newElement(group, shapes);
  if (geometry.some(hasTimes)) setAttribute(element, 'xmlns:gx', GX_NAMESPACE);
  const time = element.name === 'Point' ? geometry[0]!.run.times?.[0] : undefined;
  if (Number.isFinite(time)) {
    setContent(ensurePath(placemark, 'TimeStamp', 'when'), spellInstant(time!));
  }
  return element;
}

function fitsSource({ part: old }: SourcedPart, part: GeometryPart): boolean {
  return old.kind === part.kind && old.holes.length === part.holes.length;
}

export function* patchGeometry(placemark: XmlElement, geometry: Geometry): Steps<void> {
  const sourced = yield* readParts(placemark);
  if (
    sourced.length !== geometry.length ||
    !sourced.every((old, i) => fitsSource(old, geometry[i]!))
  ) {
    const shapes = new Set(sourced.map(({ element }) => element));
    removeChildren(placemark, (child) => shapes.has(child) || isGeometryGroup(child));
    placeChild(placemark, yield* makeGeometry(placemark, geometry));
    return;
  }
  for (const [index, { part: old, element, lists }] of sourced.entries()) {
    const part = geometry[index]!;
    if (element.name === 'Track') yield* patchTrack(element, part.run);
    const [oldRuns, runs] = [old, part].map(({ run, holes }) => [run, ...holes]);
    for (const [ring, list] of lists.entries()) {
      yield* patchList(list, part.kind, oldRuns![ring]!, runs![ring]!);
    }
  }
}
