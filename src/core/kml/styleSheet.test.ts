import {
  kml,
  line,
  lineStyle,
  point,
  polygon,
  read,
  styleUrl,
  write,
} from '../document/testing/documents';
import { createCarrier } from './carryPlacemark';

const RED = '#FF0000FF';
const pair = (key, inside) => `<Pair><key>${key}</key>${inside}</Pair>`;
const map = (inside) =>
  `<StyleMap id="m">${pair('highlight', lineStyle('h', 'ff00ff00'))}${pair('normal', inside)}</StyleMap>`;
const fill = (inside) =>
  `<Style><LineStyle><color>ff0000ff</color></LineStyle><PolyStyle>${inside}</PolyStyle></Style>`;
const icon = (name) =>
  `<Style><IconStyle><Icon><href>http://maps.google.com/mapfiles/kml/${name}.png</href></Icon></IconStyle></Style>`;

const STYLED = [
  ['an id written with #', lineStyle('#a') + line(styleUrl('#a'))],
  ['a percent-encoded id', lineStyle('ą b') + line(styleUrl('#%C4%85%20b'))],
  ['an address that names its own file', lineStyle('a') + line(styleUrl('doc.kml#a'))],
  ['a map whose style comes last', map(styleUrl('#a')) + line(styleUrl('#m')) + lineStyle('a')],
  ['an inline map', lineStyle('a', 'ff00ff00') + line(styleUrl('#a') + map(lineStyle('n')))],
  ['a style over a map', map(lineStyle('n', 'ff00ff00')) + line(styleUrl('#m') + lineStyle('o'))],
  ['a map that leads to itself', map(styleUrl('#m') + lineStyle('n')) + line(styleUrl('#m'))],
  [
    'a cascading style',
    `<gx:CascadingStyle kml:id="c">${styleUrl('https://example.org/a.kml#b')}${lineStyle('i')}</gx:CascadingStyle>${line(styleUrl('#c'))}`,
  ],
  ['an outline without fill', polygon(fill('<color>ff00ff00</color><fill>0</fill>'))],
  ['an outline around a clear fill', polygon(fill('<color>00f0f0f0</color>'))],
];

describe.each(STYLED)('%s', (_, body) => {
  it('gives the colour', async () => {
    expect((await read(kml(body))).features[0].color).toBe(RED);
  });

  it('is recoloured without touching the features that share it', async () => {
    const edited = await write(await read(kml(body + body)), { color: '#12AB3480' });
    expect((await read(edited)).features.map(({ color }) => color)).toEqual(['#12AB3480', RED]);
  });

  it('travels with its placemark to a file that uses the same ids', async () => {
    const { frame, features, attachments } = await read(kml(body));
    const { source } = createCarrier(frame, attachments, (path) => path)(features[0].source);
    const rivals = ['a', 'c', 'm'].map((id) => lineStyle(id, 'ffffffff')).join('');
    expect(source).not.toMatch(/\bid=/);
    expect((await read(kml(rivals + source))).features[0].color).toBe(RED);
  });
});

it("reads Google Earth's stock pictures as a colour or a built-in icon", async () => {
  const { features } = await read(
    kml(point(icon('paddle/grn-circle')) + point(icon('shapes/flag'))),
  );
  expect(features).toMatchObject([
    { color: '#2FB344FF', iconId: null },
    { iconId: 'builtin:flag' },
  ]);
});

it('swaps a painted pin for the white one, which Google Earth tints truly', async () => {
  const document = await read(kml(point(icon('pushpin/ylw-pushpin'))));
  expect(await write(document, { color: RED })).toContain('pushpin/wht-pushpin.png');
});

it("declares a carried placemark's prefixes as its old file did", async () => {
  const body = `<Folder xmlns:f="urn:forest">${point('<ExtendedData><f:age>4</f:age></ExtendedData>')}</Folder>`;
  const { frame, features, attachments } = await read(kml(body));
  const { source } = createCarrier(frame, attachments, (path) => path)(features[0].source);
  expect(source).toContain('<Placemark xmlns:f="urn:forest">');
});
