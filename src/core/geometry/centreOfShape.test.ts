import { centreOfShape } from './centreOfShape';
import { lineThrough, pointAt, ringThrough } from './testing/shapes';

describe('the centre of a shape', () => {
  it('is a waypoint itself, and lies on a line', () => {
    expect(centreOfShape([pointAt(1, 2)])).toEqual({ lon: 1, lat: 2 });
    expect(centreOfShape([pointAt(9, 9), lineThrough(0, 0, 1, 5, 2, 0)])).toEqual({
      lon: 1,
      lat: 5,
    });
  });

  it('lies within an area that spans the 180th meridian', () => {
    expect(centreOfShape([ringThrough(179, 0, -177, 0, -177, 2)])).toEqual({
      lon: -179,
      lat: expect.closeTo(1, 9),
    });
  });
});
