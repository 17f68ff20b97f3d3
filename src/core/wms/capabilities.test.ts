import { readCapabilities } from './capabilities';
import { capabilitiesXml, FOREST_SERVICE, layerXml } from './testing/capabilitiesXml';
import { capabilitiesUrl, mapUrlTemplate, readServiceUrl } from './wmsUrls';

const SERVICE = 'https://maps.example/wms';
const BOX = '&WIDTH={width}&HEIGHT={height}&BBOX={minX},{minY},{maxX},{maxY}';

async function firstTemplate(xml: string): Promise<string | null> {
  const catalog = (await readCapabilities(xml))!;
  return mapUrlTemplate(SERVICE, catalog, catalog.layers[0]!);
}

describe('the layer list', () => {
  it('holds nested layers, which inherit projections, and no headings', async () => {
    expect((await readCapabilities(FOREST_SERVICE))?.layers).toEqual([
      {
        name: 'stands',
        title: 'Forest stands',
        group: 'Forest service',
        mercatorCode: 'EPSG:3857',
      },
      { name: '007', title: 'Ąžuolynai', group: 'Forest stands', mercatorCode: 'EPSG:3857' },
      { name: 'soil', title: 'Soil types', group: 'Forest service', mercatorCode: null },
    ]);
  });

  it('reads references, CDATA and missing titles, and skips comments and repeats', async () => {
    const layers = [
      layerXml('a', 'Mi&#353;kai &amp;\n   pievos'),
      layerXml('b', '<![CDATA[<b> & c]]>'),
      layerXml('c', '', '<Abstract><![CDATA[</Layer>]]></Abstract><LayerLimit>1</LayerLimit>'),
      `<!-- ${layerXml('old', 'Retired')} --><Layer opaque="1"/>`,
      layerXml('c', ''),
    ];
    const catalog = await readCapabilities(capabilitiesXml('1.3.0', layers.join('')));
    expect(catalog?.layers.map(({ title }) => title)).toEqual(['Miškai & pievos', '<b> & c', 'c']);
  });

  it('reads a document whose elements have a prefix', async () => {
    const prefixed = FOREST_SERVICE.replace(/<(\/?)(\w)/g, '<$1wms:$2');
    expect(await readCapabilities(prefixed)).toEqual(await readCapabilities(FOREST_SERVICE));
  });

  it.each([
    ['a web page', '<html><body>Welcome</body></html>'],
    ['an exception', '<ServiceExceptionReport><ServiceException/></ServiceExceptionReport>'],
    ['a document cut short', FOREST_SERVICE.slice(0, FOREST_SERVICE.indexOf('Soil'))],
    ['a service with no layer', capabilitiesXml('1.3.0', layerXml(null, 'Empty'))],
    ['unclosed layers', capabilitiesXml('1.3.0', '<Layer><Name>a</Name>'.repeat(5000))],
  ])('is missing from %s', async (_, xml) => {
    expect(await readCapabilities(xml)).toBeNull();
  });
});

describe('the map address', () => {
  it('asks a 1.3.0 service for see-through PNG in Web Mercator', async () => {
    expect(await firstTemplate(FOREST_SERVICE)).toBe(
      `${SERVICE}?SERVICE=WMS&REQUEST=GetMap&VERSION=1.3.0&LAYERS=stands&STYLES=&CRS=EPSG%3A3857&FORMAT=image%2Fpng&TRANSPARENT=TRUE${BOX}`,
    );
  });

  it('uses the words, the projection code and the format of a 1.1.1 service', async () => {
    const layer = layerXml('a&amp;b {minX}', 'Odd', '<SRS>EPSG:4326 epsg:900913</SRS>');
    expect(await firstTemplate(capabilitiesXml('1.1.1', layer, ['image/tiff', 'image/jpeg']))).toBe(
      `${SERVICE}?SERVICE=WMS&REQUEST=GetMap&VERSION=1.1.1&LAYERS=a%26b%20%7BminX%7D&STYLES=&SRS=EPSG%3A900913&FORMAT=image%2Fjpeg&TRANSPARENT=FALSE${BOX}`,
    );
  });

  it('does not exist for a layer that lacks Web Mercator', async () => {
    const layer = layerXml('a', 'A', '<SRS>EPSG:38570</SRS>');
    expect(await firstTemplate(capabilitiesXml('1.1.1', layer))).toBeNull();
  });
});

describe('a pasted address', () => {
  it('loses its request and keeps its own parameters', () => {
    const url = readServiceUrl(` ${SERVICE}?map=/a.map&Request=GetMap&service=WMS&bbox=1#top `)!;
    expect(capabilitiesUrl(url)).toBe(
      `${SERVICE}?map=%2Fa.map&SERVICE=WMS&REQUEST=GetCapabilities&VERSION=1.3.0`,
    );
    expect(readServiceUrl(`${SERVICE}?`)).toBe(SERVICE);
  });

  it.each(['', 'maps.example', 'ftp://maps.example', 'https://', 'https://a b', 'https://[x'])(
    'is refused if it is "%s"',
    (text) => expect(readServiceUrl(text)).toBeNull(),
  );
});
