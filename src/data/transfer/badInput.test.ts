import * as fc from 'fast-check';
import { SyntaxValidator } from 'fast-xml-validator';

import { AppError } from '@core/model/appError';

import { listFiles } from '../library/fileRows';
import { openTestLibrary } from '../testing/testLibrary';
import { exportedText, importContent, kmlOf, pngOf, pointOf } from '../testing/transferHelpers';
import { FORMS } from './testing/forms';

const entities = Array.from(
  { length: 12 },
  (_, i) => `<!ENTITY e${i + 1} "${`&e${i};`.repeat(10)}">`,
);

it.each([
  ['empty', ''],
  ['empty', ' \r\n'],
  ['otherType', 'lat,lon\n54,25'],
  ['otherType', '<!DOCTYPE html><html><body>Sign in</body></html>'],
  ['otherType', pngOf(1, 1)],
  ['tooDeep', kmlOf('<Folder>'.repeat(300) + '</Folder>'.repeat(300))],
  ['tooDeep', kmlOf(pointOf('A', '<a>'.repeat(100_000)))],
  [
    'runawayEntities',
    `<!DOCTYPE kml [<!ENTITY e0 "x">${entities.join('')}]><kml>${pointOf('&e12;')}</kml>`,
  ],
])('refuses with %s, and saves nothing (%#)', async (reason, content) => {
  const library = await openTestLibrary();
  await expect(importContent(library, content)).rejects.toMatchObject({ code: `files:${reason}` });
  expect(await listFiles(library.db)).toEqual([]);
});

it('gives a file that it can write back well-formed, or a clean error, for any damage', async () => {
  const library = await openTestLibrary();
  const pieces = [
    '',
    '<',
    '>',
    '</',
    '&',
    '&#0;',
    '"',
    ']]>',
    '<!--',
    '<![CDATA[',
    ',',
    '1e999',
    '\0',
    ':',
    '<Point/>',
  ];
  const change = fc.record({ at: fc.nat(), cut: fc.nat(12), piece: fc.constantFrom(...pieces) });
  const outcomes = { read: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.nat(FORMS.length - 1),
      fc.array(change, { minLength: 1, maxLength: 3 }),
      async (form, changes) => {
        const bytes = [...FORMS[form].bytes];
        for (const { at, cut, piece } of changes)
          bytes.splice(at % bytes.length, cut, ...Buffer.from(piece));
        const file = await importContent(library, Uint8Array.from(bytes)).catch((error) => error);
        outcomes[file instanceof AppError ? 'refused' : 'read']++;
        if (file instanceof AppError) return;
        if (file instanceof Error) throw file;
        for (const format of file.editable ? ['kml', 'gpx'] : ['kml']) {
          expect(SyntaxValidator.validate(await exportedText(library, file.id, format))).toBe(true);
        }
      },
    ),
    { seed: 4, numRuns: 2000, unbiased: true },
  );
  expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(100);
});
