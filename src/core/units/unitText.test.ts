import { areaText, distanceText } from './unitText';

describe('distance text', () => {
  it.each([
    [0, '0.0 m'],
    [12.34, '12.3 m'],
    [99.97, '100 m'],
    [999.4, '999 m'],
    [999.6, '1.00 km'],
    [1_234_567, '1,234.57 km'],
  ])('writes %d m as %s', (lengthM, text) => {
    expect(distanceText(lengthM, 'metric', 'en')).toBe(text);
  });

  it('writes feet, then miles', () => {
    expect(distanceText(304.8, 'imperial', 'en')).toBe('1,000 ft');
    expect(distanceText(1609.344, 'imperial', 'en')).toBe('1.00 mi');
  });

  it.each(['es', 'lt', 'pl'])('uses the decimal comma in %s', (language) => {
    expect(distanceText(1500, 'metric', language)).toBe('1,50 km');
  });
});

describe('area text', () => {
  it.each([
    [9999.4, '9,999 m²'],
    [9999.6, '1.00 ha'],
    [500_000, '50.00 ha'],
    [996_000, '1.00 km²'],
    [1_000_000, '1.00 km²'],
  ])('writes %d m² as %s', (areaM2, text) => {
    expect(areaText(areaM2, 'metric', 'en')).toBe(text);
  });

  it('writes square feet, acres, then square miles', () => {
    expect(areaText(92.90304, 'imperial', 'en')).toBe('1,000 ft²');
    expect(areaText(4046.8564224, 'imperial', 'en')).toBe('1.00 acres');
    expect(areaText(4046.8564224, 'imperial', 'pl')).toBe('1,00 akr.');
    expect(areaText(2_589_988.11, 'imperial', 'en')).toBe('1.00 mi²');
  });
});
