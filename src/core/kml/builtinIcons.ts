import type { HexColor, IconId } from '../model/feature';

const EARTH_ICONS = 'http://maps.google.com/mapfiles/kml/';

/**
 * By MaterialCommunityIcons glyph: Google Earth's pictures, then GPX symbols. The first of each is
 * written, and all are read.
 */
const EQUIVALENTS = {
  flag: [['flag'], ['Flag', 'Flag, Blue', 'Flag, Green', 'Flag, Red']],
  star: [['star'], ['Star', 'special_star']],
  circle: [
    ['placemark_circle', 'shaded_dot', 'donut'],
    ['Dot', 'Circle', 'Dot, White'],
  ],
  square: [
    ['placemark_square', 'square'],
    ['Block, Blue', 'Block, Green', 'Block, Red', 'Square'],
  ],
  triangle: [['triangle'], ['Triangle, Blue', 'Triangle, Green', 'Triangle, Red', 'Triangle']],
  crosshairs: [
    ['cross-hairs', 'target'],
    ['Circle with X', 'Survey Marker'],
  ],
  'pine-tree': [['parks'], ['Forest', 'Park', 'Tree']],
  'image-filter-hdr': [
    ['mountains', 'volcano'],
    ['Summit', 'Peak'],
  ],
  water: [['water'], ['Drinking Water', 'Water Source', 'Water']],
  tent: [['campground'], ['Campground', 'Camp']],
  home: [
    ['homegardenbusiness', 'ranger_station', 'lodging'],
    ['Residence', 'Lodge', 'Lodging', 'Building', 'House'],
  ],
  parking: [['parking_lot'], ['Parking Area', 'Parking']],
  hiking: [
    ['hiker', 'trail'],
    ['Trail Head', 'Trailhead'],
  ],
  camera: [['camera'], ['Scenic Area', 'Photo']],
  alert: [['caution'], ['Danger Area', 'Skull and Crossbones']],
  information: [['info-i', 'info', 'info_circle'], ['Information']],
} satisfies Record<string, [earth: string[], gpx: string[]]>;

export type BuiltinIconName = keyof typeof EQUIVALENTS;

/** MaterialCommunityIcons glyph names. A feature refers to one as `builtin:<name>`. */
export const BUILTIN_ICON_NAMES = Object.keys(EQUIVALENTS) as BuiltinIconName[];

/** White, so that Google Earth's tint gives exactly the feature's colour. */
export const PLAIN_PIN_HREF = `${EARTH_ICONS}paddle/wht-blank.png`;

const PIN_COLORS = new Map<string, HexColor>([
  ['blu', '#5C7CFAFF'],
  ['blue', '#5C7CFAFF'],
  ['grn', '#2FB344FF'],
  ['ltblu', '#3BC9DBFF'],
  ['orange', '#FD7E14FF'],
  ['pink', '#F06595FF'],
  ['purple', '#9C36B5FF'],
  ['red', '#F03E3EFF'],
  ['ylw', '#FCC419FF'],
]);
const EARTH_PIN = /^(https?:\/\/maps\.google\.com\/mapfiles\/kml\/(?:paddle|pushpin)\/)([a-z]+)-/;
const EARTH_SHAPE = /^https?:\/\/maps\.google\.com\/mapfiles\/kml\/shapes\/([\w-]+)\.png$/;

function indexIcons(column: 0 | 1): Map<string, IconId> {
  return new Map(
    BUILTIN_ICON_NAMES.flatMap((name) =>
      EQUIVALENTS[name][column].map((alias) => [alias.toLowerCase(), `builtin:${name}`] as const),
    ),
  );
}

const BY_EARTH_SHAPE = indexIcons(0);
const BY_GPX_SYMBOL = indexIcons(1);

export function builtinNameOf(iconId: IconId | null): BuiltinIconName | null {
  return BUILTIN_ICON_NAMES.find((name) => iconId === `builtin:${name}`) ?? null;
}

export function iconOfEarthHref(href: string): IconId | null {
  return BY_EARTH_SHAPE.get(EARTH_SHAPE.exec(href)?.[1] ?? '') ?? null;
}

export function earthHrefOfIcon(iconId: IconId | null): string {
  const name = builtinNameOf(iconId);
  return name ? `${EARTH_ICONS}shapes/${EQUIVALENTS[name][0][0]}.png` : PLAIN_PIN_HREF;
}

/** The colour that one of Google Earth's stock pins is painted in. */
export function colorOfEarthPin(href: string): HexColor | undefined {
  return PIN_COLORS.get(EARTH_PIN.exec(href)?.[2] ?? '');
}

/** The white twin of a painted stock pin, which takes a tint truly. Other pictures stay. */
export function whitenEarthPin(href: string): string {
  return colorOfEarthPin(href) ? href.replace(EARTH_PIN, '$1wht-') : href;
}

export function iconOfGpxSymbol(symbol: string): IconId | null {
  return BY_GPX_SYMBOL.get(symbol.toLowerCase()) ?? null;
}

export function gpxSymbolOfIcon(iconId: IconId | null): string | undefined {
  const name = builtinNameOf(iconId);
  return name ? EQUIVALENTS[name][1][0] : undefined;
}
