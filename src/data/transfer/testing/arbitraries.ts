import * as fc from 'fast-check';

import { BUILTIN_ICON_NAMES } from '@core/kml/builtinIcons';
import { partFromTuples } from '@core/model/geometry';
import { descriptionFromText } from '@core/text/readableText';

const AWKWARD = [
  ']]>',
  '<',
  '>',
  '&',
  '"',
  "'",
  '&amp;',
  '<b>',
  '</name>',
  '<![CDATA[',
  '<!--',
  '?>',
];

/** What people type, and what would break a careless writer. */
export const typedText = fc
  .array(fc.constantFrom(...AWKWARD, ' ', '\n', 'Plot', '007', 'ąžł', '🌲', '%20', '\\'), {
    maxLength: 6,
  })
  .map((pieces) => pieces.join('').trim());

const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((n) => n / 1e7);

export const vertex = fc.tuple(degrees(179), degrees(89), fc.integer({ min: -400, max: 8000 }));

const vertices = (minLength, maxLength) =>
  fc
    .tuple(fc.uniqueArray(vertex, { minLength, maxLength, selector: ([lon]) => lon }), fc.boolean())
    .map(([list, flat]) => list.map((tuple) => (flat ? tuple.slice(0, 2) : tuple)));

const point = vertices(1, 1).map((list) => partFromTuples('point', list));
const line = vertices(2, 6).map((list) => partFromTuples('line', list));
const ring = vertices(3, 6).map((list) => partFromTuples('polygon', list));
const polygon = fc
  .tuple(ring, fc.array(ring, { maxLength: 2 }))
  .map(([outer, holes]) => ({ ...outer, holes: holes.map((hole) => hole.run) }));
const segment = line.map((part) => {
  const times = Float64Array.from({ length: part.run.xyz.length / 3 }, (_, i) => 1.7e12 + i * 5001);
  return { ...part, run: { ...part.run, times } };
});

export const color = fc
  .integer({ min: 0, max: 2 ** 24 - 1 })
  .chain((rgb) =>
    fc
      .constantFrom('FF', '66')
      .map((a) => `#${rgb.toString(16).padStart(6, '0')}${a}`.toUpperCase()),
  );

export const FIELDS = [
  { key: 'note <a>', label: 'Note & "more"', type: 'text', options: [] },
  { key: 'age', label: 'age', type: 'number', options: [] },
  { key: 'seen', label: 'Seen on', type: 'date', options: [] },
  { key: 'species', label: 'Rūšis', type: 'choice', options: ['Oak & ash', '?> pine'] },
];

export const meta = fc.record(
  {
    'note <a>': typedText.filter(Boolean),
    age: fc.integer({ min: -1e9, max: 1e9 }).map((n) => n / 1000),
    seen: fc.constant('2026-05-17'),
    species: fc.constantFrom(...FIELDS[3].options),
  },
  { requiredKeys: [], noNullPrototype: true },
);

/** A feature as the app can make it, given some stored pictures. */
export const drawnFeature = (photos) =>
  fc
    .record(
      {
        name: typedText,
        description: typedText.map(descriptionFromText),
        geometry: fc.oneof(
          fc.tuple(point),
          fc.tuple(line),
          fc.tuple(polygon),
          fc.array(segment, { minLength: 1, maxLength: 3 }),
        ),
        color,
        iconId: fc.constantFrom(
          null,
          `image:${photos[0].blob}`,
          ...BUILTIN_ICON_NAMES.map((name) => `builtin:${name}`),
        ),
        meta,
        photos: fc.shuffledSubarray(photos),
      },
      { noNullPrototype: true },
    )
    .map((content) =>
      content.geometry[0].kind === 'point' ? content : { ...content, iconId: null },
    );
