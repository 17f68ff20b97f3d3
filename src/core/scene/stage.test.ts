import * as fc from 'fast-check';

import type { DrawableFeature } from '../model/feature';
import { partFromTuples } from '../model/geometry';
import { SCENE_BUDGET } from './composeScene';
import { cameraForExtent } from './extent';
import type { MapScene } from './sceneTypes';
import {
  drawable,
  phoneView,
  pointAt,
  seededRandom,
  squareAt,
  stageOf,
  wanderFrom,
} from './testing/sceneSamples';
import { toLonLat } from './viewport';

const VIEW = phoneView(25, 55, 12);

const countShown = ({ shapes, markers, clusters }: MapScene) =>
  clusters.reduce((sum, { count }) => sum + count, shapes.length + markers.length);

function expectBounded({ shapes, markers, clusters }: MapScene): void {
  const keys = [...shapes, ...markers, ...clusters].map(({ key }) => key);
  expect(new Set(keys).size).toBe(keys.length);
  expect(keys.length).toBeLessThanOrEqual(SCENE_BUDGET.items);
  const numbers = shapes
    .flatMap(({ path, holes }) => [path, ...holes])
    .reduce((sum, path) => sum + path.length, 0);
  expect(numbers / 2).toBeLessThanOrEqual(SCENE_BUDGET.vertices);
}

/** Points, squares and lines of every size, all within a tenth of a degree of the centre. */
function scatter(count: number, seed: number, lon = 25): DrawableFeature[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, at) => {
    const [x, y] = [lon + (random() - 0.5) * 0.08, 55 + (random() - 0.5) * 0.08];
    const size = 0.01 * random() ** 4;
    const parts = [
      pointAt(x, y),
      squareAt(x, y, size),
      partFromTuples('line', wanderFrom(x, y, 6, size, random)),
    ];
    return drawable(`f${at}`, parts[Math.floor(random() * 3)]!);
  });
}

describe('a scene', () => {
  it('draws a few features as they are, with names where there is room', () => {
    const close = toLonLat(VIEW, { x: 195, y: 422 + 34 });
    const scene = stageOf([
      drawable('covered', pointAt(25, 55)),
      drawable('named', pointAt(close.lon, close.lat)),
      drawable('far away', pointAt(30, 55)),
    ]).compose(VIEW);
    expect(scene.markers).toMatchObject([
      { name: 'covered', position: { lon: 25, lat: 55 }, labelled: false },
      { name: 'named', labelled: true },
    ]);
    expect(scene.featureCount).toBe(2);
  });

  it('stays within its budget and shows each feature exactly once, whatever it holds', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 4000 }),
        fc.nat(),
        fc.integer({ min: 2, max: 23 }),
        fc.constantFrom(25, 180),
        (count, seed, halfZooms, lon) => {
          const scene = stageOf(scatter(count, seed, lon)).compose(
            phoneView(lon, 55, halfZooms / 2),
          );
          expectBounded(scene);
          expect(countShown(scene)).toBe(count);
          expect(scene.featureCount).toBe(count);
        },
      ),
      { seed: 7, numRuns: 40 },
    );
  });

  it('stays within its budget on a tablet, and deep inside the data', () => {
    const stage = stageOf(scatter(20_000, 1));
    for (const zoom of [13, 14.5, 16, 18]) {
      expectBounded(stage.compose({ ...phoneView(25, 55, zoom), width: 1366, height: 1024 }));
    }
  });

  it('shares its vertices among intricate shapes, and counts the shapes that it has no room for', () => {
    const random = seededRandom(2);
    const tracks = Array.from({ length: 500 }, (_, at) =>
      drawable(`t${at}`, partFromTuples('line', wanderFrom(25, 55, 600, 0.003, random))),
    );
    const scene = stageOf(tracks).compose(VIEW);
    expectBounded(scene);
    expect(scene.shapes.length).toBeGreaterThan(150);
    expect(countShown(scene)).toBe(500);
  });

  it('spends no room on outlines that only pass round the view', () => {
    const contours = Array.from({ length: 400 }, (_, at) =>
      drawable(`c${at}`, { ...squareAt(25, 55, 0.5 + at / 1000), kind: 'line' }),
    );
    const scene = stageOf(contours, [drawable('plot', squareAt(25, 55, 0.01))]).compose(VIEW);
    expect(scene.clusters).toEqual([]);
    expect(scene.shapes.map(({ key }) => key)).toContain('file/plot/0');
  });

  it('clusters the many parts of one feature, and marks tiny segments once', () => {
    const parts = Array.from({ length: 2000 }, (_, at) => pointAt(25 + at * 1e-5, 55));
    const many = stageOf([drawable('trees', ...parts)]).compose(VIEW);
    expect([countShown(many), many.featureCount]).toEqual([2000, 1]);
    const islets = stageOf([
      drawable('islets', squareAt(25, 55, 1e-5), squareAt(25.0001, 55, 1e-5)),
    ]);
    expect(islets.compose(VIEW)).toMatchObject({ clusters: [], markers: [{ name: 'islets' }] });
  });

  it('keeps its items through a short pan, so that no view is rebuilt', () => {
    const stage = stageOf(scatter(3000, 4));
    const before = stage.compose(phoneView(25, 55, 11));
    const after = stage.compose(phoneView(25.01, 55.005, 11 - 1e-6));
    for (const kind of ['shapes', 'markers', 'clusters'] as const) {
      expect(after[kind].filter((item) => !before[kind].includes(item as never))).toEqual([]);
    }
    expect(Math.min(after.shapes.length, after.clusters.length)).toBeGreaterThan(0);
  });
});

describe('changes', () => {
  it('follows an edit, a deletion and a hidden file', () => {
    const other = scatter(500, 6).map((feature) => ({ ...feature, fileId: 'other' }));
    const stage = stageOf(scatter(500, 5), other);
    const view = phoneView(25, 55, 9);
    expect(countShown(stage.compose(view))).toBe(1000);
    stage.features.put({ ...drawable('f1', pointAt(25.3, 55)), color: '#0000FFFF' });
    stage.features.remove({ fileId: 'file', id: 'f2' });
    stage.features.removeFiles(['other']);
    const scene = stage.compose(view);
    expect(countShown(scene)).toBe(499);
    expect(scene.markers).toContainEqual(
      expect.objectContaining({ name: 'f1', color: '#0000FFFF' }),
    );
    stage.features.removeFiles(['file']);
    expect(countShown(stage.compose(view))).toBe(0);
  });

  it('counts right after any run of edits, with scenes drawn in between', () => {
    const random = seededRandom(9);
    const pool = scatter(1500, 10);
    const stage = stageOf([]);
    const present = new Set<string>();
    for (let step = 0; step < 6000; step++) {
      const feature = pool[Math.floor(random() * pool.length)]!;
      if (step === 3000) {
        stage.features.removeFiles(['file']);
        present.clear();
      } else if (random() < 0.25) {
        stage.features.remove(feature);
        present.delete(feature.id);
      } else {
        stage.features.put(feature);
        present.add(feature.id);
      }
      if (random() < 0.02)
        expect(countShown(stage.compose(phoneView(25, 55, 8)))).toBe(present.size);
    }
  });

  it('lifts the selected feature out of its cluster, and leaves out the hidden one', () => {
    const stage = stageOf(['a', 'b', 'c', 'd'].map((id) => drawable(id, pointAt(25, 55))));
    const scene = stage.compose(VIEW, {
      selected: { fileId: 'file', id: 'a' },
      hidden: { fileId: 'file', id: 'b' },
    });
    expect(scene).toMatchObject({
      markers: [{ name: 'a', selected: true }],
      clusters: [{ count: 2 }],
    });
    expect(stage.compose(VIEW)).toMatchObject({ markers: [], clusters: [{ count: 4 }] });
  });

  it('draws sketches on top, without counting them or giving them taps', () => {
    const stage = stageOf([drawable('plot', squareAt(25, 55, 0.01))]);
    const sketch = {
      key: 's',
      geometry: [squareAt(25, 55, 0.02)],
      color: '#000000FF',
      dashed: true,
    };
    const scene = stage.compose(VIEW, { sketches: { tool: [sketch] } });
    expect(scene).toMatchObject({ featureCount: 1, shapes: [{ dashed: false }, { dashed: true }] });
    expect(stage.tap(VIEW, VIEW.center)).toMatchObject({ features: [{ id: 'plot' }] });
    expect(stage.compose(VIEW).shapes).toHaveLength(1);
  });

  it('finds the extent of a file and of a feature across the 180th meridian', () => {
    const { features } = stageOf([
      drawable('a', pointAt(179, -17)),
      drawable('b', pointAt(-178, -16)),
    ]);
    expect(features.extentOfFile('file')).toEqual(
      [179, -17, 182, -16].map((n) => expect.closeTo(n)),
    );
    expect(features.extentOfFeature({ fileId: 'file', id: 'b' })?.[0]).toBeCloseTo(-178);
    expect(features.extentOfFile('none')).toBeNull();
  });
});

describe('a tap', () => {
  const fence = partFromTuples('line', [
    [24.99, 55.005],
    [25.01, 55.005],
  ]);
  const stage = stageOf([
    drawable('forest', { ...squareAt(25, 55, 0.05), holes: [squareAt(25.03, 55, 0.008).run] }),
    drawable('stand', squareAt(25, 55, 0.012)),
    drawable('fence', fence),
    drawable('hut', pointAt(25, 54.995)),
  ]);

  it.each([
    ['a marker opens it, though polygons lie under it', 25, 54.995, ['hut']],
    ['near a line lists it before the polygons', 25, 55.006, ['fence', 'stand', 'forest']],
    ['inside one polygon opens it', 24.97, 55, ['forest']],
    ['in a hole finds nothing', 25.03, 55, []],
    ['on bare map finds nothing', 25, 55.07, []],
  ])('%s', (_, lon, lat, ids) => {
    stage.compose(VIEW);
    expect(stage.tap(VIEW, { lon, lat })).toMatchObject({ features: ids.map((id) => ({ id })) });
  });

  it('on clusters leads, zoom by zoom, to single features', () => {
    const random = seededRandom(8);
    const dense = stageOf(
      Array.from({ length: 5000 }, (_, at) =>
        drawable(`p${at}`, pointAt(25 + random(), 55 + random())),
      ),
    );
    let view = phoneView(25.5, 55.5, 3);
    for (
      let [cluster] = dense.compose(view).clusters;
      cluster;
      [cluster] = dense.compose(view).clusters
    ) {
      const outcome = dense.tap(view, cluster.position);
      if (outcome.kind !== 'zoom') throw new Error('The cluster did not open');
      const closer = cameraForExtent(
        outcome.extent,
        view,
        { top: 0, right: 0, bottom: 0, left: 0 },
        19,
      );
      expect(closer.zoom).toBeGreaterThan(view.zoom);
      view = { ...view, ...closer };
    }
    expect(dense.compose(view).markers.length).toBeGreaterThan(1);
  });

  it('on a cluster that no zoom would split lists its members', () => {
    const stacked = stageOf(
      Array.from({ length: 30 }, (_, at) => drawable(`p${at}`, pointAt(25, 55))),
    );
    stacked.compose(VIEW);
    const outcome = stacked.tap(VIEW, VIEW.center);
    expect(outcome.kind === 'features' && outcome.features).toHaveLength(30);
  });
});
