import { DOCUMENT_RULES } from '../document/documentRules';
import type { DocumentInput, DocumentSummary, ReadFeature } from '../document/documentTypes';
import { elementOf, streamXmlEvents, type XmlBudget } from '../xml/readXml';
import { XmlScanner, type WholeElement, type XmlEvent } from '../xml/xmlScanner';
import {
  attributeOf,
  childNamed,
  childText,
  listAttributes,
  prefixOf,
  removeChildren,
  setAttribute,
  spellNode,
  visitElements,
  type XmlElement,
} from '../xml/xmlTree';
import { ArchiveTree, type SourceFile } from './archiveTree';
import { FrameRecorder } from './frameRecorder';
import { KML_NAMESPACE, type KmlFrame } from './kmlFrame';
import { readParts } from './readGeometry';
import { PlacemarkReader } from './readPlacemarks';
import { isStyleSelector } from './styleSheet';

const LINK_ONLY = new Set(['Link', 'Url', 'refreshVisibility', 'flyToView']);

type Batches = AsyncIterable<XmlEvent[]>;

/** Reads a KML file, and the files of its archive that it links to, as one flat document. */
export class KmlReader {
  private readonly archive: ArchiveTree;
  private readonly placemarks: PlacemarkReader;
  private readonly recorder = new FrameRecorder();
  private readonly undrawn = { overlays: 0, models: 0, remoteLinks: 0, emptyPlacemarks: 0 };
  private readonly undeclared = new Set<string>();
  private readonly inlined = new Set<string>();
  private depth = 0;

  constructor(
    private readonly input: DocumentInput,
    private readonly budget: XmlBudget,
  ) {
    this.archive = new ArchiveTree(input);
    this.placemarks = new PlacemarkReader(input, this.archive.attachments, budget.pace);
  }

  async *read(
    batches: Batches,
    scanner: XmlScanner,
  ): AsyncGenerator<ReadFeature[], DocumentSummary> {
    const { archive, placemarks, recorder } = this;
    const file = { path: this.input.path, idPrefix: '' };
    const lastGap = yield* this.readFile(batches, file, (prolog, root) =>
      recorder.openRoot(prolog, root),
    );
    await this.readOuterStyles();
    const fields = placemarks.fields.list();
    const frame: KmlFrame = {
      ...recorder.finish(lastGap, scanner.gap, [...scanner.undeclared, ...this.undeclared]),
      styles: [...placemarks.styles.sources],
      reusedStyleIds: [...placemarks.styles.reusedIds],
      fields,
    };
    return {
      format: 'kml',
      frame: JSON.stringify(frame),
      fields,
      lateLooks: await placemarks.settleLateLooks(),
      undrawn: this.undrawn,
      inlined: [...this.inlined],
      placeEntry: (path) => archive.placeOf(path),
    };
  }

  /** Records all that is inside the file's root, and returns the text before the root's end tag. */
  private async *readFile(
    batches: Batches,
    file: SourceFile,
    onRoot: (prolog: string, root: XmlElement | null) => void,
  ): AsyncGenerator<ReadFeature[], string> {
    const { recorder } = this;
    const rootDepth = this.depth;
    let hasStarted = false;
    let lastGap = '';
    let features: ReadFeature[] = [];
    for await (const events of batches) {
      for (let index = 0; index < events.length; index++) {
        const event = events[index]!;
        if (!hasStarted) {
          hasStarted = true;
          const root = event.kind === 'open' && event.element.name === 'kml' ? event.element : null;
          onRoot(event.gap, root);
          if (root) continue;
          event.gap = '';
        }
        if (event.kind !== 'whole') {
          if (event.kind === 'close' && this.depth === rootDepth) lastGap = event.gap;
          else this.passContainer(event, file);
          continue;
        }
        recorder.approach(event.gap, event.layout.name);
        const element = elementOf(event);
        const linked =
          element.name === 'NetworkLink' ? this.linkedPathOf(element, file) : undefined;
        const source = this.archive.adopt(element, file) ? spellNode(element) : event.source;
        if (linked !== undefined) {
          if (features.length > 0) yield features;
          features = [];
          yield* this.inline(element, linked);
          continue;
        }
        if (element.name !== 'Placemark') {
          this.keepOther(element, source);
          continue;
        }
        const steps = readParts(element);
        let step = steps.next();
        for (; !step.done; step = steps.next()) await this.budget.pace();
        if (step.value.length === 0) {
          this.keepOther(element, source);
          continue;
        }
        const geometry = step.value.map(({ part }) => part);
        const content = this.placemarks.read(element, geometry);
        const feature = ('then' in content ? await content : content) as ReadFeature;
        feature.lead = recorder.takeLead();
        feature.source = source;
        features.push(feature);
      }
      if (features.length > 0) yield features;
      features = [];
    }
    return lastGap;
  }

  private passContainer(event: Exclude<XmlEvent, WholeElement>, file: SourceFile): void {
    const { gap, element } = event;
    if (event.kind === 'close') {
      this.depth--;
      return this.recorder.close(gap, element);
    }
    this.depth++;
    this.archive.adopt(element, file);
    this.recorder.approach(gap, element.name);
    this.recorder.open(element);
  }

  private keepOther(element: XmlElement, source: string): void {
    const { name } = element;
    if (name === 'Schema') {
      this.placemarks.fields.declare(element);
      return this.recorder.keepSchema(source);
    }
    this.recorder.keep(source);
    if (isStyleSelector(element)) this.shareStyle(element, source);
    else if (name.endsWith('Overlay')) this.undrawn.overlays++;
    else if (name === 'NetworkLink') this.undrawn.remoteLinks++;
    else if (name === 'Placemark') {
      let hasModel = false;
      visitElements(element, (inner) => (hasModel ||= inner.name === 'Model'));
      this.undrawn[hasModel ? 'models' : 'emptyPlacemarks']++;
    }
  }

  private shareStyle(style: XmlElement, source: string): void {
    const id = attributeOf(style, 'id');
    if (id) this.placemarks.styles.add(id, source, style);
  }

  private linkedPathOf(networkLink: XmlElement, file: SourceFile): string | undefined {
    const link = childNamed(networkLink, 'Link') ?? childNamed(networkLink, 'Url');
    return this.archive.findKml(childText(link, 'href'), file);
  }

  /** Turns the link into a folder that holds the file. A file linked to again is not repeated. */
  private async *inline(link: XmlElement, path: string): AsyncGenerator<ReadFeature[]> {
    const { recorder } = this;
    removeChildren(link, (child) => LINK_ONLY.has(child.name));
    const folder = { ...link, tag: `${prefixOf(link.tag)}Folder`, end: '' };
    const open = this.input.linked.get(path);
    if (!open || this.inlined.has(path)) return recorder.keep(spellNode(folder));

    this.inlined.add(path);
    const file = { path, idPrefix: `link${this.inlined.size}-` };
    const scanner = new XmlScanner(DOCUMENT_RULES, ++this.depth);
    const batches = streamXmlEvents(open, scanner, this.budget);
    const lastGap = yield* this.readFile(batches, file, (_, root) => {
      if (prefixOf(folder.tag)) setAttribute(folder, 'xmlns', KML_NAMESPACE);
      for (const [name, uri] of root ? listAttributes(root) : []) {
        if (name.startsWith('xmlns:')) setAttribute(folder, name, uri);
      }
      recorder.open(folder);
      recorder.keep(link.children.map((child) => spellNode(child)).join(''));
    });
    recorder.close(lastGap, folder);
    this.depth--;
    scanner.undeclared.forEach((prefix) => this.undeclared.add(prefix));
  }

  /** Styles in the archive's other KML files. Those files stay, since the addresses name them. */
  private async readOuterStyles(): Promise<void> {
    const addresses = this.placemarks.outerStyleUrls().map((url) => url.split('#')[0]!);
    for (const address of new Set(addresses)) {
      const path = this.archive.findPlacedKml(address);
      if (path === undefined) continue;
      this.inlined.delete(path);
      const scanner = new XmlScanner(DOCUMENT_RULES);
      for await (const events of streamXmlEvents(
        this.input.linked.get(path)!,
        scanner,
        this.budget,
      )) {
        for (const event of events) {
          if (event.kind !== 'whole') continue;
          const element = elementOf(event);
          if (!isStyleSelector(element)) continue;
          this.archive.adopt(element, { path, idPrefix: `${address}#` });
          this.shareStyle(element, spellNode(element));
        }
      }
    }
  }
}
