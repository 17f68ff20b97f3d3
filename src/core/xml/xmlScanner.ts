import { READ_LIMITS, refuseFile } from '../document/readErrors';
import { layoutOf, SLOT, type ElementLayout, type SlotValue } from './elementLayout';
import { SkeletonWriter } from './skeletonWriter';
import { blankForbidden, TextMender } from './textMender';
import { localNameOf, prefixOf, type XmlElement } from './xmlTree';

export interface ScanRules {
  /** Elements whose children are reported one by one. Any other element is reported whole. */
  containers: ReadonlySet<string>;
  /** Whether a document may start with this element. */
  isRoot(name: string): boolean;
  mendNamespace(uri: string): string;
}

/** `gap` is the text and the comments before the event. */
export interface WholeElement {
  kind: 'whole';
  gap: string;
  source: string;
  layout: ElementLayout;
  values: readonly SlotValue[];
}

export type XmlEvent = WholeElement | { kind: 'open' | 'close'; gap: string; element: XmlElement };

/** Broken structure, this many characters into the text. */
export class XmlFault extends Error {
  constructor(readonly offset: number) {
    super(`Malformed XML at character ${offset}`);
  }
}

const LETTER = 'A-Za-z_\\xC0-\\xD6\\xD8-\\xF6\\xF8-\\u02FF\\u0370-\\u1FFF\\u3001-\\uD7FF';
const WORD = `[${LETTER}][${LETTER}\\d.\\-\\xB7\\u0300-\\u036F]*`;
const NAME = `${WORD}(?::${WORD})?`;
const SPACE = '[ \\t\\r\\n]';
const START_TAG = new RegExp(
  `<(${NAME})((?:${SPACE}+${NAME}${SPACE}*=${SPACE}*(?:"[^"<]*"|'[^'<]*'))*${SPACE}*)(/?)>`,
  'y',
);
const END_TAG = new RegExp(`</(${NAME})${SPACE}*>`, 'y');
const ATTRIBUTE = /(\s+([^\s=]+)\s*=\s*)("[^"]*"|'[^']*')/y;
const SECTION_START = new RegExp(`<!\\[CDATA\\[|<!--|<\\?(${WORD})(?=${SPACE}|\\?>)`, 'y');
const DOCTYPE = /<!DOCTYPE[^[>]*(?:\[[^]*?\]\s*)?>/iy;

/** The scanner waits for this much text, so that most elements are seen whole. */
const LOOKAHEAD = 24 * 1024;
const MAX_TAG_LENGTH = 2 ** 20;
const MAX_ENTITY_NAME = 64;
const RECENT_LAYOUTS = 6;

/**
 * Cuts a stream of XML into containers and whole elements, checks that it is well-formed, and mends
 * what is odd but readable. All the text that it reports is well-formed.
 */
export class XmlScanner {
  /** Prefixes that the text uses without declaring them. */
  readonly undeclared = new Set<string>();
  /** Text since the last event; at the end, what follows the root. */
  gap = '';
  private text = '';
  private at = 0;
  private dropped = 0;
  private hasRoot = false;
  /** What ends the comment, CDATA section or instruction being scanned. */
  private sectionEnd = '';
  private inDeclaration = false;
  private events: XmlEvent[] = [];
  private whole: { writer: SkeletonWriter; gap: string } | null = null;
  private recent: ElementLayout[] = [];
  private readonly tags: string[] = [];
  private readonly containers: XmlElement[] = [];
  private readonly prefixes = [{ prefix: 'xml:', depth: -1 }];
  private readonly mender = new TextMender();

  constructor(
    private readonly rules: ScanRules,
    private readonly outerDepth = 0,
  ) {}

  feed(piece: string, isLast: boolean): XmlEvent[] {
    this.dropped += this.at;
    this.text = this.text.slice(this.at) + piece;
    this.at = 0;
    this.events = [];
    const stop = this.text.length - (isLast ? 0 : LOOKAHEAD);
    while (this.at < stop && this.advance(isLast));
    if (isLast && !this.hasRoot) throw refuseFile(this.gap.trim() ? 'otherType' : 'empty');
    if (isLast && (this.tags.length > 0 || this.sectionEnd)) throw this.fault();
    return this.events;
  }

  private fault(): Error {
    const name = /^<(?:\w+:)?(\w+)/.exec(this.text.slice(this.at, this.at + 100))?.[1] ?? '';
    if (!this.hasRoot && !this.rules.isRoot(name)) return refuseFile('otherType');
    return new XmlFault(this.dropped + this.at);
  }

  /** False if it needs more text. */
  private advance(isLast: boolean): boolean {
    if (this.sectionEnd) return this.scanSection(isLast);
    if (!this.whole && this.tags.length > 0 && this.matchRecent()) return true;
    const { text, at } = this;
    if (text[at] !== '<') return this.scanText(isLast);
    const mark = text[at + 1];
    if (mark === '!' || mark === '?' ? this.scanMarkup() : this.scanTag(mark === '/')) return true;
    if (isLast || text.length - at > MAX_TAG_LENGTH) throw this.fault();
    return false;
  }

  private matchRecent(): boolean {
    const { recent } = this;
    for (let i = 0; i < recent.length; i++) {
      const layout = recent[i]!;
      const values = layout.match(this.text, this.at);
      if (!values) continue;
      const space = values[1]!;
      const source = space ? values[0].slice(space.length) : values[0];
      this.events.push({ kind: 'whole', gap: this.gap + space, source, layout, values });
      this.gap = '';
      this.at += values[0].length;
      if (i > 0) recent.unshift(...recent.splice(i, 1));
      return true;
    }
    return false;
  }

  private scanText(isLast: boolean): boolean {
    const { text, at } = this;
    let end = text.indexOf('<', at);
    if (end < 0 && isLast) end = text.length;
    else if (end < 0) {
      // Stop short of anything that the next piece may complete: an entity, a pair, `]]>`.
      end = text.length - MAX_ENTITY_NAME;
      end -= /(?:&[^&]*){1,2}$|\]{1,2}$|$/.exec(text.slice(end - MAX_ENTITY_NAME, end))![0].length;
    }
    const raw = text.slice(at, end);
    if (this.tags.length > 0) this.gap += this.mender.mend(raw);
    else {
      const stray = blankForbidden(raw).search(/[^\s]/);
      if (stray >= 0) {
        this.at += stray;
        throw this.fault();
      }
      this.gap += raw.replace(/[^ \t\r\n]/g, '');
    }
    this.at = end;
    return true;
  }

  private scanMarkup(): boolean {
    SECTION_START.lastIndex = DOCTYPE.lastIndex = this.at;
    const section = SECTION_START.exec(this.text);
    if (section) {
      const [start, target] = section;
      this.inDeclaration = target?.toLowerCase() === 'xml';
      this.sectionEnd = target ? '?>' : start === '<!--' ? '-->' : ']]>';
      if (this.inDeclaration ? this.hasRoot : this.sectionEnd === ']]>' && this.tags.length === 0) {
        throw this.fault();
      }
      this.gap = this.inDeclaration ? this.gap.trim() : this.gap + start;
      this.at += start.length;
      return true;
    }
    const doctype = this.hasRoot ? null : DOCTYPE.exec(this.text);
    if (!doctype) return false;
    this.mender.define(doctype[0]);
    this.at += doctype[0].length;
    return true;
  }

  private scanSection(isLast: boolean): boolean {
    const { text, at, sectionEnd } = this;
    let end = text.indexOf(sectionEnd, at);
    const isClosed = end >= 0;
    if (!isClosed) end = isLast ? text.length : text.length - sectionEnd.length;
    let body = blankForbidden(text.slice(at, end));
    if (sectionEnd === '-->') {
      const beforeDash = text[end] === '-' ? /-(?=-|$)/g : /-(?=-)/g;
      body = body.replace(beforeDash, '- ');
    }
    if (!this.inDeclaration) this.gap += isClosed ? body + sectionEnd : body;
    this.at = isClosed ? end + sectionEnd.length : end;
    if (isClosed) this.sectionEnd = '';
    return true;
  }

  private scanTag(isEnd: boolean): boolean {
    const pattern = isEnd ? END_TAG : START_TAG;
    pattern.lastIndex = this.at;
    const found = pattern.exec(this.text);
    if (!found) return false;
    if (isEnd) this.closeElement(found[1]!, found[0]);
    else {
      this.openElement(found[1]!, found[2]!, found[3] ? '/>' : '>');
      if (found[3]) this.closeElement(found[1]!, '');
    }
    this.at += found[0].length;
    return true;
  }

  private takeGap(): string {
    const { gap } = this;
    this.gap = '';
    return gap;
  }

  private openElement(tag: string, attributes: string, bracket: string): void {
    if (this.tags.length === 0) {
      if (this.hasRoot || !this.rules.isRoot(localNameOf(tag))) throw this.fault();
      this.hasRoot = true;
    }
    if (this.tags.push(tag) + this.outerDepth > READ_LIMITS.nestingLevels) {
      throw refuseFile('tooDeep');
    }
    const values: string[] = [];
    const [head, slotted] = attributes ? this.liftAttributes(attributes, values) : ['', ''];
    this.notePrefix(tag);

    if (this.whole) {
      if (this.gap) this.whole.writer.addText(this.takeGap());
    } else if (this.rules.containers.has(localNameOf(tag))) {
      const element = { name: localNameOf(tag), tag, head, children: [], end: '' };
      this.containers.push(element);
      this.events.push({ kind: 'open', gap: this.takeGap(), element });
      return;
    } else this.whole = { writer: new SkeletonWriter(), gap: this.takeGap() };
    this.whole.writer.addStartTag(
      `<${tag}${head}${bracket}`,
      `<${tag}${slotted}${bracket}`,
      values,
    );
  }

  /** The mended attributes, and the same with slots for their values. Namespaces are structure. */
  private liftAttributes(attributes: string, values: string[]): [string, string] {
    const names = new Set<string>();
    let head = '';
    let slotted = '';
    let end = 0;
    ATTRIBUTE.lastIndex = 0;
    for (let found; (found = ATTRIBUTE.exec(attributes)); end += found[0].length) {
      const name = found[2]!;
      const quote = found[3]![0]!;
      if (names.has(name)) throw this.fault();
      names.add(name);
      let value = this.mender.mend(found[3]!.slice(1, -1));
      const isNamespace = name === 'xmlns' || name.startsWith('xmlns:');
      if (isNamespace) {
        value = this.rules.mendNamespace(value).replace(/>/g, '&gt;');
        this.prefixes.push({ prefix: `${name.slice(6)}:`, depth: this.tags.length });
      } else values.push(value);
      head += found[1] + quote + value + quote;
      slotted += found[1] + quote + (isNamespace ? value : SLOT) + quote;
    }
    names.forEach((name) => this.notePrefix(name));
    return [head + attributes.slice(end), slotted + attributes.slice(end)];
  }

  private notePrefix(name: string): void {
    const prefix = prefixOf(name);
    if (prefix && prefix !== 'xmlns:' && !this.prefixes.some((known) => known.prefix === prefix)) {
      this.undeclared.add(prefix.slice(0, -1));
    }
  }

  private closeElement(tag: string, spelled: string): void {
    if (this.tags.pop() !== tag) throw this.fault();
    while (this.prefixes[this.prefixes.length - 1]!.depth > this.tags.length) {
      this.prefixes.pop();
      // A layout was checked against the prefixes of its time.
      if (!this.whole) this.recent = [];
    }
    if (!this.whole) {
      const element = { ...this.containers.pop()!, end: spelled || `</${tag}>` };
      this.events.push({ kind: 'close', gap: this.takeGap(), element });
      return;
    }
    const { writer, gap } = this.whole;
    if (this.gap) writer.addText(this.takeGap());
    writer.addEndTag(spelled);
    if (!writer.isDone) return;
    this.whole = null;
    const { layout, seenBefore } = layoutOf(writer.skeleton);
    this.events.push({ kind: 'whole', gap, source: writer.source, layout, values: writer.values });
    if (seenBefore && writer.isWhole && !this.recent.includes(layout)) {
      this.recent = [layout, ...this.recent.slice(0, RECENT_LAYOUTS - 1)];
    }
  }
}
