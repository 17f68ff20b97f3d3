import { childNamed, newElement, type XmlElement } from '../xml/xmlTree';

/** The order that KML 2.2 demands, as far as the writer adds elements. Others come after these. */
const ORDERS = new Map(
  Object.entries({
    Placemark:
      'name visibility open author link address AddressDetails phoneNumber Snippet snippet description ' +
      'Camera LookAt TimeStamp TimeSpan styleUrl Style StyleMap Region Metadata ExtendedData',
    Style: 'IconStyle LabelStyle LineStyle PolyStyle BalloonStyle ListStyle',
    IconStyle: 'color colorMode scale heading Icon hotSpot',
    LabelStyle: 'color colorMode scale',
    LineStyle: 'color colorMode width',
    PolyStyle: 'color colorMode fill outline',
    BalloonStyle: 'color bgColor textColor text displayMode',
    Icon: 'href',
    Pair: 'key styleUrl Style StyleMap',
    ExtendedData: 'Data SchemaData',
    Data: 'displayName value',
    SchemaData: 'SimpleData',
    Schema: 'SimpleField',
    SimpleField: 'displayName',
  }).map(([parent, names]) => [parent, names.split(' ')]),
);

export function placeChild(parent: XmlElement, child: XmlElement): XmlElement {
  const order = ORDERS.get(parent.name) ?? [];
  const rankOf = ({ name }: XmlElement): number =>
    order.includes(name) ? order.indexOf(name) : order.length;
  const rank = rankOf(child);
  let at = parent.children.length;
  for (; at > 0; at--) {
    const before = parent.children[at - 1]!;
    if (typeof before !== 'string' && rankOf(before) <= rank) break;
  }
  parent.children.splice(at, 0, child);
  return child;
}

/** The element at a path of names below `parent`, made where it is missing. */
export function ensurePath(parent: XmlElement, ...names: string[]): XmlElement {
  return names.reduce(
    (element, name) => childNamed(element, name) ?? placeChild(element, newElement(name)),
    parent,
  );
}
