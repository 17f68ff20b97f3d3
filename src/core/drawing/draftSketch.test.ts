import { lineThrough, pointAt, ringThrough, withHole } from '../geometry/testing/shapes';
import type { Geometry } from '../model/geometry';
import { contentOfDraft, sketchDraft } from './draftSketch';
import { emptyShape, openDraft } from './shapeDraft';
import { planInsert, planMove, type ShapeEdit } from './shapeEdits';

const draftOf = (geometry: Geometry) => openDraft({ mode: 'create', name: '' }, geometry);
const drawn = (geometry: Geometry, drag: ShapeEdit | null = null) =>
  sketchDraft(draftOf(geometry), drag).flatMap((sketch) => sketch.geometry);
const AWAY = { lon: 9, lat: 9 };

describe('the sketch of a draft', () => {
  it('never holds a shape that is too short for the map to draw', () => {
    expect(drawn(emptyShape('point'))).toEqual([]);
    expect(drawn([lineThrough(1, 1)])).toEqual([]);
    expect(drawn([ringThrough(1, 1, 2, 2)])).toEqual([lineThrough(1, 1, 2, 2)]);
  });

  it('leaves out the two edges of a dragged vertex', () => {
    const shape = [pointAt(7, 7), lineThrough(0, 0, 1, 1, 2, 2, 3, 3)];
    expect(drawn(shape, planMove(shape, { part: 1, index: 1 }, AWAY))).toEqual([
      pointAt(7, 7),
      lineThrough(2, 2, 3, 3),
    ]);
    expect(drawn(shape, planMove(shape, { part: 0, index: 0 }, AWAY))).toEqual([shape[1]]);
  });

  it('opens a polygon at the edge that is being split, and keeps its hole', () => {
    const shape = [withHole(ringThrough(0, 0, 4, 0, 4, 4), ringThrough(2, 1, 3, 1, 3, 2))];
    expect(drawn(shape, planInsert(shape, { part: 0, index: 1 }, AWAY))).toEqual([
      lineThrough(4, 0, 4, 4, 0, 0),
      lineThrough(2, 1, 3, 1, 3, 2, 2, 1),
    ]);
  });
});

it('saves a polygon see-through, and a line solid', () => {
  const alphaOf = (geometry: Geometry) => contentOfDraft(draftOf(geometry), 'A').color.slice(7);
  expect([alphaOf([ringThrough(0, 0, 4, 0, 4, 4)]), alphaOf([lineThrough(0, 0, 1, 1)])]).toEqual([
    '66',
    'FF',
  ]);
});
