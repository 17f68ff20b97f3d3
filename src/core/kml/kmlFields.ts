import { putMetaValue } from '../document/metaValues';
import type { MetaValues } from '../model/feature';
import type { MetaField } from '../model/library';
import { readableText } from '../text/readableText';
import {
  attributeOf,
  childElements,
  childNamed,
  childText,
  contentOf,
  type XmlElement,
} from '../xml/xmlTree';

/**
 * KML has no date or choice type, and its schema allows no element of ours in a SimpleField. Other
 * apps pass over a processing instruction, and see a text field.
 */
export const FIELD_NOTE = /<\?map-field (date|choice)([^?]*)\?>/;

const NUMBER_TYPE = /^(xsd?:)?(u?int\w*|u?short|long|float|double|decimal|real)$/i;
const DECIMAL = /^[-+]?(\d{1,15}(\.\d*)?|\.\d+)(e[-+]?\d{1,2})?$/i;

export function spellFieldNote({ type, options }: MetaField): string {
  if (type !== 'date' && type !== 'choice') return '';
  const escapeOption = (option: string): string =>
    option.replace(/[^\w.-]/g, (mark) => `%${mark.charCodeAt(0).toString(16)};`);
  return `<?map-field ${[type, ...options.map(escapeOption)].join(' ')}?>`;
}

export function fieldOfDeclaration(declaration: XmlElement): MetaField {
  const key = attributeOf(declaration, 'name') ?? '';
  const kmlType = attributeOf(declaration, 'type') ?? '';
  const texts = declaration.children.filter((child) => typeof child === 'string');
  const note = FIELD_NOTE.exec(texts.join(''));
  const plainType = /^(xsd?:)?date$/i.test(kmlType) ? 'date' : 'text';
  const unescapeOption = (option: string): string =>
    option.replace(/%([\da-f]+);/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  return {
    key,
    label: readableText(childText(declaration, 'displayName')) || key,
    type: (note?.[1] as 'date' | 'choice') ?? (NUMBER_TYPE.test(kmlType) ? 'number' : plainType),
    options: note?.[2]!.split(' ').slice(1).map(unescapeOption) ?? [],
  };
}

export function schemaIdOf(schema: XmlElement): string {
  return attributeOf(schema, 'id') ?? attributeOf(schema, 'name') ?? '';
}

/** A `Data` or `SimpleData` element. */
export interface MetaEntry {
  key: string;
  text: string;
  element: XmlElement;
  parent: XmlElement;
}

export function listMetaEntries(holder: XmlElement, entries: MetaEntry[] = []): MetaEntry[] {
  const { children } = holder;
  for (let i = 0; i < children.length; i++) {
    const element = children[i]!;
    if (typeof element === 'string') continue;
    const { name } = element;
    if (name === 'ExtendedData' || name === 'SchemaData') listMetaEntries(element, entries);
    if (name !== 'Data' && name !== 'SimpleData') continue;
    const key = attributeOf(element, 'name');
    const value = childNamed(element, 'value');
    const text = value || !childNamed(element, 'displayName') ? contentOf(value ?? element) : '';
    if (key) entries.push({ key, text, element, parent: holder });
  }
  return entries;
}

/** A document's fields: those that its schemas declare, and the names that its placemarks use. */
export class FieldCatalog {
  private readonly fields = new Map<string, MetaField>();
  private readonly declared = new Set<string>();
  private readonly usedEarly = new Set<string>();

  list(): MetaField[] {
    return [...this.fields.values()];
  }

  listLateNumberKeys(): string[] {
    return [...this.usedEarly].filter((key) => this.fields.get(key)!.type === 'number');
  }

  declare(schema: XmlElement): void {
    for (const field of childElements(schema, 'SimpleField').map(fieldOfDeclaration)) {
      if (!field.key) continue;
      const earlier = this.declared.has(field.key) ? this.fields.get(field.key) : undefined;
      // Where two schemas disagree, only text holds the values of both.
      if (!earlier) this.fields.set(field.key, field);
      else if (earlier.type !== field.type) Object.assign(earlier, { type: 'text', options: [] });
      this.declared.add(field.key);
    }
  }

  readValues(placemark: XmlElement): MetaValues {
    const meta: MetaValues = {};
    const entries = listMetaEntries(placemark);
    for (let i = 0; i < entries.length; i++) {
      const { key, text, element } = entries[i]!;
      const field = this.fields.get(key);
      if (!field) {
        this.usedEarly.add(key);
        const label = readableText(childText(element, 'displayName')) || key;
        this.fields.set(key, { key, label, type: 'text', options: [] });
      }
      putMetaValue(meta, key, field?.type === 'number' && DECIMAL.test(text) ? +text : text);
    }
    return meta;
  }
}
