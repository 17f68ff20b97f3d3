import type { DocumentOutput } from '../document/documentTypes';
import { spellDecimal } from '../document/vertexValues';
import type { MetaValues } from '../model/feature';
import type { MetaField } from '../model/library';
import { descriptionFromText } from '../text/readableText';
import { parseElement } from '../xml/readXml';
import {
  attributeOf,
  childElements,
  childNamed,
  newElement,
  removeChildren,
  setAttribute,
  setContent,
  spellNode,
  type XmlElement,
} from '../xml/xmlTree';
import { ensurePath, placeChild } from './childOrder';
import { FIELD_NOTE, listMetaEntries, schemaIdOf, spellFieldNote } from './kmlFields';
import { SCHEMA_MARK, type KmlFrame } from './kmlFrame';

const NEW_SCHEMA_ID = 'map_fields';

const WHOLE_TYPE = /^(?:xsd?:)?(u?)(int|short|long)/i;

const keyOf = (declaration: XmlElement): string => attributeOf(declaration, 'name') ?? '';

const typeOf = (field: MetaField | undefined): string =>
  field ? field.type + spellFieldNote(field) : '';

function patchDeclaration(declaration: XmlElement, field: MetaField, old?: MetaField): void {
  if (field.label !== (old?.label ?? field.key)) {
    setContent(ensurePath(declaration, 'displayName'), descriptionFromText(field.label));
  }
  if (typeOf(field) === typeOf(old)) return;
  setAttribute(declaration, 'type', field.type === 'number' ? 'double' : 'string');
  declaration.children = declaration.children
    .map((child) => (typeof child === 'string' ? child.replace(FIELD_NOTE, '') : child))
    .concat(spellFieldNote(field))
    .filter(Boolean);
}

/** GDAL cuts a value down to its field's type, so a whole-number type must give way to it. */
async function widenWholeTypes(schemas: XmlElement[], output: DocumentOutput): Promise<void> {
  let numbers: { key: string; value: number }[] | undefined;
  for (const declaration of schemas.flatMap((schema) => childElements(schema, 'SimpleField'))) {
    const [, unsigned, size] = WHOLE_TYPE.exec(attributeOf(declaration, 'type') ?? '') ?? [];
    if (!size) continue;
    const limit = 2 ** ((size === 'short' ? 15 : size === 'long' ? 63 : 31) + (unsigned ? 1 : 0));
    const fits = (value: number): boolean =>
      Number.isInteger(value) && value < limit && value >= (unsigned ? 0 : -limit);
    const declaredKey = keyOf(declaration);
    numbers ??= await output.listEditedNumbers();
    if (numbers.some(({ key, value }) => key === declaredKey && !fits(value))) {
      setAttribute(declaration, 'type', 'double');
    }
  }
}

/** A document's Schema elements, brought up to date with the fields that the user defined. */
export class SchemaPlan {
  private readonly texts = new Map<string, string>();
  /** The keys that each schema declares, by its id. */
  private readonly keys = new Map<string, Set<string>>();

  static async create(frame: KmlFrame, output: DocumentOutput): Promise<SchemaPlan> {
    const schemas = frame.schemas.map(parseElement);
    await widenWholeTypes(schemas, output);
    return new SchemaPlan(frame, schemas, output);
  }

  private constructor(
    frame: KmlFrame,
    schemas: XmlElement[],
    { fields, hasAdded }: DocumentOutput,
  ) {
    const oldFields = new Map(frame.fields.map((field) => [field.key, field]));
    const newFields = new Map(fields.map((field) => [field.key, field]));
    const declared = new Set(
      schemas.flatMap((schema) => childElements(schema, 'SimpleField')).map(keyOf),
    );
    const undeclared = fields.filter((field) => {
      const old = oldFields.get(field.key);
      const isAsRead = old?.label === field.label && typeOf(old) === typeOf(field);
      return !declared.has(field.key) && !isAsRead;
    });
    // GDAL reads a placemark's values only if its own Document has a schema that names them.
    const needsHomeSchema = schemas.length === 0 || (hasAdded && !frame.hasHomeSchema);
    const homeFields = fields.filter(
      (field) => declared.has(field.key) || undeclared.includes(field),
    );
    if (needsHomeSchema && homeFields.length > 0) {
      let id = NEW_SCHEMA_ID;
      while (schemas.some((schema) => schemaIdOf(schema) === id)) id += '_';
      this.plan('', newElement('Schema', [], { name: id, id }), homeFields, frame.prefix);
    }

    schemas.forEach((schema, index) => {
      removeChildren(schema, (child) => {
        const key = child.name === 'SimpleField' ? keyOf(child) : '';
        const field = newFields.get(key);
        if (field) patchDeclaration(child, field, oldFields.get(key));
        return key !== '' && !field;
      });
      // GDAL gives a layer one schema, so a new field joins each.
      this.plan(String(index), schema, undeclared, frame.prefix);
    });
  }

  /** The empty mark is the place for a new schema. */
  private plan(mark: string, schema: XmlElement, added: MetaField[], prefix: string): void {
    for (const field of added) {
      patchDeclaration(
        placeChild(schema, newElement('SimpleField', [], { name: field.key })),
        field,
      );
    }
    this.keys.set(schemaIdOf(schema), new Set(childElements(schema, 'SimpleField').map(keyOf)));
    this.texts.set(mark, (mark ? '' : '\n') + spellNode(schema, prefix));
  }

  /** Stored text, with the schemas in the places of their marks. */
  fillMarks(text: string): string {
    if (!text.includes(SCHEMA_MARK)) return text;
    return text
      .split(SCHEMA_MARK)
      .map((piece, index) => (index % 2 === 0 ? piece : (this.texts.get(piece) ?? '')))
      .join('');
  }

  patchValues(placemark: XmlElement, meta: MetaValues): void {
    const values = new Map(Object.entries(meta));
    const spell = (value: string | number): string =>
      typeof value === 'number' ? spellDecimal(value) : value;
    const written = new Set<string>();
    // Of two entries with one name, the last is the one that was read.
    for (const { key, text, element, parent } of listMetaEntries(placemark).reverse()) {
      const value = values.get(key);
      const holds = typeof value === 'number' ? text !== '' && +text === value : text === value;
      if (value === undefined) removeChildren(parent, (child) => child === element);
      else if (!holds && !written.has(key)) {
        if (element.name === 'Data' && childElements(element).length === 0) element.children = [];
        setContent(element.name === 'Data' ? ensurePath(element, 'value') : element, spell(value));
      }
      written.add(key);
    }
    values.forEach((value, key) => {
      if (written.has(key)) return;
      const data = ensurePath(placemark, 'ExtendedData');
      const typed = this.schemaDataFor(data, key);
      if (typed) placeChild(typed, newElement('SimpleData', spell(value), { name: key }));
      else placeChild(data, newElement('Data', [newElement('value', spell(value))], { name: key }));
    });
  }

  /** The placemark's SchemaData, made if need be, provided that its schema declares the key. */
  private schemaDataFor(data: XmlElement, key: string): XmlElement | undefined {
    const existing = childNamed(data, 'SchemaData');
    if (existing) {
      const id = (attributeOf(existing, 'schemaUrl') ?? '').replace(/^.*#/, '');
      return this.keys.get(id)?.has(key) ? existing : undefined;
    }
    const id = [...this.keys].find(([, keys]) => keys.has(key))?.[0];
    return id ? placeChild(data, newElement('SchemaData', [], { schemaUrl: `#${id}` })) : undefined;
  }
}
