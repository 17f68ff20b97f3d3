import { decodeHTMLStrict } from 'entities/decode';

import { refuseFile } from '../document/readErrors';
import { encodeAttribute, FORBIDDEN_CHARACTERS } from './xmlText';

const MAX_ENTITY_LENGTH = 100_000;
const MAX_EXPANDED_LENGTH = 8_000_000;
const MAX_ENTITY_DEPTH = 32;

const FORBIDDEN = new RegExp(`[${FORBIDDEN_CHARACTERS}]`, 'g');
const SUSPECT = new RegExp(`[&\\]${FORBIDDEN_CHARACTERS}]`);
const ODDITY =
  /&#(5[56]\d{3}|x[dD][89abAB]\w\w);&#(5[67]\d{3}|x[dD][c-fC-F]\w\w);|&#(\d+|x[\da-fA-F]+);|&(?!(?:amp|lt|gt|quot|apos);)(?:([\w.:-]+);)?|\]\]>/g;
const ENTITY_DEFINITION = /<!ENTITY\s+([\w.:-]+)\s+(?:"([^"]*)"|'([^']*)')\s*>/g;

const codeOf = (digits: string): number => Number(digits[0] === 'x' ? `0${digits}` : digits);

function isXmlCharacter(code: number): boolean {
  if (code < 0x20) return code === 9 || code === 10 || code === 13;
  return code < 0xd800 || (code >= 0xe000 && code < 0xfffe) || (code > 0xffff && code <= 0x10ffff);
}

export function blankForbidden(text: string): string {
  return text.replace(FORBIDDEN, ' ');
}

/**
 * Makes odd but readable character data well-formed: bare ampersands, HTML's and the document's own
 * entities, control characters, and emoji that Android wrote as two references.
 */
export class TextMender {
  private readonly definitions = new Map<string, string>();
  private expandedLength = 0;
  private depth = 0;

  /** Learns a DOCTYPE's internal entities. External ones are never fetched, and stay as text. */
  define(doctype: string): void {
    for (const [, name, double, single] of doctype.matchAll(ENTITY_DEFINITION)) {
      if (!this.definitions.has(name!)) this.definitions.set(name!, double ?? single!);
    }
  }

  mend(text: string): string {
    if (!SUSPECT.test(text)) return text;
    return blankForbidden(text).replace(
      ODDITY,
      (found, high?: string, low?: string, digits?: string, name?: string) => {
        if (high && low) {
          const isPair = codeOf(high) >> 10 === 0x36 && codeOf(low) >> 10 === 0x37;
          if (isPair) return String.fromCharCode(codeOf(high), codeOf(low));
          return this.mend(`&#${high};`) + this.mend(`&#${low};`);
        }
        if (digits) return isXmlCharacter(codeOf(digits)) ? found : ' ';
        if (name) return this.expand(name);
        return found === '&' ? '&amp;' : ']]&gt;';
      },
    );
  }

  private expand(name: string): string {
    const definition = this.definitions.get(name);
    if (definition === undefined) {
      return encodeAttribute(decodeHTMLStrict(`&${name};`)).replace(/'/g, '&apos;');
    }
    // Every reference counts, so that entities which expand to nothing cannot run away either.
    this.expandedLength += definition.length + 64;
    if (++this.depth > MAX_ENTITY_DEPTH || this.expandedLength > MAX_EXPANDED_LENGTH) {
      throw refuseFile('runawayEntities');
    }
    const text = this.mend(definition.replace(/[<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`));
    if (text.length > MAX_ENTITY_LENGTH) throw refuseFile('runawayEntities');
    this.depth--;
    return text;
  }
}
