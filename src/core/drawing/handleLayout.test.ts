import { lineThrough, ringThrough, windingTrack, withHole } from '../geometry/testing/shapes';
import { readVertex } from '../geometry/vertices';
import type { Geometry } from '../model/geometry';
import type { Viewport } from '../scene/viewport';
import { layOutHandles, MAX_HANDLES, nearestHandle } from './handleLayout';

const view = (lon: number, lat: number, zoom: number): Viewport => ({
  center: { lon, lat },
  zoom,
  width: 400,
  height: 700,
});

const describeHandles = (geometry: Geometry, viewport: Viewport) =>
  layOutHandles(geometry, viewport, []).handles.map((h) => `${h.role} ${h.part}.${h.index}`);

describe('handle layout', () => {
  it('gives a polygon a handle at each corner and on each side, and none on its hole', () => {
    const shape = withHole(ringThrough(-1, -1, 1, -1, 0, 1), ringThrough(0, 0, 0.1, 0, 0, 0.1));
    expect(describeHandles([shape], view(0, 0, 7))).toEqual([
      ...['midpoint 0.1', 'midpoint 0.2', 'midpoint 0.3'],
      ...['vertex 0.0', 'vertex 0.1', 'vertex 0.2'],
    ]);
  });

  it('offers no midpoint on a short edge or between two parts', () => {
    const parts = [lineThrough(-1, 0, -0.9, 0), lineThrough(1, 0)];
    expect(describeHandles(parts, view(0, 0, 7))).toEqual([
      'vertex 0.0',
      'vertex 0.1',
      'vertex 1.0',
    ]);
  });

  it('offers the midpoint of an edge whose ends are both out of view', () => {
    expect(describeHandles([lineThrough(-5, -9, 5, 9)], view(0, 0, 9))).toEqual(['midpoint 0.1']);
  });

  it('places handles side by side across the 180th meridian', () => {
    const { handles } = layOutHandles([lineThrough(179, 0, -179, 0)], view(180, 0, 7), []);
    expect(handles.map(({ x }) => Math.round(x))).toEqual([200, 109, 291]);
  });

  describe('on a 100,000-vertex track', () => {
    const track = windingTrack(100_000);

    it('shows a bounded number from afar, with both ends and the pinned vertex among them', () => {
      const pinned = { part: 0, index: 31_337 };
      const { handles, thinned } = layOutHandles(track, view(26, 54, 8), [pinned, pinned]);
      const indexes = handles.map(({ index }) => index);
      expect(thinned).toBe(true);
      expect(indexes.length).toBeLessThanOrEqual(MAX_HANDLES);
      expect(indexes).toEqual(expect.arrayContaining([0, 31_337, 99_999]));
      expect(new Set(indexes).size).toBe(indexes.length);
    });

    it('shows every vertex in view from close by', () => {
      const { lon, lat } = readVertex(track[0]!.run, 50_000);
      const { handles, thinned } = layOutHandles(track, view(lon, lat, 20), []);
      expect(thinned).toBe(false);
      expect(handles.map(({ index }) => index)).toEqual(
        Array.from({ length: 27 }, (_, at) => 49_987 + at),
      );
    });
  });

  it('gives a touch to the nearest handle', () => {
    const { handles } = layOutHandles([lineThrough(0, 0, 0.1, 0, 0.2, 0)], view(0, 0, 7), []);
    expect(nearestHandle(handles, { x: 208, y: 360 }).index).toBe(1);
  });
});
