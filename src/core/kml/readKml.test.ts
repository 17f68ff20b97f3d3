import {
  html,
  kml,
  line,
  lineStyle,
  point,
  read,
  styleUrl,
  write,
} from '../document/testing/documents';

const link = (href) =>
  `<NetworkLink><name>Layer</name><Link><href>${href}</href></Link></NetworkLink>`;
const looksOf = ({ features }) => features.map(({ color, photos }) => [color, photos[0]?.blob]);

describe('links inside an archive', () => {
  it('become one document, with clashing ids and relative pictures kept apart', async () => {
    const layer = (color, more = '') =>
      kml(lineStyle('s', color) + line(html('<img src="p.jpg">') + styleUrl('#s')) + more);
    const pictures = { 'a/p.jpg': 'inner', 'p.jpg': 'outer' };
    const document = await read(kml(link('a/a.kml') + link('b.kml')), {
      'a/a.kml': layer('ff0000ff', link('../b.kml') + link('../doc.kml')),
      'b.kml': layer('ff00ff00'),
      ...pictures,
    });
    const looks = [
      ['#FF0000FF', 'inner'],
      ['#00FF00FF', 'outer'],
    ];
    expect(looksOf(document)).toEqual(looks);
    const flat = await write(document);
    expect(flat).not.toContain('NetworkLink');
    expect(looksOf(await read(flat, pictures))).toEqual(looks);
  });

  it('lend their styles, and then stay in the archive', async () => {
    const document = await read(kml(line(styleUrl('s/s.kml#a'))), {
      's/s.kml': kml(lineStyle('a')),
    });
    expect(document).toMatchObject({
      features: [{ color: '#FF0000FF' }],
      inlined: [],
      undrawn: { unlinkedFiles: 0 },
    });
  });

  it('leave no NetworkLinkControl inside a folder', async () => {
    const control = '<NetworkLinkControl><message>a--b</message></NetworkLinkControl>';
    const document = await read(kml(link('a.kml')), { 'a.kml': `<kml>${control}${point()}</kml>` });
    expect(await write(document)).toContain(`<!--${control.replace('--', '- -')}-->`);
  });

  it.each(['', 'Not found', '<gpx/>'])('stay as they are if they lead to %j', async (content) => {
    const document = await read(kml(link('a.kml') + point()), { 'a.kml': content });
    expect(await write(document)).toContain(link('a.kml'));
  });

  it('hold when the main file moves out of its folder', async () => {
    const source = kml(point(html('<img src="f/a.jpg"><img src="../b.jpg">')));
    const document = await read(source, { 'x/f/a.jpg': 'a', 'b.jpg': 'b' }, 'x/main.kml');
    expect(['x/f/a.jpg', 'b.jpg'].map(document.placeEntry)).toEqual(['f/a.jpg', 'b.jpg']);
    const again = await read(await write(document), { 'f/a.jpg': 'a', 'b.jpg': 'b' });
    expect(again.features[0].photos).toMatchObject([{ blob: 'a' }, { blob: 'b' }]);
  });
});

it('keeps and counts what it does not draw', async () => {
  const source = kml(
    `<GroundOverlay/><ScreenOverlay/><Placemark><Model/></Placemark>${link('https://example.org/a.kml')}<Placemark/>${line('', '1,1 2,99')}`,
  );
  const document = await read(source, { 'spare.kml': kml(point()) });
  expect(document.undrawn).toEqual({
    overlays: 2,
    models: 1,
    remoteLinks: 1,
    emptyPlacemarks: 1,
    badPositions: 1,
    unlinkedFiles: 1,
  });
  expect(await write(document)).toContain(source);
});

it.each([point(), `<Folder>${point()}</Folder>`, `<kml>${point()}</kml>`])(
  'gives %s a KML 2.2 root and a Document',
  async (source) => {
    expect(await write(await read(source))).toContain(
      '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    );
  },
);

it.each([
  ['<Data name="a"><displayName>A</displayName></Data>', ''],
  ['<Data name="a">007</Data>', '007'],
  ['<SchemaData><SimpleData name="n"> 4.50 </SimpleData></SchemaData>', 4.5],
  [
    '<SchemaData><SimpleData name="n">12345678901234567890</SimpleData></SchemaData>',
    '12345678901234567890',
  ],
])('reads the value in %s, and can change it', async (entry, value) => {
  const schema = '<Schema id="s"><SimpleField name="n" type="double"/></Schema>';
  const document = await read(kml(schema + point(`<ExtendedData>${entry}</ExtendedData>`)));
  const [[key, found]] = Object.entries(document.features[0].meta);
  expect(found).toBe(value);
  const again = await read(await write(document, { meta: { [key]: '<new>' } }));
  expect(again.features[0].meta).toEqual({ [key]: '<new>' });
});
