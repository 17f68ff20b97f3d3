import { escapeText } from 'entities/escape';

import { earthHrefOfIcon } from '@core/kml/builtinIcons';
import { spellFieldNote } from '@core/kml/kmlFields';
import type { MetaField } from '@core/model/library';
import { i18n } from '@ui/i18n';
import type { en } from '@ui/i18n/locales/en';

const PINE_STAND =
  '25.79161,55.24296 25.78948,55.24238 25.78814,55.2413 25.78774,55.24004 25.78861,55.23887 25.79035,55.23923 25.79208,55.2391 25.79382,55.23959 25.79405,55.24049 25.79334,55.24139 25.79366,55.24247 25.79161,55.24296';
const GLADE =
  '25.79011,55.24143 25.7909,55.24166 25.79161,55.24134 25.79145,55.24085 25.7905,55.24076 25.78995,55.24103 25.79011,55.24143';
const SPRUCE_STAND =
  '25.79366,55.24247 25.79334,55.24139 25.79405,55.24049 25.79382,55.23959 25.79524,55.23887 25.79681,55.2386 25.79839,55.23932 25.79894,55.24049 25.79807,55.24166 25.79602,55.24242 25.79366,55.24247';
const BIRCH_STAND =
  '25.78893,55.23752 25.79066,55.2364 25.79318,55.2359 25.79571,55.23635 25.79705,55.23743 25.79681,55.2386 25.79524,55.23887 25.79382,55.23959 25.79208,55.2391 25.79035,55.23923 25.78861,55.23887 25.78893,55.23752';
const GATE = '25.79145,55.23518';
const TRAIL = `${GATE} 25.79184,55.2359 25.79255,55.23653 25.79232,55.23725 25.79161,55.23779 25.79113,55.2386 25.79027,55.23932 25.78956,55.24004 25.79035,55.24026 25.79161,55.24022 25.79255,55.24058 25.79397,55.24112 25.79539,55.2413 25.7965,55.24085 25.79689,55.24013 25.79618,55.23932 25.79555,55.23833 25.79484,55.23757`;

const PLOTS = [
  { at: '25.79161,55.23779', species: 'birch', heightM: 9.5, day: '2025-05-12' },
  { at: '25.78956,55.24004', species: 'pine', heightM: 28.4, day: '2025-05-12' },
  { at: '25.79539,55.2413', species: 'spruce', heightM: 22.1, day: '2025-05-13' },
  { at: '25.79484,55.23757', species: 'birch', heightM: 11.2, day: '2025-05-13' },
] as const;

type Word = keyof typeof en.library.sample;

const say = (word: Word, number?: number): string =>
  escapeText(i18n.t(`library:sample.${word}`, { number }));

const coordinates = (text: string): string => `<coordinates>${text}</coordinates>`;
const ring = (text: string): string => `<LinearRing>${coordinates(text)}</LinearRing>`;

function placemark(name: string, about: string, styleId: string, rest: string): string {
  const description = about && `<description>${about}</description>`;
  return `<Placemark><name>${name}</name>${description}<styleUrl>#${styleId}</styleUrl>${rest}</Placemark>`;
}

function measurements(values: Record<string, string | number>): string {
  const data = Object.entries(values).map(
    ([key, value]) => `<SimpleData name="${key}">${value}</SimpleData>`,
  );
  return `<ExtendedData><SchemaData schemaUrl="#survey">${data.join('')}</SchemaData></ExtendedData>`;
}

function stand(
  species: 'pine' | 'spruce' | 'birch',
  height: number,
  outer: string,
  hole = '',
): string {
  const inner = hole && `<innerBoundaryIs>${ring(hole)}</innerBoundaryIs>`;
  const shape = `<Polygon><outerBoundaryIs>${ring(outer)}</outerBoundaryIs>${inner}</Polygon>`;
  const values = measurements({ species: say(species), height });
  return placemark(say(`${species}Stand`), say(hole ? 'glade' : 'about'), species, values + shape);
}

/** KML writes colours as aabbggrr. */
function standStyle(id: string, bbggrr: string): string {
  return `<Style id="${id}"><LineStyle><color>ff${bbggrr}</color><width>2</width></LineStyle><PolyStyle><color>66${bbggrr}</color></PolyStyle></Style>`;
}

function pinStyle(id: string, bbggrr: string, glyph: string): string {
  return `<Style id="${id}"><IconStyle><color>ff${bbggrr}</color><Icon><href>${earthHrefOfIcon(`builtin:${glyph}`)}</href></Icon></IconStyle></Style>`;
}

function field(key: Word, type: MetaField['type'], options: string[] = []): string {
  const label = say(key);
  const note = spellFieldNote({ key, label, type, options });
  return `<SimpleField name="${key}" type="${type === 'number' ? 'double' : 'string'}"><displayName>${label}</displayName>${note}</SimpleField>`;
}

/** A made-up survey of three forest stands, as KML in the user's language. */
export function writeSampleSurvey(): string {
  const plots = PLOTS.map(({ at, species, heightM, day }, index) => {
    const values = measurements({ species: say(species), height: heightM, surveyed: day });
    return placemark(
      say('plot', index + 1),
      '',
      'plot',
      `${values}<Point>${coordinates(at)}</Point>`,
    );
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    `<name>${say('name')}</name>`,
    standStyle('pine', '469e1e'),
    standStyle('spruce', 'b3b300'),
    standStyle('birch', '00d5ff'),
    '<Style id="trail"><LineStyle><color>ff2b5a8c</color><width>3</width></LineStyle></Style>',
    pinStyle('plot', '0080ff', 'pine-tree'),
    pinStyle('gate', 'e8731a', 'parking'),
    '<Schema id="survey" name="survey">',
    field('species', 'choice', [say('pine'), say('spruce'), say('birch')]),
    field('height', 'number'),
    field('surveyed', 'date'),
    '</Schema>',
    stand('pine', 28, PINE_STAND, GLADE),
    stand('spruce', 22, SPRUCE_STAND),
    stand('birch', 10, BIRCH_STAND),
    placemark(say('trail'), '', 'trail', `<LineString>${coordinates(TRAIL)}</LineString>`),
    placemark(say('gate'), say('about'), 'gate', `<Point>${coordinates(GATE)}</Point>`),
    ...plots,
    '</Document></kml>',
  ].join('\n');
}
