import { XMLParser, type XMLMetaData } from 'fast-xml-parser';
import { LRUCache } from 'lru-cache';

import { READ_LIMITS } from '../document/readErrors';
import { FORBIDDEN_CHARACTERS } from './xmlText';
import { localNameOf, type XmlElement, type XmlNode } from './xmlTree';

/** Stands in a skeleton for a text or an attribute's value. No XML can hold this character. */
export const SLOT = '\u0001';

/** What fills a slot: source text, or a long run of elements that were built one by one. */
export type SlotValue = string | XmlNode[];

/** In a list of values, the whole text and the space before the element come first. */
export const FIRST_SLOT = 2;

interface Mould {
  name: string;
  tag: string;
  /** The attributes' text, cut at the slots. */
  head: string[];
  children: (Mould | string)[];
  end: string;
}

type ParsedNode = Record<string, ParsedNode[]> & Record<symbol, Required<XMLMetaData>>;

const METADATA = XMLParser.getMetaDataSymbol() as symbol;
const TAG_KEY = 'element';

const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: READ_LIMITS.nestingLevels,
  // Names are taken from the skeleton. The parser would refuse some, such as `constructor`.
  transformTagName: (name) => (name.endsWith('/') ? `${TAG_KEY}/` : TAG_KEY),
});

const PLAIN = `[^<&\\]${FORBIDDEN_CHARACTERS}]*`;
const ENTITY = '&(?:amp|lt|gt|quot|apos);';
const LONE_BRACKET = '\\](?!\\]>)';
const IN_CDATA = `[^\\]${FORBIDDEN_CHARACTERS}]*`;
const CDATA = `<!\\[CDATA\\[${IN_CDATA}(?:${LONE_BRACKET}${IN_CDATA})*\\]\\]>`;
const TEXT_SLOT = `(${PLAIN}(?:(?:${ENTITY}|${CDATA}|${LONE_BRACKET})${PLAIN})*)`;

function slotPattern(quote: string): string {
  return quote === '>' ? TEXT_SLOT : `([^${quote}<&\\]${FORBIDDEN_CHARACTERS}]*)`;
}

function mouldOf(node: ParsedNode, skeleton: string): Mould {
  const { startIndex, endIndex } = node[METADATA]!;
  let at = skeleton.indexOf('>', startIndex) + 1;
  const [, tag = '', head = ''] = /^<([^\s/>]+)([^]*?)\/?>$/.exec(skeleton.slice(startIndex, at))!;
  const children: Mould['children'] = [];
  const takeTextUpTo = (index: number): void => {
    if (index > at) children.push(skeleton.slice(at, index));
  };
  for (const child of node[TAG_KEY]!) {
    if (!child[TAG_KEY]) continue;
    takeTextUpTo(child[METADATA]!.startIndex);
    children.push(mouldOf(child, skeleton));
    at = child[METADATA]!.endIndex;
  }
  const endStart = at === endIndex ? at : skeleton.lastIndexOf('<', endIndex - 1);
  takeTextUpTo(endStart);
  const end = skeleton.slice(endStart, endIndex);
  return { name: localNameOf(tag), tag, head: head.split(SLOT), children, end };
}

/**
 * The structure of an element whose texts and attribute values were lifted out. Exporters write
 * thousands of placemarks or track points alike, so each skeleton is parsed only once.
 */
export class ElementLayout {
  readonly name: string;
  private readonly mould: Mould;
  private pattern: RegExp | undefined;
  private slot = 0;

  constructor(private readonly skeleton: string) {
    this.mould = mouldOf((parser.parse(skeleton) as ParsedNode[])[0]!, skeleton);
    this.name = this.mould.name;
  }

  /** The values of a well-formed element of this layout, if one follows at `offset`. */
  match(text: string, offset: number): RegExpExecArray | null {
    this.pattern ??= new RegExp(
      `([ \\t\\r\\n]*)${this.skeleton
        .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
        .replace(new RegExp(`(.)${SLOT}`, 'g'), (_, mark: string) => mark + slotPattern(mark))}`,
      'y',
    );
    this.pattern.lastIndex = offset;
    return this.pattern.exec(text);
  }

  build(values: readonly SlotValue[]): XmlElement {
    this.slot = FIRST_SLOT;
    return this.cast(this.mould, values);
  }

  private cast(mould: Mould, values: readonly SlotValue[]): XmlElement {
    let head = mould.head[0]!;
    for (let i = 1; i < mould.head.length; i++) {
      head += (values[this.slot++] as string) + mould.head[i];
    }
    let children: XmlNode[] = [];
    const parts = mould.children;
    for (let i = 0; i < parts.length; i++) {
      const part = parts[i]!;
      if (typeof part !== 'string') children.push(this.cast(part, values));
      else if (part !== SLOT) children.push(part);
      else {
        const value = values[this.slot++]!;
        if (typeof value === 'string') children.push(value);
        else children = children.concat(value);
      }
    }
    return { name: mould.name, tag: mould.tag, head, children, end: mould.end };
  }
}

const layouts = new LRUCache<string, ElementLayout>({
  maxSize: 500_000,
  sizeCalculation: (_, skeleton) => skeleton.length,
});

export function layoutOf(skeleton: string): { layout: ElementLayout; seenBefore: boolean } {
  const known = layouts.get(skeleton);
  if (known) return { layout: known, seenBefore: true };
  const layout = new ElementLayout(skeleton);
  layouts.set(skeleton, layout);
  return { layout, seenBefore: false };
}
