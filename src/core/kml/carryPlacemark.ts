import type { Attachments, DocumentFrame } from '../document/documentTypes';
import type { FeatureField } from '../model/feature';
import { parseElement } from '../xml/readXml';
import {
  childElements,
  childNamed,
  childText,
  cloneElement,
  listAttributes,
  localNameOf,
  prefixOf,
  removeChildren,
  setAttribute,
  spellNode,
  visitElements,
  type XmlElement,
} from '../xml/xmlTree';
import { changeLinks, EntryIndex, linkTo } from './archiveLinks';
import { placeChild } from './childOrder';
import { guessNamespace, unpackFrame } from './kmlFrame';
import { isStyleSelector, MAX_STYLE_CHAIN, normalPairOf, StyleSheet } from './styleSheet';

export interface CarriedPlacemark {
  source: string;
  /** Fields that the writer must write anew in the other document. */
  stale: FeatureField[];
}

/** Lays `over` on `base` field by field, as Google Earth does. Both may be changed. */
function overlay(base: XmlElement | undefined, over: XmlElement): XmlElement {
  if (!base) return over;
  if (base.name === 'StyleMap' && over.name === 'Style') {
    for (const pair of childElements(base, 'Pair')) {
      replaceSelectors(pair, overlay(childNamed(pair, 'Style'), cloneElement(over)));
    }
    return normalPairOf(base) ? base : over;
  }
  if (over.name === 'StyleMap') {
    const shared = base.name === 'Style' ? base : childNamed(normalPairOf(base), 'Style');
    for (const pair of shared ? childElements(over, 'Pair') : []) {
      const own = childNamed(pair, 'Style');
      replaceSelectors(pair, own ? overlay(cloneElement(shared!), own) : cloneElement(shared!));
    }
    return over;
  }
  for (const field of childElements(over)) {
    const old = childNamed(base, field.name);
    if (!old) placeChild(base, field);
    else {
      const merged = base.name === 'Style' ? overlay(old, field) : field;
      base.children[base.children.indexOf(old)] = merged;
    }
  }
  return base;
}

function replaceSelectors(holder: XmlElement, selector: XmlElement | undefined): void {
  removeChildren(holder, isStyleSelector);
  if (selector) placeChild(holder, selector);
}

/**
 * Makes a document's placemarks stand alone, so that they can join any other. `relocate` gets the
 * path of each attachment that one uses, and gives its path in the other document.
 */
export function createCarrier(
  frame: DocumentFrame | null,
  attachments: Attachments,
  relocate: (path: string) => string,
): (source: string) => CarriedPlacemark {
  const { styles, reusedStyleIds, namespaces } = unpackFrame(frame);
  const sheet = new StyleSheet(new Map(styles));
  const reused = new Set(reusedStyleIds);
  const uris = new Map(namespaces);
  const entries = new EntryIndex(attachments.keys());
  const parsed = new Map<string, XmlElement>();
  let stale: FeatureField[] = [];

  /** The one Style or StyleMap that says all that a selector, a pair or a placemark says. */
  function flatten(element: XmlElement, depth: number): XmlElement | undefined {
    if (element.name === 'Style') return element;
    if (element.name === 'StyleMap') {
      // A StyleMap has two pairs. Any more could only multiply the work.
      for (const pair of childElements(element, 'Pair').slice(0, 2)) {
        const style = flatten(pair, depth + 1);
        const isMap = style?.name === 'StyleMap';
        replaceSelectors(pair, isMap ? childNamed(normalPairOf(style), 'Style') : style);
      }
      return element;
    }
    const url = childText(element, 'styleUrl');
    const id = depth < MAX_STYLE_CHAIN ? sheet.idOf(url) : undefined;
    // A local address that leads nowhere here might lead to a stranger's style there.
    if (!url.includes('://')) removeChildren(element, (child) => child.name === 'styleUrl');
    const selectors = childElements(element).filter(isStyleSelector);
    if (id !== undefined) {
      if (reused.has(id)) stale.push('color', 'iconId');
      if (!parsed.has(id)) parsed.set(id, parseElement(sheet.sources.get(id)!));
      selectors.unshift(cloneElement(parsed.get(id)!));
    }
    return selectors.reduce<XmlElement | undefined>((base, selector) => {
      const flat = flatten(selector, depth + (selector.name === 'CascadingStyle' ? 1 : 0));
      return flat ? overlay(base, flat) : base;
    }, undefined);
  }

  /** The values return under the other document's schema. */
  function dropSchemaData(placemark: XmlElement): void {
    for (const data of childElements(placemark, 'ExtendedData')) {
      for (const group of childElements(data, 'SchemaData')) {
        stale.push('meta');
        removeChildren(group, (child) => child.name === 'SimpleData');
      }
      removeChildren(data, (child) => child.name === 'SchemaData' && !childElements(child).length);
    }
  }

  function standAlone(placemark: XmlElement): void {
    const prefixes = new Set<string>();
    visitElements(placemark, (element) => {
      prefixes.add(prefixOf(element.tag));
      // Most attributes are a field's name, and need no look.
      for (const [name] of /id|Url|:/.test(element.head) ? listAttributes(element) : []) {
        if (localNameOf(name) === 'id' || name === 'schemaUrl') setAttribute(element, name, null);
        else prefixes.add(prefixOf(name));
      }
    });
    const own = new Set(listAttributes(placemark).map(([name]) => name));
    for (const prefix of prefixes) {
      const name = prefix.slice(0, -1);
      if (name === '' || name === 'xml' || name === 'xmlns' || own.has(`xmlns:${name}`)) continue;
      setAttribute(placemark, `xmlns:${name}`, uris.get(name) ?? guessNamespace(name));
    }
  }

  function relink(link: string): string | undefined {
    const path = entries.find(link);
    const place = path === undefined ? path : relocate(path);
    return place === undefined || place === path ? undefined : linkTo(place);
  }

  return (source) => {
    stale = [];
    const placemark = parseElement(source);
    replaceSelectors(placemark, flatten(placemark, 0));
    dropSchemaData(placemark);
    if (attachments.size > 0) changeLinks(placemark, relink);
    standAlone(placemark);
    return { source: spellNode(placemark), stale: [...new Set(stale)] };
  };
}
