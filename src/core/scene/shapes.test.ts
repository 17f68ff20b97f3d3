import { partFromTuples, type GeometryPart } from '../model/geometry';
import type { ScenePath } from './sceneTypes';
import {
  drawable,
  phoneView,
  pointAt,
  seededRandom,
  squareAt,
  stageOf,
  wanderFrom,
} from './testing/sceneSamples';
import { distanceToEdge } from './trace';
import { toViewPoint, type Viewport } from './viewport';

const sceneOf = (view: Viewport, part: GeometryPart, color = '#C02020FF') =>
  stageOf([{ ...drawable('a', part), color }]).compose(view);
const longitudesOf = (path: ScenePath) => path.filter((_, at) => at % 2 === 0);

function distanceToPathDp(view: Viewport, path: ScenePath, [lon, lat]: number[]): number {
  const xy = longitudesOf(path).flatMap((pathLon, at) => {
    const { x, y } = toViewPoint(view, { lon: pathLon, lat: path[2 * at + 1]! });
    return [x, y];
  });
  const { x, y } = toViewPoint(view, { lon: lon!, lat: lat! });
  let least = Infinity;
  for (let at = 2; at < xy.length; at += 2)
    least = Math.min(least, distanceToEdge(xy, at - 2, at, x, y));
  return least;
}

describe('simplifying', () => {
  const track = wanderFrom(25, 55, 9000, 0.001, seededRandom(3));

  it.each([9, 13, 17])(
    'keeps a long track within a pixel of every vertex on screen at zoom %d',
    (zoom) => {
      const view = phoneView(25, 55, zoom);
      const { path } = sceneOf(view, partFromTuples('line', track)).shapes[0]!;
      const onScreen = track.filter(([lon, lat], at) => {
        const { x, y } = toViewPoint(view, { lon: lon!, lat: lat! });
        return (
          (zoom === 17 || at % 200 === 0) && x >= 0 && x <= view.width && y >= 0 && y <= view.height
        );
      });
      expect(onScreen.length).toBeGreaterThan(5);
      for (const vertex of onScreen.slice(0, 40))
        expect(distanceToPathDp(view, path, vertex)).toBeLessThan(1);
      if (zoom !== 13) expect(path.length / 2).toBeLessThan(track.length / 4);
    },
  );

  it('keeps a polygon round a view that lies deep inside it', () => {
    const circle = Array.from({ length: 5000 }, (_, at) => [
      25 + Math.cos(at / 796),
      55 + Math.sin(at / 796),
    ]);
    const stage = stageOf([drawable('lake', partFromTuples('polygon', circle))]);
    const view = phoneView(25.2, 55.1, 17);
    const [shape] = stage.compose(view).shapes;
    expect(shape?.kind).toBe('polygon');
    expect(shape!.path.length).toBeLessThan(100);
    expect(stage.tap(view, view.center)).toMatchObject({ features: [{ id: 'lake' }] });
  });

  it('draws holes, and leaves out those too small to see', () => {
    const holes = [squareAt(25, 55, 0.002).run, squareAt(25.005, 55, 1e-7).run];
    const [shape] = sceneOf(phoneView(25, 55, 13), { ...squareAt(25, 55, 0.01), holes }).shapes;
    expect(shape?.path).toHaveLength(8);
    expect(shape?.holes.map((hole) => hole.length)).toEqual([8]);
  });

  it('marks a shape that is too small to see', () => {
    const scene = sceneOf(phoneView(25, 55, 5), squareAt(25, 55, 0.001));
    expect(scene).toMatchObject({ shapes: [], markers: [{ kind: 'polygon', name: 'a' }] });
  });
});

describe('the 180th meridian', () => {
  it.each([179.5, -179.5])('is crossed the short way, seen from %d', (lon) => {
    const line = partFromTuples('line', [
      [179, 0],
      [-179, 1],
    ]);
    const [from, to] = longitudesOf(sceneOf(phoneView(lon, 0, 7), line).shapes[0]!.path);
    expect(to! - from!).toBeCloseTo(2);
    expect(sceneOf(phoneView(0, 0, 7), line).shapes).toEqual([]);
  });

  it('lets a ring frame the whole world, in edges that no map takes the other way', () => {
    const frame = partFromTuples('polygon', [
      [-180, -90],
      [180, -90],
      [180, 90],
      [-180, 90],
    ]);
    const longitudes = longitudesOf(sceneOf(phoneView(10, 0, 3), frame).shapes[0]!.path);
    expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(360);
    longitudes.forEach((lon, at) =>
      expect(Math.abs(lon - longitudes.at(at - 1)!)).toBeLessThan(180),
    );
  });
});

it('fills a ring round the South Pole down to the pole', () => {
  const coast = partFromTuples('polygon', [
    [-150, -70],
    [-60, -65],
    [30, -70],
    [120, -68],
  ]);
  const stage = stageOf([drawable('Antarctica', coast)]);
  const view = phoneView(0, -70, 2);
  stage.compose(view);
  expect(stage.tap(view, { lon: 10, lat: -82 })).toMatchObject({
    features: [{ id: 'Antarctica' }],
  });
  expect(stage.tap(view, { lon: 10, lat: -50 })).toMatchObject({ features: [] });
});

it('draws an islet along with its mainland, and gives it no marker', () => {
  const country = drawable('a', squareAt(25, 55, 0.02), squareAt(25.03, 55, 1e-5));
  expect(stageOf([country]).compose(phoneView(25, 55, 12))).toMatchObject({
    markers: [],
    shapes: [{ kind: 'polygon' }, { kind: 'polygon' }],
  });
});

describe('degenerate geometry', () => {
  const view = phoneView(25, 55, 12);

  it.each([
    ['a one-point line', 'line', [[25, 55]]],
    [
      'a ring of one repeated point',
      'polygon',
      [
        [25, 55],
        [25, 55],
        [25, 55],
      ],
    ],
  ] as const)('marks %s as a point', (_, kind, tuples) => {
    const scene = sceneOf(
      view,
      partFromTuples(
        kind,
        tuples.map((tuple) => [...tuple]),
      ),
    );
    expect(scene).toMatchObject({ shapes: [], markers: [{ position: { lon: 25, lat: 55 } }] });
  });

  it('draws a two-point polygon as a line, and skips vertices that are no position', () => {
    const part = partFromTuples('polygon', [
      [NaN, 1],
      [25, 55],
      [25.01, Infinity],
      [25.01, 55],
    ]);
    const [shape] = sceneOf(view, part).shapes;
    expect(shape?.kind).toBe('line');
    expect(shape?.path.every(Number.isFinite)).toBe(true);
  });

  it('draws nothing for a part with no position', () => {
    for (const part of [
      pointAt(NaN, 55),
      partFromTuples('polygon', []),
      partFromTuples('point', []),
    ]) {
      expect(sceneOf(view, part)).toMatchObject({ shapes: [], markers: [], clusters: [] });
    }
  });
});

describe('paint', () => {
  const view = phoneView(25, 55, 12);
  const line = partFromTuples('line', [
    [25, 55],
    [25.01, 55],
  ]);

  it('gives a polygon a solid outline and a fill that the map shows through', () => {
    const paintOf = (color: string) => sceneOf(view, squareAt(25, 55, 0.01), color).shapes[0];
    expect(paintOf('#102030FF')).toMatchObject({
      strokeColor: '#102030FF',
      fillColor: '#10203066',
    });
    expect(paintOf('#10203020')).toMatchObject({
      strokeColor: '#102030FF',
      fillColor: '#10203020',
    });
  });

  it('keeps white and fully clear lines visible', () => {
    expect(sceneOf(view, line, '#FFFFFFFF').shapes[0]?.casingColor).not.toBeNull();
    expect(sceneOf(view, line, '#00008000').shapes[0]).toMatchObject({
      strokeColor: '#00008099',
      casingColor: null,
    });
  });
});
