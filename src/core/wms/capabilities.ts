import { XMLParser } from 'fast-xml-parser';

import type { WmsCatalog, WmsLayer } from './wmsSource';

/** Web Mercator's official code, then those it had before. */
const MERCATOR_CODES = ['EPSG:3857', 'EPSG:900913', 'EPSG:102100', 'EPSG:3785', 'EPSG:102113'];
const IMAGE_FORMATS = ['image/png', 'image/gif', 'image/jpeg'];
/** The parser accepts a document that was cut short, which would list only some of the layers. */
const ROOT_END = /<\/(\w+:)?(WMS_Capabilities|WMT_MS_Capabilities)\s*>/;

type XmlElement = { [name: string]: unknown };

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'version',
  parseTagValue: false,
  removeNSPrefix: true,
  // Also decodes numeric references, such as `&#261;`.
  htmlEntities: true,
  stopNodes: ['*.Abstract', '*.KeywordList', '*.Style', '*.Dimension', '*.Extent'],
});

function childrenOf(element: unknown, name: string): unknown[] {
  return [(element as XmlElement | undefined)?.[name] ?? []].flat();
}

function textsOf(element: unknown, name: string): string[] {
  return childrenOf(element, name).filter((child) => typeof child === 'string');
}

/** A layer has its parents' projections too. One without a name is only a heading. */
function listLayers(parent: unknown, group: string | null, inherited: string[]): WmsLayer[] {
  return childrenOf(parent, 'Layer').flatMap((element) => {
    const declared = [...textsOf(element, 'CRS'), ...textsOf(element, 'SRS')].flatMap((text) =>
      text.toUpperCase().split(/\s+/),
    );
    const codes = MERCATOR_CODES.filter(
      (code) => inherited.includes(code) || declared.includes(code),
    );
    const [name = ''] = textsOf(element, 'Name');
    const title = textsOf(element, 'Title')[0]?.replace(/\s+/g, ' ') || name;
    const nested = listLayers(element, title || group, codes);
    return name ? [{ name, title, group, mercatorCode: codes[0] ?? null }, ...nested] : nested;
  });
}

function parseRoot(xml: string): XmlElement | null {
  const rootName = ROOT_END.exec(xml)?.[2];
  try {
    return rootName ? (parser.parse(xml)[rootName] ?? null) : null;
  } catch {
    return null;
  }
}

/** Reads WMS 1.1.1 and 1.3.0. Null for anything else, and for a service with no layer. */
export function readCapabilities(xml: string): WmsCatalog | null {
  const root = parseRoot(xml);
  const [capability] = childrenOf(root, 'Capability');
  const found = listLayers(capability, null, []);
  // A server may list one layer under several headings.
  const layers = [...new Map(found.map((layer) => [layer.name, layer])).values()];
  if (layers.length === 0) return null;
  const [getMap] = childrenOf(childrenOf(capability, 'Request')[0], 'GetMap');
  const offered = textsOf(getMap, 'Format');
  const formats = IMAGE_FORMATS.flatMap((type) =>
    offered.includes(type) ? [type] : offered.filter((format) => format.startsWith(type)),
  );
  return {
    version: textsOf(root, '@_version')[0] ?? '1.3.0',
    imageFormat: formats[0] ?? 'image/png',
    layers,
  };
}
