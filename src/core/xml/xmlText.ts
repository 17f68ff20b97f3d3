import { decodeXML } from 'entities/decode';

/** What XML 1.0 allows nowhere, as the inside of a character class. */
export const FORBIDDEN_CHARACTERS = '\\x00-\\x08\\x0B\\x0C\\x0E-\\x1F\\uFFFE\\uFFFF';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const UNWRITABLE = new RegExp(
  `([\\uD800-\\uDBFF][\\uDC00-\\uDFFF])|[\\uD800-\\uDFFF${FORBIDDEN_CHARACTERS}]`,
  'g',
);
const SECTION_OR_TEXT = /<!\[CDATA\[([^]*?)\]\]>|<!--[^]*?-->|<\?[^]*?\?>|([^<]+)/g;

const escapeCharacter = (character: string): string =>
  ESCAPES[character] ?? `&#${character.charCodeAt(0)};`;

function escapeMatches(text: string, pattern: RegExp): string {
  return text.replace(UNWRITABLE, '$1').replace(pattern, escapeCharacter);
}

/** Spaces at either end are escaped too, since readers trim them. Control characters are dropped. */
export function encodeText(text: string): string {
  return escapeMatches(text, /[&<>\r]|^\s|\s$/g);
}

export function encodeAttribute(text: string): string {
  return escapeMatches(text, /[&<>"\r\n\t]/g);
}

/** The text that well-formed character data stands for, without the padding around it. */
export function decodeText(raw: string): string {
  // On Hermes, `includes` and `split` pass over a coordinate list many times faster than a pattern.
  const text = (
    raw.includes('\r') ? raw.split('\r\n').join('\n').replaceAll('\r', '\n') : raw
  ).trim();
  if (!text.includes('<')) return text.includes('&') ? decodeXML(text) : text;
  // Nearly always one CDATA section, which may be megabytes long.
  if (text.startsWith('<![CDATA[') && text.indexOf(']]>') === text.length - 3) {
    return text.slice(9, -3).trim();
  }
  return text
    .replace(SECTION_OR_TEXT, (_, data?: string, plain?: string) => data ?? decodeXML(plain ?? ''))
    .trim();
}

export function decodeAttribute(raw: string): string {
  return raw.includes('&') ? decodeXML(raw) : raw;
}
