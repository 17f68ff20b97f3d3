import { UNSTYLED_COLORS } from '../document/vertexValues';
import type { HexColor } from '../model/feature';
import type { FeatureKind } from '../model/geometry';
import { parseElement } from '../xml/readXml';
import { childElements, childNamed, childText, type XmlElement } from '../xml/xmlTree';
import { unescapePercents } from './archiveLinks';
import { colorOfEarthPin } from './builtinIcons';

export const MAX_STYLE_CHAIN = 8;

/** The fields of a style that the map shows. A field that the style does not set is absent. */
export interface Look {
  icon?: HexColor;
  line?: HexColor;
  poly?: HexColor;
  filled?: boolean;
  href?: string;
}

/** A shared style to start from, and fields to lay over it. */
export interface Styling {
  url: string;
  own: Look | null;
}

/** KML writes aabbggrr. Six digits are bbggrr, opaque. */
export function colorFromKml(text: string): HexColor | undefined {
  const found = /^(?:#|0x)?([\da-f]{2})??([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(text);
  return found ? `#${found[4]}${found[3]}${found[2]}${found[1] ?? 'FF'}`.toUpperCase() : undefined;
}

export function colorToKml(color: HexColor): string {
  return color.replace(/#(..)(..)(..)(..)/, '$4$3$2$1').toLowerCase();
}

function lookOfStyle(style: XmlElement): Look {
  const look: Look = {};
  for (const part of childElements(style)) {
    const color = colorFromKml(childText(part, 'color'));
    if (part.name === 'IconStyle') {
      const href = childText(childNamed(part, 'Icon'), 'href');
      if (href) look.href = href;
      if (color) look.icon = color;
    } else if (part.name === 'LineStyle') {
      if (color) look.line = color;
    } else if (part.name === 'PolyStyle') {
      const fill = childText(part, 'fill');
      if (fill) look.filled = !/^(0|false)$/i.test(fill);
      if (color) look.poly = color;
    }
  }
  return look;
}

export function isStyleSelector({ name }: XmlElement): boolean {
  return name === 'Style' || name === 'StyleMap' || name === 'CascadingStyle';
}

export function normalPairOf(styleMap: XmlElement): XmlElement | undefined {
  const pairs = childElements(styleMap, 'Pair');
  return pairs.find((pair) => childText(pair, 'key') !== 'highlight') ?? pairs[0];
}

/** Of a placemark, a StyleMap's pair, or a style itself. */
export function stylingOf(holder: XmlElement | undefined): Styling {
  if (holder?.name === 'Style') return { url: '', own: lookOfStyle(holder) };
  if (holder?.name === 'StyleMap') return stylingOf(normalPairOf(holder));
  const styling: Styling = { url: childText(holder, 'styleUrl'), own: null };
  const children = holder?.children ?? [];
  for (let i = 0; i < children.length; i++) {
    const child = children[i]!;
    if (typeof child === 'string' || !isStyleSelector(child)) continue;
    const inner = stylingOf(child);
    styling.url = inner.url || styling.url;
    styling.own = { ...styling.own, ...inner.own };
  }
  return styling;
}

export function colorOfLook(look: Look, kind: FeatureKind): HexColor {
  if (kind === 'point') {
    return look.icon ?? colorOfEarthPin(look.href ?? '') ?? UNSTYLED_COLORS.point;
  }
  const hasFill = kind === 'polygon' && look.filled !== false && !look.poly?.endsWith('00');
  return (hasFill ? look.poly : undefined) ?? look.line ?? UNSTYLED_COLORS[kind];
}

/** A document's shared styles. */
export class StyleSheet {
  readonly reusedIds = new Set<string>();
  private readonly stylings = new Map<string, Styling>();

  /** Styles given here are parsed when first asked for. */
  constructor(readonly sources = new Map<string, string>()) {}

  add(id: string, source: string, style: XmlElement): void {
    if ((this.sources.get(id) ?? source) !== source) this.reusedIds.add(id);
    this.sources.set(id, source);
    this.stylings.set(id, stylingOf(style));
  }

  /** Google Earth does without the `#`, and a file may name itself before it. */
  idOf(url: string): string | undefined {
    const id = url[0] === '#' ? url.slice(1) : url;
    if (this.sources.has(id)) return id;
    const fragment = url.includes('://') ? url : unescapePercents(id.slice(id.indexOf('#') + 1));
    return this.sources.has(fragment) ? fragment : undefined;
  }

  /** `missing` is the address at which the chain of styles broke off, if it did. */
  resolve({ url, own }: Styling, depth = 0): { look: Look; missing?: string } {
    const id = url && depth < MAX_STYLE_CHAIN ? this.idOf(url) : undefined;
    if (id === undefined) return { look: own ?? {}, missing: url || undefined };
    let shared = this.stylings.get(id);
    if (!shared) this.stylings.set(id, (shared = stylingOf(parseElement(this.sources.get(id)!))));
    const base = this.resolve(shared, depth + 1);
    return own ? { look: { ...base.look, ...own }, missing: base.missing } : base;
  }
}
