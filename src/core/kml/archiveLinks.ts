import { decodeHTMLAttribute } from 'entities/decode';

import {
  contentOf,
  listAttributes,
  setAttribute,
  setContent,
  visitElements,
  type XmlElement,
} from '../xml/xmlTree';

const MAX_LINK_LENGTH = 2048;
const HTML_ATTRIBUTE = /(?<![\w-])([\w-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s"'<>]+))/g;
const LINK_NAME = /^(src|href)$/i;
const NEVER_LINKS = new Set(['name', 'coordinates', 'coord', 'when', 'styleUrl', 'sourceHref']);

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** A link that any reader resolves to this path, in XML and in HTML. */
export function linkTo(path: string): string {
  return path.replace(/[\s"#%&'<>?\\:]/g, (mark) =>
    mark === "'" ? '%27' : encodeURIComponent(mark),
  );
}

function joinPath(folder: string, link: string): string {
  const steps: string[] = [];
  for (const step of (folder + link).split(/[\\/]/)) {
    if (step === '..') steps.pop();
    else if (step !== '' && step !== '.') steps.push(step);
  }
  return steps.join('/');
}

export function unescapePercents(link: string): string {
  return link.replace(/(?:%[\da-f]{2})+/gi, (escaped) => {
    try {
      return decodeURIComponent(escaped);
    } catch {
      return escaped;
    }
  });
}

const foldPath = (path: string): string => path.normalize('NFC').toLowerCase();

/** Finds the entry that a link means, as Google Earth on Windows or macOS would. */
export class EntryIndex {
  private readonly exact: Set<string>;
  private readonly folded = new Map<string, string>();

  constructor(paths: Iterable<string>) {
    this.exact = new Set(paths);
    this.exact.forEach((path) => this.folded.set(foldPath(path), path));
  }

  find(link: string, folder = ''): string | undefined {
    if (this.exact.size === 0 || link.length > MAX_LINK_LENGTH) return undefined;
    if (/^(\w+:\/\/|data:|#|$)/.test(link)) return undefined;
    for (const base of folder ? [folder, ''] : ['']) {
      for (const spelling of [unescapePercents(link.replace(/[?#].*/, '')), link]) {
        const path = joinPath(base, spelling);
        const found = this.exact.has(path) ? path : this.folded.get(foldPath(path));
        if (found !== undefined) return found;
      }
    }
    return undefined;
  }
}

/** The first `src` or `href` in an HTML tag. */
export function linkInTag(tag: string): string {
  const found = Array.from(tag.matchAll(HTML_ATTRIBUTE)).find(([, name]) => LINK_NAME.test(name!));
  return found ? decodeHTMLAttribute(found[2] ?? found[3] ?? found[4]!).trim() : '';
}

/**
 * Passes all that may be a link, below an element and in its HTML, through `change`, which returns
 * undefined to leave one alone. Tells whether anything changed.
 */
export function changeLinks(
  root: XmlElement,
  change: (link: string) => string | undefined,
): boolean {
  let changed = false;
  const changeHtml = (html: string): string =>
    html.replace(HTML_ATTRIBUTE, (whole, name: string) => {
      const link = LINK_NAME.test(name) ? change(linkInTag(whole)) : undefined;
      return link === undefined ? whole : `${name}="${link}"`;
    });

  visitElements(root, (element) => {
    for (const [name, value] of element.head ? listAttributes(element) : []) {
      const link = name === 'src' || name === 'href' ? change(value) : undefined;
      if (link === undefined) continue;
      setAttribute(element, name, link);
      changed = true;
    }
    if (NEVER_LINKS.has(element.name)) return;
    if (element.children.some((child) => typeof child !== 'string')) return;
    const text = contentOf(element);
    const next = text.includes('<') ? changeHtml(text) : (change(text) ?? text);
    if (next === text) return;
    setContent(element, next);
    changed = true;
  });
  return changed;
}
