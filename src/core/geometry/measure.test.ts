import { distanceM, measureGeometry } from './measure';
import { lineThrough, pointAt, ringThrough, withHole } from './testing/shapes';

const RADIUS_M = 6_371_008;
const DEGREE_M = (RADIUS_M * Math.PI) / 180;
const SPHERE_M2 = 4 * Math.PI * RADIUS_M ** 2;

const areaOf = (...numbers: number[]) => measureGeometry([ringThrough(...numbers)]).areaM2;

describe('distance', () => {
  it('is an arc of the 6,371,008 m sphere', () => {
    expect(distanceM({ lon: 25, lat: 54 }, { lon: 25, lat: 55 })).toBeCloseTo(DEGREE_M, 5);
    expect(distanceM({ lon: 0, lat: 0 }, { lon: 180, lat: 0 })).toBeCloseTo(180 * DEGREE_M, 3);
  });

  it('goes the short way across the 180th meridian', () => {
    expect(distanceM({ lon: 179.5, lat: 0 }, { lon: -179.5, lat: 0 })).toBeCloseTo(DEGREE_M, 5);
  });

  it('sums the lines of a feature, without the gaps between them or any polygon', () => {
    const { lengthM } = measureGeometry([
      lineThrough(0, 0, 1, 0, 2, 0),
      pointAt(9, 9),
      lineThrough(50, 0, 51, 0),
      lineThrough(70, 0),
      ringThrough(0, 0, 1, 0, 1, 1),
    ]);
    expect(lengthM).toBeCloseTo(3 * DEGREE_M, 4);
  });
});

describe('area', () => {
  it('gives an eighth of the sphere for an octant, in either direction', () => {
    expect(areaOf(0, 0, 90, 0, 0, 90) / SPHERE_M2).toBeCloseTo(1 / 8, 12);
    expect(areaOf(0, 90, 90, 0, 0, 0) / SPHERE_M2).toBeCloseTo(1 / 8, 12);
  });

  it.each([0, 54.68, -70])('gives a 10 m square 100 m² and 40 m at latitude %d', (lat) => {
    const north = lat + 10 / DEGREE_M;
    const east = 25 + 10 / DEGREE_M / Math.cos((lat * Math.PI) / 180);
    const size = measureGeometry([ringThrough(25, lat, east, lat, east, north, 25, north)]);
    expect(size.areaM2).toBeCloseTo(100, 1);
    expect(size.perimeterM).toBeCloseTo(40, 3);
  });

  it('is the same across the 180th meridian as anywhere else', () => {
    const across = areaOf(179, 10, -179, 10, -179, 11, 179, 11);
    expect(across / areaOf(0, 10, 2, 10, 2, 11, 0, 11)).toBeCloseTo(1, 10);
  });

  it.each([80, -80])('measures the cap inside a ring around the pole at %d', (lat) => {
    const ring = Array.from({ length: 720 }, (_, at) => [at / 2 - 180, lat]).flat();
    const capM2 = (SPHERE_M2 * (1 - Math.sin((80 * Math.PI) / 180))) / 2;
    expect(areaOf(...ring) / capM2).toBeCloseTo(1, 4);
  });

  it('subtracts holes, and counts their edges in the perimeter', () => {
    const outline = ringThrough(0, 0, 1, 0, 1, 1, 0, 1);
    const hole = ringThrough(0.2, 0.2, 0.4, 0.2, 0.4, 0.4);
    const [whole, gap] = [measureGeometry([outline]), measureGeometry([hole])];
    const holed = measureGeometry([withHole(outline, hole)]);
    expect(holed.areaM2).toBeCloseTo(whole.areaM2 - gap.areaM2, 2);
    expect(holed.perimeterM).toBeCloseTo(whole.perimeterM + gap.perimeterM, 5);
  });

  it('is zero for fewer than three vertices', () => {
    expect([areaOf(), areaOf(1, 2), areaOf(1, 2, 3, 4)]).toEqual([0, 0, 0]);
  });
});
