import type { DocumentFrame } from '../document/documentTypes';
import type { MetaField } from '../model/library';
import { encodeText } from '../xml/xmlText';

export const KML_NAMESPACE = 'http://www.opengis.net/kml/2.2';
export const GX_NAMESPACE = 'http://www.google.com/kml/ext/2.2';

const USUAL_NAMESPACES = new Map([
  ['kml', KML_NAMESPACE],
  ['gx', GX_NAMESPACE],
  ['atom', 'http://www.w3.org/2005/Atom'],
  ['xal', 'urn:oasis:names:tc:ciq:xsdschema:xAL:2.0'],
  ['xsi', 'http://www.w3.org/2001/XMLSchema-instance'],
]);

/** For a prefix that a file uses without declaring it. */
export function guessNamespace(prefix: string): string {
  return USUAL_NAMESPACES.get(prefix) ?? `urn:undeclared:${encodeURIComponent(prefix)}`;
}

/**
 * In a document's stored text, a number between two of these stands for the Schema of that index,
 * and nothing between them for the place where a first Schema would go. No XML holds the character.
 */
export const SCHEMA_MARK = '\u0001';

/** A KML document without its placemarks and the text that leads up to each. */
export interface KmlFrame {
  /** All after the XML declaration, up to the end of the root's start tag. */
  opening: string;
  /** The text after the last placemark, cut where added ones go. */
  closing: [string, string];
  /** Of the KML elements, with its colon. */
  prefix: string;
  /** The prefixes that the root and the folders declare. */
  namespaces: [prefix: string, uri: string][];
  styles: [id: string, source: string][];
  /** Ids that more than one style bears. Each placemark took the latest before it. */
  reusedStyleIds: string[];
  schemas: string[];
  /** Whether one of them lies in the Document that added placemarks go to. */
  hasHomeSchema: boolean;
  /** As they were read, so that the writer sees what the user changed. */
  fields: MetaField[];
}

export function unpackFrame(frame: DocumentFrame | null, name = ''): KmlFrame {
  if (frame !== null) return JSON.parse(frame) as KmlFrame;
  const title = name ? `\n<name>${encodeText(name)}</name>` : '';
  return {
    opening: `\n<kml xmlns="${KML_NAMESPACE}">\n<Document>${title}${SCHEMA_MARK}${SCHEMA_MARK}`,
    closing: ['', '\n</Document>\n</kml>\n'],
    prefix: '',
    namespaces: [],
    styles: [],
    reusedStyleIds: [],
    schemas: [],
    hasHomeSchema: false,
    fields: [],
  };
}
