import { dragCorner, extentOfFrame, fitFrame } from './pickerFrame';
import { layerOfLevel, listShelfLevels } from './storedLayers';
import { createMemoryShelf, regionOf } from './testing/memoryShelf';

const FRAME = { left: 100, top: 100, right: 300, bottom: 300 };

describe('the picker’s frame', () => {
  it('follows a corner, but never turns inside out', () => {
    const moved = dragCorner(FRAME, ['top', 'right'], { x: 20, y: -30 });
    expect(moved).toEqual({ ...FRAME, top: 70, right: 320 });
    const crossed = dragCorner(FRAME, ['bottom', 'left'], { x: 900, y: -900 });
    expect(crossed).toEqual({ ...FRAME, left: 244, bottom: 156 });
  });

  it('stays where its corners can be reached', () => {
    const room = { left: 120, top: 0, right: 400, bottom: 90 };
    expect(fitFrame(FRAME, room)).toEqual({ left: 120, top: 34, right: 300, bottom: 90 });
  });

  it('covers the ground under it, across the 180th meridian too', () => {
    const viewport = { center: { lon: 180, lat: 0 }, zoom: 2, width: 512, height: 512 };
    const extent = extentOfFrame(viewport, { left: 128, top: 0, right: 384, bottom: 256 });
    expect(extent.map((degrees) => Math.round(degrees * 100) / 100)).toEqual([135, 0, 225, 66.51]);
  });
});

describe('the layers of stored tiles', () => {
  const regions = [16, 12, 16].map((maxZoom, n) => regionOf({ id: `r${n}`, maxZoom }));
  const layersOf = (list: typeof regions) =>
    listShelfLevels(list).map((level) => layerOfLevel(level, createMemoryShelf()));

  it('are one for each top zoom, finest last', () => {
    expect(layersOf(regions).map(({ maxZoom }) => maxZoom)).toEqual([12, 16]);
  });

  it('are read again when a download ends, but not as it advances', () => {
    const keyWith = (change: object) =>
      layersOf([{ ...regions[0]!, ...change }, regions[2]!])[0]!.key;
    expect(keyWith({ doneCount: 40 })).toBe(keyWith({}));
    expect(keyWith({ state: 'ready' })).not.toBe(keyWith({}));
  });
});
