import { dayPalette, nightPalette, type Palette } from './palettes';

type Slot = Exclude<keyof Palette, 'elevation'>;

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(first: string, second: string): number {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const INKS: Slot[] = ['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error', 'warning'];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries({ day: dayPalette, night: nightPalette }))(
  'by %s',
  (_name, colors) => {
    const grounds = [colors.background, colors.surface, colors.elevation.level3];

    it.each(INKS)('%s text is readable in sunlight on every ground', (ink) => {
      for (const ground of grounds) expect(contrast(colors[ink], ground)).toBeGreaterThanOrEqual(7);
    });

    const pairs = Object.keys(colors)
      .filter((slot) => /^on[A-Z](?!.*Disabled)/.test(slot))
      .map((slot) => [slot, slot.charAt(2).toLowerCase() + slot.slice(3)])
      .concat([
        ['inverseOnSurface', 'inverseSurface'],
        ['inversePrimary', 'inverseSurface'],
      ]) as [Slot, Slot][];
    it.each(pairs)('%s is readable in sunlight on %s', (ink, fill) => {
      expect(contrast(colors[ink], colors[fill])).toBeGreaterThanOrEqual(7);
    });

    it('outlines stand out from every ground', () => {
      for (const ground of grounds)
        expect(contrast(colors.outline, ground)).toBeGreaterThanOrEqual(3);
    });
  },
);
