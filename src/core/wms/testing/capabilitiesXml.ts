export function layerXml(name: string | null, title: string, inside = ''): string {
  return `<Layer queryable="0">${name === null ? '' : `<Name>${name}</Name>`}
    <Title>${title}</Title>
    <Style><Name>default</Name><Title>Default style</Title></Style>${inside}</Layer>`;
}

export function capabilitiesXml(
  version: '1.1.1' | '1.3.0',
  layers: string,
  formats = ['image/jpeg', 'image/png'],
): string {
  const old = version === '1.1.1';
  const root = old ? 'WMT_MS_Capabilities' : 'WMS_Capabilities';
  const doctype = `<!DOCTYPE ${root} SYSTEM "capabilities.dtd" [
    <!ELEMENT VendorSpecificCapabilities EMPTY> ]>`;
  return `${old ? doctype : ''}
    <${root} version="${version}" ${old ? '' : 'xmlns="http://www.opengis.net/wms"'}>
      <Service><Name>WMS</Name><Title>Test service</Title></Service>
      <Capability>
        <Request><GetMap>${formats.map((type) => `<Format>${type}</Format>`).join('')}</GetMap></Request>
        ${layers}
      </Capability>
    </${root}>`;
}

/** Three layers under one heading. The last lacks Web Mercator. */
export const FOREST_SERVICE = capabilitiesXml(
  '1.3.0',
  layerXml(
    null,
    'Forest service',
    '<CRS>EPSG:3346</CRS>' +
      layerXml('stands', 'Forest stands', `<CRS>EPSG:3857</CRS>${layerXml('007', 'Ąžuolynai')}`) +
      layerXml('soil', 'Soil types'),
  ),
);
