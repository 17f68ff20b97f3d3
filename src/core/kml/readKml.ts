import { LINKED_RULES } from '../document/documentRules';
import {
  NOTHING_UNDRAWN,
  type DocumentInput,
  type DocumentSummary,
  type ReadFeature,
} from '../document/documentTypes';
import { holdsNoDocument } from '../document/readErrors';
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
  private readonly undrawn = { ...NOTHING_UNDRAWN };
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
    const used = new Set(this.inlined);
    await this.readOuterStyles(used);
    this.undrawn.unlinkedFiles = this.input.linked.size - used.size;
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
      lateNumberKeys: placemarks.fields.listLateNumberKeys(),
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
          element.name === 'NetworkLink' ? await this.linkedPathOf(element, file) : undefined;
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
        const steps = readParts(element, this.undrawn);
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
    if (name === 'NetworkLinkControl') {
      // Only a linked file's gets here. Its link is gone, and a Folder may not hold it.
      return this.recorder.keep(`<!--${source.replace(/-(?=-)/g, '- ')}-->`);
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
    const id = attributeOf(style, 'id')?.replace(/^#/, '');
    if (id) this.placemarks.styles.add(id, source, style);
  }

  private async linkedPathOf(
    networkLink: XmlElement,
    file: SourceFile,
  ): Promise<string | undefined> {
    const link = childNamed(networkLink, 'Link') ?? childNamed(networkLink, 'Url');
    const path = this.archive.findKml(childText(link, 'href'), file);
    return path !== undefined && (await this.isUsable(path)) ? path : undefined;
  }

  /** An entry that is empty or of another type is no reason to refuse the archive. */
  private async isUsable(path: string): Promise<boolean> {
    const open = this.input.linked.get(path);
    if (!open || this.inlined.has(path)) return true;
    const events = streamXmlEvents(open, new XmlScanner(LINKED_RULES), { ...this.budget });
    try {
      await events.next();
      return true;
    } catch (error) {
      if (holdsNoDocument(error)) return false;
      throw error;
    } finally {
      await events.return(undefined);
    }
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
    const scanner = new XmlScanner(LINKED_RULES, ++this.depth);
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
  private async readOuterStyles(used: Set<string>): Promise<void> {
    const addresses = this.placemarks.outerStyleUrls().map((url) => url.split('#')[0]!);
    for (const address of new Set(addresses)) {
      const path = this.archive.findPlacedKml(address);
      if (path === undefined || !(await this.isUsable(path))) continue;
      used.add(path);
      this.inlined.delete(path);
      const scanner = new XmlScanner(LINKED_RULES);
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
