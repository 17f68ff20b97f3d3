import { spellInstant } from '../document/vertexValues';
import { countVertices, type VertexRun } from '../model/geometry';
import type { Steps } from '../xml/steps';
import {
  childElements,
  contentOf,
  newElement,
  type XmlElement,
  type XmlNode,
} from '../xml/xmlTree';
import { alignVertices, isSameVertex } from './alignVertices';
import { spellVertex } from './coordinateLists';
import { readTrack, splitCoord, VERTICES_PER_STEP } from './readGeometry';

/** A track needs a time for every vertex, so one that lacks it takes one between its neighbours. */
function* fillTimes(times: Float64Array | null): Steps<Float64Array | null> {
  if (!times?.some(Number.isFinite)) return null;
  const filled = times.slice();
  let known = -1;
  for (let i = 0; i <= times.length; i++) {
    if ((i + 1) % (10 * VERTICES_PER_STEP) === 0) yield;
    if (Number.isNaN(times[i])) continue;
    const from = times[known] ?? times[i]!;
    const to = times[i] ?? times[known]!;
    for (let gap = known + 1; gap < i; gap++) {
      filled[gap] = Math.round(from + ((to - from) * (gap - known)) / (i - known));
    }
    known = i;
  }
  return filled;
}

export function* makeTrack(run: VertexRun): Steps<XmlElement> {
  const times = (yield* fillTimes(run.times)) ?? [];
  const children: XmlNode[] = ['\n'];
  for (const spell of [
    (i: number) => newElement('when', [spellInstant(times[i]!)]),
    (i: number) => newElement('gx:coord', [spellVertex(run, i, ' ')]),
  ]) {
    for (let i = 0; i < times.length; i++) {
      children.push(spell(i), '\n');
      if ((i + 1) % VERTICES_PER_STEP === 0) yield;
    }
  }
  return newElement('gx:Track', children);
}

/** Puts `cells` in the places of the children of one name, whose number may differ. */
function* refill(parent: XmlElement, name: string, cells: XmlElement[]): Steps<void> {
  const old = parent.children;
  const children: typeof old = [];
  let used = 0;
  let end = 0;
  for (let i = 0; i < old.length; i++) {
    const child = old[i]!;
    if (typeof child === 'string' || child.name !== name) children.push(child);
    else if (used < cells.length) end = children.push(cells[used++]!);
    if ((i + 1) % (20 * VERTICES_PER_STEP) === 0) yield;
  }
  parent.children = children.slice(0, end).concat(cells.slice(used), children.slice(end));
}

/** Edits a `gx:Track`, keeping its times, angles and arrays of sensor values in step. */
export function* patchTrack(track: XmlElement, run: VertexRun): Steps<void> {
  const { run: before, rows } = yield* readTrack(track);
  const origins = yield* alignVertices(before, run);
  const times =
    (yield* fillTimes(run.times)) ??
    (yield* fillTimes(Float64Array.from(origins, (origin) => before.times?.[origin] ?? NaN)));

  // Samples without a position are no vertices, but stay in their places.
  const plan: { row: number; vertex: number }[] = [];
  const isVertex = new Set(rows);
  let passed = 0;
  const keepBlanksBefore = (row: number): void => {
    for (; passed < row; passed++)
      if (!isVertex.has(passed)) plan.push({ row: passed, vertex: -1 });
  };
  for (let vertex = 0; vertex < countVertices(run); vertex++) {
    const row = rows[origins[vertex]!] ?? -1;
    keepBlanksBefore(row);
    plan.push({ row, vertex });
    if ((vertex + 1) % (10 * VERTICES_PER_STEP) === 0) yield;
  }
  keepBlanksBefore(childElements(track, 'coord').length);

  /** Undefined where the old text holds. */
  const textOf = (
    name: string,
    vertex: number,
    old: XmlElement | undefined,
  ): string | undefined => {
    const origin = origins[vertex] ?? -1;
    if (vertex >= 0 && name === 'coord') {
      if (origin >= 0 && isSameVertex(before, origin, run, vertex)) return undefined;
      return spellVertex(run, vertex, ' ', splitCoord(contentOf(old)));
    }
    if (vertex >= 0 && name === 'when' && times) {
      const time = run.times?.[vertex] ?? NaN;
      const holds = old && (Number.isNaN(time) || time === before.times?.[origin]);
      return holds ? undefined : spellInstant(times[vertex]!);
    }
    return old ? undefined : '';
  };

  const columns: [XmlElement, string][] = ['when', 'coord', 'angles'].map((name) => [track, name]);
  for (const data of childElements(track, 'ExtendedData')) {
    for (const group of childElements(data)) {
      for (const array of childElements(group, 'SimpleArrayData')) columns.push([array, 'value']);
    }
  }
  for (const [parent, name] of columns) {
    yield;
    const old = childElements(parent, name);
    if (old.length === 0) continue;
    const cells: XmlElement[] = [];
    for (let i = 0; i < plan.length; i++) {
      const cell = old[plan[i]!.row];
      const text = textOf(name, plan[i]!.vertex, cell);
      cells.push(text === undefined ? cell! : { ...(cell ?? old[0]!), children: [text] });
      if ((i + 1) % (4 * VERTICES_PER_STEP) === 0) yield;
    }
    yield* refill(parent, name, cells);
  }
}
