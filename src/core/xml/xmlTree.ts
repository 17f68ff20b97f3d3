import { runAtOnce, type Steps } from './steps';
import { decodeAttribute, decodeText, encodeAttribute, encodeText } from './xmlText';

/** An element that remembers exactly how it was spelled. */
export interface XmlElement {
  /** Without the prefix. */
  name: string;
  /** With the prefix. Empty on a new element, which takes the prefix that it is written with. */
  tag: string;
  /** The start tag's text after the name: its attributes. */
  head: string;
  children: XmlNode[];
  /** The end tag. Empty if there was none. */
  end: string;
}

/** A string is source text: entities, CDATA sections and comments are as written. */
export type XmlNode = XmlElement | string;

const NODES_PER_STEP = 5000;
const ATTRIBUTE = /\s([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;

export function localNameOf(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1);
}

/** With its colon, or empty. */
export function prefixOf(tag: string): string {
  return tag.slice(0, tag.indexOf(':') + 1);
}

export function childElements(parent: XmlElement | undefined, name?: string): XmlElement[] {
  const found: XmlElement[] = [];
  const children = parent?.children ?? [];
  for (let i = 0; i < children.length; i++) {
    const child = children[i]!;
    if (typeof child !== 'string' && (name === undefined || child.name === name)) found.push(child);
  }
  return found;
}

export function childNamed(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  if (!parent) return undefined;
  const { children } = parent;
  for (let i = 0; i < children.length; i++) {
    const child = children[i]!;
    if (typeof child !== 'string' && child.name === name) return child;
  }
  return undefined;
}

/** Visits an element and all below it, parents first. */
export function visitElements(
  element: XmlElement,
  visit: (element: XmlElement, parent: XmlElement | undefined) => void,
  parent?: XmlElement,
): void {
  visit(element, parent);
  for (const child of childElements(element)) visitElements(child, visit, element);
}

/** Markup inside the element stays markup, as a description's unescaped HTML needs. */
export function contentOf(element: XmlElement | undefined): string {
  if (!element) return '';
  const { children } = element;
  if (children.length === 1 && typeof children[0] === 'string') return decodeText(children[0]);
  if (children.every((child) => typeof child === 'string')) return decodeText(children.join(''));
  return children
    .map((child) => spellNode(child))
    .join('')
    .replace(/<!\[CDATA\[|\]\]>/g, '')
    .trim();
}

export function childText(parent: XmlElement | undefined, name: string): string {
  return contentOf(childNamed(parent, name));
}

export function setContent(element: XmlElement, text: string): void {
  element.children = [encodeText(text)];
}

/** Finds an attribute by its name, with or without a prefix. */
export function attributeOf(element: XmlElement, name: string): string | undefined {
  ATTRIBUTE.lastIndex = 0;
  for (let found; (found = ATTRIBUTE.exec(element.head));) {
    if (found[1] === name || localNameOf(found[1]!) === name) {
      return decodeAttribute(found[2] ?? found[3]!);
    }
  }
  return undefined;
}

export function listAttributes(element: XmlElement): [name: string, value: string][] {
  // `matchAll` starts where the pattern last stopped.
  ATTRIBUTE.lastIndex = 0;
  return Array.from(element.head.matchAll(ATTRIBUTE), (found) => [
    found[1]!,
    decodeAttribute(found[2] ?? found[3]!),
  ]);
}

/** Sets the attribute of exactly this name. Null removes it. */
export function setAttribute(element: XmlElement, name: string, value: string | null): void {
  let spelled = value === null ? '' : ` ${name}="${encodeAttribute(value)}"`;
  element.head = element.head.replace(ATTRIBUTE, (whole, found: string) => {
    if (found !== name) return whole;
    const replacement = spelled;
    spelled = '';
    return replacement;
  });
  element.head += spelled;
}

export function newElement(
  tag: string,
  content: string | XmlNode[] = [],
  attributes: Record<string, string> = {},
): XmlElement {
  return {
    name: localNameOf(tag),
    tag: tag.includes(':') ? tag : '',
    head: Object.entries(attributes)
      .map(([name, value]) => ` ${name}="${encodeAttribute(value)}"`)
      .join(''),
    children: typeof content === 'string' ? [encodeText(content)] : content,
    end: '',
  };
}

export function cloneElement(element: XmlElement): XmlElement {
  const children = element.children.map((child) =>
    typeof child === 'string' ? child : cloneElement(child),
  );
  return { ...element, children };
}

export function removeChildren(parent: XmlElement, doomed: (child: XmlElement) => boolean): void {
  parent.children = parent.children.filter((child) => typeof child === 'string' || !doomed(child));
}

export function spellStartTag(element: XmlElement): string {
  return `<${element.tag}${element.head}>`;
}

/** The element's source text. `prefix` goes on new elements. */
export function* spellInSteps(root: XmlElement, prefix = ''): Steps<string> {
  const open = [{ children: [root] as XmlNode[], next: 0, end: '' }];
  let text = '';
  for (spellSome(); open.length > 0; spellSome()) yield;
  return text;

  function spellSome(): void {
    const pieces: string[] = [];
    while (open.length > 0 && pieces.length < NODES_PER_STEP) {
      const parent = open[open.length - 1]!;
      const node = parent.children[parent.next++];
      if (node === undefined) pieces.push(open.pop()!.end);
      else if (typeof node === 'string') pieces.push(node);
      else {
        const { children, head, end } = node;
        const tag = node.tag || prefix + node.name;
        const isEmpty = children.length === 0 && end === '';
        pieces.push(isEmpty ? `<${tag}${head}/>` : `<${tag}${head}>`);
        if (!isEmpty) open.push({ children, next: 0, end: end || `</${tag}>` });
      }
    }
    text += pieces.join('');
  }
}

export function spellNode(node: XmlNode, prefix = ''): string {
  return typeof node === 'string' ? node : runAtOnce(spellInSteps(node, prefix));
}
