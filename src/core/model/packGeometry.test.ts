import * as fc from 'fast-check';

import { createGeometryUnpacker, packGeometries } from './packGeometry';

const run = fc.integer({ min: 1, max: 5 }).chain((count) => {
  const numbers = (length) => fc.float64Array({ minLength: length, maxLength: length });
  return fc.record({ xyz: numbers(count * 3), times: fc.option(numbers(count)) });
});
const part = fc.record({
  kind: fc.constantFrom('point', 'line', 'polygon'),
  run,
  holes: fc.array(run, { maxLength: 2 }),
});

it('unpacks what was packed, together or one at a time', () => {
  fc.assert(
    fc.property(fc.array(fc.array(part, { minLength: 1, maxLength: 3 })), (geometries) => {
      const { bytes, offsets } = packGeometries(geometries);
      expect(geometries.map(createGeometryUnpacker(bytes))).toEqual(geometries);
      geometries.forEach((geometry, i) => {
        expect(createGeometryUnpacker(bytes.subarray(offsets[i], offsets[i + 1]))()).toEqual(
          geometry,
        );
      });
    }),
    { seed: 3, numRuns: 50 },
  );
});
