import type { FeatureContent, HexColor } from '../model/feature';
import {
  childElements,
  childNamed,
  newElement,
  removeChildren,
  setContent,
  type XmlElement,
} from '../xml/xmlTree';
import { PLAIN_PIN_HREF, whitenEarthPin } from './builtinIcons';
import { ensurePath, placeChild } from './childOrder';
import {
  colorToKml,
  isStyleSelector,
  normalPairOf,
  stylingOf,
  type StyleSheet,
} from './styleSheet';

const NEW_LINE_WIDTH = '3';

/** The style that has the last word on a placemark. It is the placemark's own, never a shared one. */
function ownStyleOf(holder: XmlElement): XmlElement {
  const selector = childElements(holder).filter(isStyleSelector).pop();
  if (!selector) return placeChild(holder, newElement('Style'));
  if (selector.name === 'Style') return selector;
  if (selector.name !== 'StyleMap') return ownStyleOf(selector);
  return ownStyleOf(
    normalPairOf(selector) ??
      placeChild(selector, newElement('Pair', [newElement('key', 'normal')])),
  );
}

export function patchIcon(placemark: XmlElement, href: string): void {
  const icon = ensurePath(ownStyleOf(placemark), 'IconStyle', 'Icon');
  // A cut-out of the old picture, such as gx:x and gx:w, would spoil the new one.
  removeChildren(icon, (child) => /^[xywh]$/.test(child.name));
  setContent(ensurePath(icon, 'href'), href);
}

export function patchColor(
  placemark: XmlElement,
  { color, geometry }: FeatureContent,
  styles: StyleSheet,
): void {
  const styling = stylingOf(placemark);
  const { look, missing } = styles.resolve(styling);
  const style = ownStyleOf(placemark);
  const paint = (part: string, paintColor: HexColor): void =>
    setContent(ensurePath(style, part, 'color'), colorToKml(paintColor));
  const kinds = new Set(geometry.map((part) => part.kind));

  if (kinds.has('point')) {
    paint('IconStyle', color);
    // Google Earth multiplies the colour with the picture, which by default is a yellow pin.
    const href = look.href ? whitenEarthPin(look.href) : PLAIN_PIN_HREF;
    if (href !== look.href && !missing) patchIcon(placemark, href);
  }
  if (kinds.has('line') || kinds.has('polygon')) {
    const isUnstyled = !styling.url && !childNamed(style, 'LineStyle');
    const hasSolidOutline = kinds.has('polygon') && !color.endsWith('00');
    paint('LineStyle', hasSolidOutline ? `${color.slice(0, 7)}FF` : color);
    if (isUnstyled) setContent(ensurePath(style, 'LineStyle', 'width'), NEW_LINE_WIDTH);
  }
  if (kinds.has('polygon')) {
    paint('PolyStyle', color);
    if (look.filled === false) setContent(ensurePath(style, 'PolyStyle', 'fill'), '1');
  }
}
