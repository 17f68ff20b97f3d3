import {
  listAttributes,
  newElement,
  prefixOf,
  setAttribute,
  spellStartTag,
  type XmlElement,
} from '../xml/xmlTree';
import { guessNamespace, KML_NAMESPACE, SCHEMA_MARK, type KmlFrame } from './kmlFrame';

const FEATURES = new Set(
  'Document Folder Placemark NetworkLink GroundOverlay ScreenOverlay PhotoOverlay Tour'.split(' '),
);

type RecordedFrame = Pick<
  KmlFrame,
  'opening' | 'closing' | 'prefix' | 'namespaces' | 'schemas' | 'hasHomeSchema'
>;

/**
 * Keeps the text around the placemarks. It sees to it that the root holds a Document, the "home",
 * and marks the places in it where a Schema and new placemarks may go.
 */
export class FrameRecorder {
  private text = '';
  private prolog = '';
  private root: XmlElement = { ...newElement('kml'), tag: 'kml' };
  /** Of open containers below the root. */
  private depth = 0;
  private home: 'awaited' | 'own' | 'supplied' = 'awaited';
  private hasSchemaPlace = false;
  private hasHomeSchema = false;
  /** In `text`, if the home ended there. */
  private homeEnd: number | null = null;
  private readonly namespaces = new Map<string, string>();
  private readonly schemas: string[] = [];

  openRoot(prolog: string, root: XmlElement | null): void {
    this.prolog = prolog || '\n';
    this.root = root ?? this.root;
    this.noteNamespaces(this.root);
  }

  /** Call with the text before each element, and before the element itself. */
  approach(gap: string, name: string): void {
    if (FEATURES.has(name) && this.home === 'awaited' && this.depth === 0) {
      if (name === 'Document') this.home = 'own';
      else this.supplyHome();
    }
    if (this.isInHome() && FEATURES.has(name)) this.markSchemaPlace();
    this.text += gap;
  }

  keep(text: string): void {
    this.text += text;
  }

  keepSchema(source: string): void {
    this.hasHomeSchema ||= this.isInHome();
    this.text += SCHEMA_MARK + (this.schemas.push(source) - 1) + SCHEMA_MARK;
  }

  open(container: XmlElement): void {
    this.depth++;
    this.noteNamespaces(container);
    this.text += spellStartTag(container);
  }

  close(gap: string, container: XmlElement): void {
    if (--this.depth === 0 && this.home === 'own' && container.name === 'Document') this.endHome();
    this.text += gap + (container.end || `</${container.tag}>`);
  }

  /** The text since the last placemark. */
  takeLead(): string {
    const lead = this.text;
    this.text = '';
    this.homeEnd = null;
    return lead;
  }

  /** `gap` comes before the root's end tag, and `epilog` after it. */
  finish(gap: string, epilog: string, undeclared: Iterable<string>): RecordedFrame {
    const { root } = this;
    const prefix = prefixOf(root.tag);
    if (this.home === 'awaited') this.supplyHome();
    if (this.home === 'supplied') {
      this.endHome();
      this.text += `</${prefix}Document>`;
    }
    const declared = new Set(listAttributes(root).map(([name]) => name));
    for (const name of new Set(undeclared)) {
      if (!declared.has(`xmlns:${name}`)) root.head += ` xmlns:${name}="${guessNamespace(name)}"`;
    }
    const own = prefix ? `xmlns:${prefix.slice(0, -1)}` : 'xmlns';
    if (!listAttributes(root).some(([name, uri]) => name === own && uri === KML_NAMESPACE)) {
      setAttribute(root, own, KML_NAMESPACE);
    }
    this.noteNamespaces(root);
    const cut = this.homeEnd ?? this.text.length;
    const end = root.end || `</${root.tag}>`;
    return {
      opening: this.prolog + spellStartTag(root),
      closing: [this.text.slice(0, cut), this.text.slice(cut) + gap + end + epilog],
      prefix,
      namespaces: [...this.namespaces],
      schemas: this.schemas,
      hasHomeSchema: this.hasHomeSchema,
    };
  }

  private isInHome(): boolean {
    return this.depth === (this.home === 'own' ? 1 : 0) && this.home !== 'awaited';
  }

  private supplyHome(): void {
    this.home = 'supplied';
    this.text += `<${prefixOf(this.root.tag)}Document>`;
  }

  private endHome(): void {
    this.markSchemaPlace();
    this.homeEnd = this.text.length;
  }

  private markSchemaPlace(): void {
    if (!this.hasSchemaPlace) this.text += SCHEMA_MARK + SCHEMA_MARK;
    this.hasSchemaPlace = true;
  }

  private noteNamespaces(element: XmlElement): void {
    for (const [name, uri] of listAttributes(element)) {
      if (name.startsWith('xmlns:')) this.namespaces.set(name.slice('xmlns:'.length), uri);
    }
  }
}
