import { checkName, createNamer, nameFromFileName, safeFileStem, searchKeyOf } from './names';

it('compares names without case or accents', () => {
  expect(searchKeyOf('Ąžuolų Łąka, Peña, ŻÓŁW')).toBe('azuolu laka, pena, zolw');
});

it('takes a name of 1 to 80 characters', () => {
  expect(checkName('  Stand\n7 ')).toBe('Stand 7');
  expect(checkName('a'.repeat(80))).toHaveLength(80);
  expect(() => checkName(' ')).toThrow('Enter a name');
  expect(() => checkName('a'.repeat(81))).toThrow('at most 80');
});

it('names an import after its file', () => {
  expect(nameFromFileName('Stand 7.2.KMZ')).toBe('Stand 7.2');
  expect(nameFromFileName('walk.gpx.xml')).toBe('walk');
  expect(nameFromFileName(`${'a'.repeat(79)}🌲.kml`)).toBe('a'.repeat(79));
  expect(nameFromFileName('.kml')).toBe('KML');
});

it.each([
  '../../etc',
  'a/b\\c:d*?"<>|',
  'CON',
  'nul',
  '.hidden',
  '..',
  'end. ',
  'a\u202egpj',
  '森'.repeat(80),
])('makes %j a file name that every system takes', (name) => {
  const stem = safeFileStem(name);
  expect(stem).toMatch(/^[^./\\:*?"<>|\u202e][^/\\:*?"<>|\u202e]*$/);
  expect(stem).not.toMatch(/^(con|nul)$|[. ]$/i);
  expect(Buffer.byteLength(`${stem} (99).kmz`)).toBeLessThanOrEqual(255);
});

it('numbers repeated names, and never hands one out twice', () => {
  const name = createNamer(['Gate']);
  expect(['gate', 'Plot', 'Plot (2)', 'Plot', 'Plot (2)', 'Plot'].map(name)).toEqual([
    'gate (2)',
    'Plot',
    'Plot (2)',
    'Plot (3)',
    'Plot (2) (2)',
    'Plot (4)',
  ]);
  expect(createNamer(['abcdefgh'], 8)('abcdefgh')).toBe('abcd (2)');
});
