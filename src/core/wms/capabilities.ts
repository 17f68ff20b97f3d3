import { XMLParser } from 'fast-xml-parser';

import { createPace } from '../async/job';
import type { WmsCatalog, WmsLayer } from './wmsSource';

/** Web Mercator's official code, then those it had before. */
const MERCATOR_CODES = ['EPSG:3857', 'EPSG:900913', 'EPSG:102100', 'EPSG:3785', 'EPSG:102113'];
const IMAGE_FORMATS = ['image/png', 'image/gif', 'image/jpeg'];
/** The parser accepts a document that was cut short, which would list only some of the layers. */
const ROOT_END = /<\/(\w+:)?(WMS_Capabilities|WMT_MS_Capabilities)\s*>/;
/** Also matches comments and CDATA, so that tags inside them are passed over. */
const LAYER_TAG =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)|<(\/?)(?:\w+:)?Layer(?:\s[^<>]*)?>/g;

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

function parsePiece(piece: string, name: string): unknown {
  try {
    return parser.parse(piece)[name];
  } catch {
    return undefined;
  }
}

/** A layer has its parents' projections too. One without a name is only a heading. */
function readLayer(piece: string, parent: WmsLayer | undefined): WmsLayer {
  const element = parsePiece(piece, 'Layer');
  const declared = [...textsOf(element, 'CRS'), ...textsOf(element, 'SRS')].join(' ');
  const codes = [parent?.mercatorCode, ...declared.toUpperCase().split(/\s+/)];
  const [name = ''] = textsOf(element, 'Name');
  return {
    name,
    title: textsOf(element, 'Title')[0]?.replace(/\s+/g, ' ') || name,
    group: parent?.title || parent?.group || null,
    mercatorCode: MERCATOR_CODES.find((code) => codes.includes(code)) ?? null,
  };
}

/**
 * Reads WMS 1.1.1 and 1.3.0. Null for anything else, and for a service with no layer. A layer's own
 * elements come before its sublayers, so each is parsed alone and a long list never holds the screen.
 */
export async function readCapabilities(xml: string): Promise<WmsCatalog | null> {
  const rootName = ROOT_END.exec(xml)?.[2];
  if (!rootName) return null;
  const tags = [...xml.matchAll(LAYER_TAG)].filter(([, slash]) => slash !== undefined);
  const pace = createPace();
  const open: WmsLayer[] = [];
  // By name, because a server may list one layer under several headings.
  const layers = new Map<string, WmsLayer>();
  for (const [position, tag] of tags.entries()) {
    if (tag[1]) {
      open.pop();
    } else if (!tag[0].endsWith('/>')) {
      const layer = readLayer(xml.slice(tag.index, tags[position + 1]?.index), open.at(-1));
      open.push(layer);
      if (layer.name) layers.set(layer.name, layer);
      await pace();
    }
  }
  const root = parsePiece(xml.slice(0, tags[0]?.index), rootName);
  if (!root || layers.size === 0 || open.length > 0) return null;
  const [request] = childrenOf(childrenOf(root, 'Capability')[0], 'Request');
  const offered = textsOf(childrenOf(request, 'GetMap')[0], 'Format');
  const formats = IMAGE_FORMATS.flatMap((type) =>
    offered.includes(type) ? [type] : offered.filter((format) => format.startsWith(type)),
  );
  return {
    version: textsOf(root, '@_version')[0] ?? '1.3.0',
    imageFormat: formats[0] ?? 'image/png',
    layers: [...layers.values()],
  };
}
