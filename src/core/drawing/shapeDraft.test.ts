import * as fc from 'fast-check';

import { measureGeometry } from '../geometry/measure';
import {
  lineThrough,
  pointAt,
  ringThrough,
  windingTrack,
  withHole,
} from '../geometry/testing/shapes';
import { readVertex } from '../geometry/vertices';
import { countVertices, type FeatureKind, type Geometry } from '../model/geometry';
import { measureDuringDrag } from './liveMeasure';
import {
  canRemoveVertex,
  countMissingVertices,
  emptyShape,
  openDraft,
  planPlacement,
  planTap,
  recordEdit,
  redoEdit,
  undoEdit,
  withKind,
  type ShapeDraft,
} from './shapeDraft';
import { applyEdit, planInsert, planMove, planRemove, type VertexAddress } from './shapeEdits';

const FIRST = { part: 0, index: 0 };

const create = (kind: FeatureKind) => openDraft({ mode: 'create', name: '' }, emptyShape(kind));

function reshape(geometry: Geometry): ShapeDraft {
  const content = { name: '', description: '', color: '', iconId: null, meta: {}, photos: [] };
  return openDraft({ mode: 'reshape', ref: { fileId: 'f', id: 'a' }, content }, geometry);
}

function tap(draft: ShapeDraft, lon: number, lat: number, selected: VertexAddress | null = null) {
  const edit = planTap(draft, selected, { lon, lat });
  return edit ? recordEdit(draft, edit) : draft;
}

describe('drawing a new shape', () => {
  it.each([
    ['point', [1, 0, 0, 0]],
    ['line', [2, 1, 0, 0]],
    ['polygon', [3, 2, 1, 0]],
  ] as const)('counts down to the minimum of a %s', (kind, missing) => {
    const drafts = [create(kind)];
    for (const lon of [1, 2, 3]) drafts.push(tap(drafts.at(-1)!, lon, lon * lon));
    expect(drafts.map(countMissingVertices)).toEqual(missing);
  });

  it('moves a waypoint on the second tap, and drops the elevation of the fix it left', () => {
    const empty = create('point');
    const atFix = recordEdit(empty, planPlacement(empty, { lon: 1, lat: 2 }, 120));
    expect([...atFix.geometry[0]!.run.xyz]).toEqual([1, 2, 120]);
    expect(tap(atFix, 190, 4).geometry).toEqual([pointAt(-170, 4)]);
  });

  it('undoes and redoes, until a new step replaces what was undone', () => {
    const drawn = tap(tap(create('line'), 1, 1), 2, 2);
    expect(undoEdit(drawn).geometry).toEqual([lineThrough(1, 1)]);
    expect(redoEdit(undoEdit(drawn))).toEqual(drawn);
    expect(redoEdit(tap(undoEdit(drawn), 3, 3)).geometry).toEqual([lineThrough(1, 1, 3, 3)]);
    expect(undoEdit(create('line'))).toEqual(create('line'));
  });

  it('keeps vertices and history when a measured line becomes an area', () => {
    const area = withKind(tap(tap(tap(create('line'), 0, 0), 1, 0), 1, 1), 'polygon');
    expect(area.geometry).toEqual([ringThrough(0, 0, 1, 0, 1, 1)]);
    expect(undoEdit(area).geometry).toEqual([ringThrough(0, 0, 1, 0)]);
  });
});

describe('editing a saved shape', () => {
  it('grows only from a selected end', () => {
    const draft = reshape([lineThrough(1, 1, 2, 2, 3, 3)]);
    expect(tap(draft, 9, 9)).toBe(draft);
    expect(tap(draft, 9, 9, { part: 0, index: 1 })).toBe(draft);
    expect(tap(draft, 9, 9, FIRST).geometry).toEqual([lineThrough(9, 9, 1, 1, 2, 2, 3, 3)]);
    expect(tap(draft, 9, 9, { part: 0, index: 2 }).geometry).toEqual([
      lineThrough(1, 1, 2, 2, 3, 3, 9, 9),
    ]);
  });

  it('keeps each part at its minimum', () => {
    const draft = reshape([
      pointAt(0, 0),
      lineThrough(0, 0, 1, 1),
      lineThrough(0, 0, 1, 1, 2, 2),
      ringThrough(0, 0, 1, 0, 1, 1),
      ringThrough(0, 0, 1, 0, 1, 1, 0, 1),
    ]);
    const removable = draft.geometry.map((_, part) => canRemoveVertex(draft, { part, index: 0 }));
    expect(removable).toEqual([false, false, true, false, true]);
  });

  it('lets a one-point line be saved as it arrived', () => {
    expect(countMissingVertices(reshape([lineThrough(1, 1)]))).toBe(0);
  });

  it('leaves other parts and holes alone', () => {
    const holed = withHole(ringThrough(0, 0, 4, 0, 4, 4), ringThrough(2, 1, 3, 1, 3, 2));
    const draft = reshape([pointAt(7, 7), holed]);
    const moved = applyEdit(
      draft.geometry,
      planMove(draft.geometry, { part: 1, index: 2 }, { lon: 5, lat: 5 }),
    );
    expect(moved).toEqual([
      pointAt(7, 7),
      { ...ringThrough(0, 0, 4, 0, 5, 5), holes: holed.holes },
    ]);
    expect(tap(draft, 8, 8, FIRST).geometry).toEqual([pointAt(8, 8), holed]);
  });

  it('keeps elevations and times, and blends them for an inserted vertex', () => {
    const track = windingTrack(3);
    const [a, b, c] = [0, 1, 2].map((index) => readVertex(track[0]!.run, index));
    const halfway = { lon: (a!.lon + b!.lon) / 2, lat: (a!.lat + b!.lat) / 2 };
    let shape = applyEdit(track, planInsert(track, { part: 0, index: 1 }, halfway));
    shape = applyEdit(shape, planMove(shape, { part: 0, index: 3 }, { lon: 26, lat: 55 }));
    shape = applyEdit(shape, planInsert(shape, { part: 0, index: 4 }, { lon: 27, lat: 56 }));
    expect([0, 1, 2, 3, 4].map((index) => readVertex(shape[0]!.run, index))).toEqual([
      a,
      { ...halfway, elevationM: 100.5, time: a!.time! + 500 },
      b,
      { ...c, lon: 26, lat: 55 },
      { lon: 27, lat: 56, elevationM: null, time: null },
    ]);
  });

  it('keeps the elevation and time of a saved waypoint that is moved', () => {
    const waypoint: Geometry = [{ ...windingTrack(1)[0]!, kind: 'point' }];
    const moved = readVertex(tap(reshape(waypoint), 3, 4).geometry[0]!.run, 0);
    expect(moved).toEqual({ ...readVertex(waypoint[0]!.run, 0), lon: 3, lat: 4 });
  });
});

describe('any sequence of edits', () => {
  const original = [
    ...windingTrack(6),
    withHole(ringThrough(24, 53, 26, 53, 26, 55, 24, 55), ringThrough(25, 54, 25.1, 54, 25, 54.1)),
  ];
  const step = fc.record({
    plan: fc.constantFrom(planMove, planInsert, planRemove),
    part: fc.nat(1),
    at: fc.nat(),
    lon: fc.double({ min: 20, max: 30, noNaN: true }),
    lat: fc.double({ min: 50, max: 60, noNaN: true }),
  });

  it('measures the same during the drag as after it, and undoes to the original', () => {
    const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let draft = reshape(original);
      for (const { plan, part, at, ...place } of steps) {
        const address = { part, index: at % countVertices(draft.geometry[part]!.run) };
        if (plan === planRemove && !canRemoveVertex(draft, address)) continue;
        const edit = plan(draft.geometry, address, place);
        const live = measureDuringDrag(draft.geometry, edit);
        draft = recordEdit(draft, JSON.parse(JSON.stringify(edit)));
        const size = measureGeometry(draft.geometry);
        expect(live.lengthM).toBeCloseTo(size.lengthM, 3);
        expect(live.perimeterM).toBeCloseTo(size.perimeterM, 3);
        expect(live.areaM2).toBeCloseTo(size.areaM2, 0);
      }
      const undone = draft.done.reduce(undoEdit, draft);
      expect(undone.geometry).toEqual(original);
      expect(draft.done.reduce(redoEdit, undone)).toEqual(draft);
    });
    fc.assert(property, { seed: 3, numRuns: 100 });
  });
});
