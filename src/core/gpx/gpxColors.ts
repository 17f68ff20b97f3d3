import type { HexColor } from '../model/feature';
import { contentOf, visitElements, type XmlElement } from '../xml/xmlTree';

const GARMIN_COLORS = {
  Black: '000000',
  DarkRed: '8B0000',
  DarkGreen: '006400',
  DarkYellow: '8B8B00',
  DarkBlue: '00008B',
  DarkMagenta: '8B008B',
  DarkCyan: '008B8B',
  LightGray: 'D3D3D3',
  DarkGray: 'A9A9A9',
  Red: 'FF0000',
  Green: '00FF00',
  Yellow: 'FFFF00',
  Blue: '0000FF',
  Magenta: 'FF00FF',
  Cyan: '00FFFF',
  White: 'FFFFFF',
};
const BY_NAME = new Map(
  Object.entries({ ...GARMIN_COLORS, Orange: 'FFA500', Purple: '800080', Brown: 'A52A2A' }).map(
    ([name, rgb]) => [name.toLowerCase(), rgb],
  ),
);

/** Exact colours first: gpx_style and OsmAnd, Locus, then Garmin's few names. */
const COLOR_ELEMENTS = ['color', 'colour', 'lsColorBase', 'DisplayColor'];

/** The colour in an `extensions` element. Eight digits are aarrggbb, as on Android. */
export function colorOfExtensions(extensions: XmlElement | undefined): HexColor | undefined {
  if (!extensions) return undefined;
  const texts = new Map<string, string>();
  visitElements(extensions, (element) => {
    const isWanted = COLOR_ELEMENTS.includes(element.name) || element.name === 'opacity';
    if (isWanted && !texts.has(element.name)) texts.set(element.name, contentOf(element));
  });
  const opacity = parseFloat(texts.get('opacity') ?? '');
  const alpha = opacity >= 0 && opacity < 1 ? Math.round(opacity * 255) : 255;
  for (const name of COLOR_ELEMENTS) {
    const text = texts.get(name) ?? '';
    const found = /^#?([\da-f]{2})?([\da-f]{6})$/i.exec(BY_NAME.get(text.toLowerCase()) ?? text);
    if (found)
      return `#${found[2]}${found[1] ?? alpha.toString(16).padStart(2, '0')}`.toUpperCase();
  }
  return undefined;
}

export function nearestGarminColor(color: HexColor): string {
  const distanceTo = (rgb: string): number =>
    [0, 2, 4].reduce((sum, at) => {
      const step = parseInt(rgb.slice(at, at + 2), 16) - parseInt(color.slice(at + 1, at + 3), 16);
      return sum + step * step;
    }, 0);
  return Object.entries(GARMIN_COLORS).sort(([, a], [, b]) => distanceTo(a) - distanceTo(b))[0]![0];
}
