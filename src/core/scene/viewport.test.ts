import * as fc from 'fast-check';

import { partFromTuples, type Extent } from '../model/geometry';
import { cameraForExtent, extentOfGeometry, joinExtents, PLACE_ZOOM } from './extent';
import { regionOfViewport, viewportOfRegion } from './region';
import { chooseScaleBar } from './scaleBar';
import { phoneView, pointAt } from './testing/sceneSamples';
import { extentInView, metresPerDp, toLonLat, toViewPoint } from './viewport';

const near = (numbers: number[]) => numbers.map((value) => expect.closeTo(value, 6));
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

describe('projection', () => {
  it('puts a known place on its known pixel', () => {
    const world = { center: { lon: 0, lat: 0 }, zoom: 0, width: 256, height: 256 };
    const chicago = toViewPoint(world, { lon: -87.65, lat: 41.85 });
    expect([chicago.x, chicago.y]).toEqual(near([65.671111, 95.174927]));
    expect(metresPerDp(world)).toBeCloseTo(156_543.03, 1);
  });

  it('goes from the screen to a position and back', () => {
    const number = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        number(-180, 180),
        number(-70, 70),
        number(5, 20),
        number(0, 390),
        number(0, 844),
        (lon, lat, zoom, x, y) => {
          const view = phoneView(lon, lat, zoom);
          const back = toViewPoint(view, toLonLat(view, { x, y }));
          expect(Math.hypot(back.x - x, back.y - y)).toBeLessThan(0.001);
        },
      ),
      { seed: 1 },
    );
  });

  it('sees across the 180th meridian', () => {
    const view = phoneView(179.9, 0, 8);
    expect(toViewPoint(view, { lon: -179.9, lat: 0 }).x).toBeCloseTo(195 + 36.41, 1);
    const [west, , east] = extentInView(view);
    expect([west, east]).toEqual(near([178.828833, 180.971167]));
  });
});

describe('extents', () => {
  it('takes a line across the 180th meridian the short way', () => {
    const line = partFromTuples('line', [
      [-179, 1],
      [178, 2],
    ]);
    expect(extentOfGeometry([line])).toEqual(near([178, 1, 181, 2]));
  });

  it('leaves out the widest gap between parts', () => {
    expect(extentOfGeometry([pointAt(-170, 0), pointAt(175, 5)])).toEqual(near([175, 0, 190, 5]));
    expect(extentOfGeometry([pointAt(20, 0), pointAt(-10, 5)])).toEqual(near([-10, 0, 20, 5]));
  });

  it('is the whole width where nothing is left out, and null where nothing is in', () => {
    const halves: Extent[] = [
      [-100, 0, 90, 1],
      [80, 0, 270, 1],
    ];
    expect(joinExtents(halves)).toEqual([-180, 0, 180, 1]);
    expect(extentOfGeometry([pointAt(NaN, 1)])).toBeNull();
  });

  it('fits an extent between the insets', () => {
    const size = { width: 390, height: 844 };
    const camera = cameraForExtent([170, 50, 190, 55], size, {
      top: 20,
      right: 90,
      bottom: 300,
      left: 40,
    });
    const northWest = toViewPoint({ ...camera, ...size }, { lon: 170, lat: 55 });
    const southEast = toViewPoint({ ...camera, ...size }, { lon: -170, lat: 50 });
    expect([northWest.x, southEast.x, (northWest.y + southEast.y) / 2]).toEqual(
      near([40, 300, 282]),
    );
  });

  it('shows a single point with its surroundings', () => {
    const extent = extentOfGeometry([pointAt(25.28, 54.68)])!;
    expect(cameraForExtent(extent, phoneView(0, 0, 0), NO_INSETS).zoom).toBe(PLACE_ZOOM);
  });
});

describe("the phone map's regions", () => {
  const view = phoneView(179, 60, 5);
  const size = { width: view.width, height: view.height };
  const expected = {
    ...size,
    zoom: expect.closeTo(5),
    center: { lon: 179, lat: expect.closeTo(60, 6) },
  };

  it("reads Google's bounds, whose width is negative across the 180th meridian", () => {
    const [west, south, east, north] = extentInView(view);
    const region = {
      longitude: 179,
      latitude: (south + north) / 2,
      longitudeDelta: east - 360 - west,
      latitudeDelta: north - south,
    };
    expect(viewportOfRegion(region, size, 'google')).toEqual(expected);
  });

  it("writes and reads Apple's centre and span", () => {
    expect(viewportOfRegion(regionOfViewport(view), size, 'apple')).toEqual(expected);
  });

  it('ignores a region with no width', () => {
    expect(
      viewportOfRegion({ ...regionOfViewport(view), longitudeDelta: 0 }, size, 'apple'),
    ).toBeNull();
  });
});

it.each([
  ['metric', 16, '100 m', 100],
  ['metric', 10, '10 km', 10_000],
  ['imperial', 16, '500 ft', 152.4],
  ['imperial', 10, '5 mi', 8046.72],
] as const)('gives a round %s scale bar at zoom %d', (units, zoom, text, lengthM) => {
  const camera = phoneView(0, 0, zoom);
  const widthDp = expect.closeTo(lengthM / metresPerDp(camera));
  expect(chooseScaleBar(camera, units, 72)).toEqual({ text, widthDp });
});
