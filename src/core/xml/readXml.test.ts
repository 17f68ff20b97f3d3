import { SyntaxValidator } from 'fast-xml-validator';

import { kml, point, read, write } from '../document/testing/documents';
import { attributeOf, listAttributes, newElement } from './xmlTree';

const named = (name) => kml(point(`<name>${name}</name>`));

it.each([
  ['R&D; a&b', 'R&D; a&b'],
  ['&eacute;&nbsp;&#x1F332;', 'é\u00A0🌲'],
  ['&#55356;&#57138;', '🌲'],
  ['a&#0;b\u0007c', 'a b c'],
  ['a]]>b', 'a]]>b'],
  ['a<!-- b -- c -->d<![CDATA[<e>]]>', 'ad<e>'],
])('reads the odd text %j, and writes it well-formed', async (source, name) => {
  const document = await read(named(source));
  expect(document.features[0].name).toBe(name);
  expect(SyntaxValidator.validate(await write(document))).toBe(true);
});

it.each([
  ['a declaration after blank lines', '\r\n  <?xml version="1.0" encoding="latin1"?>', 'latin1'],
  ['a comment before the declaration', '<!-- c --><?xml version="1.0"?>', 'utf8'],
  ['a byte order mark that the declaration denies', '\uFEFF<?xml encoding="UTF-8"?>', 'utf16le'],
  ['UTF-16 without a byte order mark', '<?xml version="1.0"?>', 'utf16le'],
])('decodes a file with %s', async (_, prolog, encoding) => {
  const { features } = await read(Buffer.from(prolog + named('Peña'), encoding));
  expect(features[0].name).toBe('Peña');
});

it("expands a document's own entities, and never an external one", async () => {
  const doctype = '<!DOCTYPE kml [<!ENTITY a "<Oak>"><!ENTITY b SYSTEM "other.txt">]>';
  expect((await read(doctype + named('&a; &b;'))).features[0].name).toBe('<Oak> &b;');
});

it.each([
  ['&amp;é&nbsp;]]', '&é\u00A0]]', (text) => text],
  ['a]]b', 'a]]b', (text) => `<![CDATA[${text}]]>`],
])('reads %s the same wherever a long text is cut', async (source, text, wrap) => {
  const { features } = await read(named(wrap(source.repeat(40_000))));
  expect(features[0].name === text.repeat(40_000)).toBe(true);
});

it.each([
  ['<kml>\r<Document>\r<Placemark>\r</Document></kml>', 4],
  ['\n\n<?xml version="1.0"?>\r\n<kml>\r\n<a b=c/></kml>', 5],
  ['<kml>\n<a b="1" b="2"/></kml>', 2],
  ['<kml>\n<name>a < b</name></kml>', 2],
  ['<gpx>\n</gpx>\n<gpx/>', 3],
  [`<kml>${'\r\n<a/>'.repeat(30_000)}</b>`, 30_001],
])('names the line of broken structure (%#)', async (content, line) => {
  await expect(read(content)).rejects.toMatchObject({ code: 'files:malformed', details: { line } });
});

it('allows 256 levels of nesting, and no more', async () => {
  const nest = (levels) => `<kml>${'<Folder>'.repeat(levels)}${'</Folder>'.repeat(levels)}</kml>`;
  expect((await read(nest(255))).format).toBe('kml');
  await expect(read(nest(256))).rejects.toMatchObject({ code: 'files:tooDeep' });
});

it('lists all attributes, whatever was looked up before', () => {
  const element = newElement('a', [], { id: '1', name: '2' });
  expect(attributeOf(element, 'id')).toBe('1');
  expect(Object.fromEntries(listAttributes(element))).toEqual({ id: '1', name: '2' });
});
