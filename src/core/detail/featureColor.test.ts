import { COLOR_PRESETS, colorForKind, readHexColor } from './featureColor';

it('offers twelve different colours', () => {
  expect(new Set(Object.values(COLOR_PRESETS)).size).toBe(12);
});

it('makes a preset solid for lines and see-through for polygons', () => {
  expect(colorForKind(COLOR_PRESETS.red, 'line')).toBe('#FF0000FF');
  expect(colorForKind(COLOR_PRESETS.red, 'polygon')).toBe('#FF000066');
});

it.each([
  [' #1a73e8 ', 'point', '#1A73E8FF'],
  ['f80', 'line', '#FF8800FF'],
  ['#1A73E8', 'polygon', '#1A73E866'],
  ['#1A73E8FF', 'polygon', '#1A73E8FF'],
  ['#12345', 'line', null],
  ['red', 'line', null],
  ['', 'line', null],
] as const)('reads "%s" for a %s as %s', (typed, kind, color) => {
  expect(readHexColor(typed, kind)).toBe(color);
});
