import { coordinateText, placeShareText } from './coordinateText';

const TOWER = { lon: 2.2945, lat: 48.8584 };

describe('coordinate text', () => {
  it('writes latitude first', () => {
    expect(coordinateText(TOWER, 'decimal')).toBe('48.858400, 2.294500');
    expect(coordinateText(TOWER, 'dms')).toBe(`48°51'30.24"N 2°17'40.20"E`);
  });

  it('carries rounded seconds into the minutes and degrees', () => {
    const place = { lon: -70.9999999, lat: -33.0166666 };
    expect(coordinateText(place, 'dms')).toBe(`33°01'00.00"S 71°00'00.00"W`);
  });

  it('writes no negative zero, and no longitude beyond 180', () => {
    expect(coordinateText({ lon: 190, lat: -1e-9 }, 'decimal')).toBe('0.000000, -170.000000');
    expect(coordinateText({ lon: -1e-9, lat: -1e-9 }, 'dms')).toBe(`0°00'00.00"N 0°00'00.00"E`);
  });
});

describe('the share text', () => {
  it('holds the title, the coordinates and a map link with a marker', () => {
    expect(placeShareText('Tower', TOWER, 'decimal').split('\n')).toEqual([
      'Tower',
      '48.858400, 2.294500',
      'https://www.openstreetmap.org/?mlat=48.858400&mlon=2.294500#map=16/48.858400/2.294500',
    ]);
  });

  it('starts with the coordinates if there is no title', () => {
    expect(placeShareText(' ', TOWER, 'dms')).toMatch(/^48°/);
  });
});
