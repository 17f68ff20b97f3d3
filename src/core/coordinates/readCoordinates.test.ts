import * as fc from 'fast-check';

import { coordinateText, placeShareText } from './coordinateText';
import { readCoordinates } from './readCoordinates';

const near = (lat: number, lon: number) => ({
  kind: 'place',
  place: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
});

describe('reading coordinates', () => {
  it.each<[string, number, number]>([
    ['48.8584, 2.2945', 48.8584, 2.2945],
    ['  48.8584 2.2945\n', 48.8584, 2.2945],
    ['(48.8584,2.2945)', 48.8584, 2.2945],
    ['−33.5; −70.25', -33.5, -70.25],
    ['+33.5 -70.25', 33.5, -70.25],
    ['90, -180', 90, -180],
    ['54,25', 54, 25],
    ['54,68 25,28', 54.68, 25.28],
    ['54,68, 25,28', 54.68, 25.28],
    ['54,68,25,28', 54.68, 25.28],
    ['-54,68;-25,28', -54.68, -25.28],
    ['54.68° N, 25.28° E', 54.68, 25.28],
    ['54.68n25.28e', 54.68, 25.28],
    ['S 33.5 W 70.25', -33.5, -70.25],
    ['25.28E 54.68N', 54.68, 25.28],
    ['lat: 54.68, lng: 25.28', 54.68, 25.28],
    ['Latitude 54.68 Longitude -25.28', 54.68, -25.28],
    ['\u200E54.68, 25.28\u202C', 54.68, 25.28],
    [`48°51'30.24"N 2°17'40.2"E`, 48.8584, 2.2945],
    ['48° 51′ 30.24″ N, 2° 17′ 40.2″ E', 48.8584, 2.2945],
    ['48º51’30,24”N 2º17’40,2”O', 48.8584, -2.2945],
    [`48°51'30.24''Š 2°17'40.2''R`, 48.8584, 2.2945],
    [`-0°30' -2°15'`, -0.5, -2.25],
    [`48° 2°15'`, 48, 2.25],
    ['N 48° 51.504 E 002° 17.670', 48.8584, 2.2945],
    ['48 51 30.24 2 17 40.2', 48.8584, 2.2945],
    ['48:51:30.24N 2:17:40.2E', 48.8584, 2.2945],
    ['geo:48.8584,2.2945?z=12', 48.8584, 2.2945],
    ['https://maps.example/maps/@48.8584,2.2945,17z', 48.8584, 2.2945],
    ['https://maps.example/place/Tower/@40.1,3.2,9z/data=!3d48.8584!4d2.2945', 48.8584, 2.2945],
    ['https://maps.example/?q=-33.5%2C-70.25', -33.5, -70.25],
    ['https://maps.example/#map=16/48.8584/2.2945', 48.8584, 2.2945],
  ])('reads %s', (input, lat, lon) => {
    expect(readCoordinates(input)).toEqual(near(lat, lon));
  });

  it.each([
    '91, 10',
    '10, -180.1',
    '151.2, -33.8',
    `48°60'00"N 2°17'40"E`,
    `48°51'60"N 2°17'40"E`,
    '48N 2S',
    '-48N 2E',
    'geo:95,10',
  ])('calls %s invalid', (input) => {
    expect(readCoordinates(input)).toEqual({ kind: 'invalid' });
  });

  it.each([
    '',
    'Vilnius',
    '54.68',
    '54.68,',
    'Plot 12, 3',
    'P12, 3',
    '10 Downing Street',
    '00-950',
    '2024-05-17',
    '1 2 3',
    '1, 2, 3',
    '1.5 2.5 3.5 4.5',
    'NE',
  ])('leaves "%s" to the name and address search', (input) => {
    expect(readCoordinates(input)).toEqual({ kind: 'text' });
  });

  it('reads back whatever the app writes or shares', () => {
    const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
    const format = fc.constantFrom('decimal' as const, 'dms' as const);
    const property = fc.property(degrees(90), degrees(180), format, (lat, lon, chosen) => {
      expect(readCoordinates(coordinateText({ lon, lat }, chosen))).toEqual(near(lat, lon));
      expect(readCoordinates(placeShareText('Me', { lon, lat }, chosen))).toEqual(near(lat, lon));
    });
    fc.assert(property, { seed: 11, numRuns: 300 });
  });
});
