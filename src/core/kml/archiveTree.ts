import type { DocumentInput } from '../document/documentTypes';
import type { BlobHash } from '../model/feature';
import {
  contentOf,
  listAttributes,
  localNameOf,
  setAttribute,
  setContent,
  visitElements,
  type XmlElement,
} from '../xml/xmlTree';
import { changeLinks, EntryIndex, folderOf, linkTo } from './archiveLinks';

/** A KML file of the archive, as it is folded into the one flat document. */
export interface SourceFile {
  path: string;
  /** Goes before each of its ids, which are unique only within the file. */
  idPrefix: string;
}

/** Moves an archive's entries so that the main file lies at the root, and keeps links right. */
export class ArchiveTree {
  /** By their new paths. */
  readonly attachments = new Map<string, BlobHash>();
  readonly placed: EntryIndex;
  private readonly original: EntryIndex;
  private readonly places = new Map<string, string>();

  constructor(private readonly input: DocumentInput) {
    const home = folderOf(input.path);
    const paths = [...input.attachments.keys(), ...input.linked.keys()];
    const taken = new Set(['doc.kml']);
    const inside = paths.filter((path) => path.startsWith(home));
    for (const path of [...inside, ...paths.filter((other) => !other.startsWith(home))]) {
      let place = path.startsWith(home) ? path.slice(home.length) : path;
      while (taken.has(place)) place = `outer/${place}`;
      taken.add(place);
      this.places.set(path, place);
    }
    input.attachments.forEach((blob, path) => this.attachments.set(this.placeOf(path), blob));
    this.original = new EntryIndex([...paths, input.path]);
    this.placed = new EntryIndex(this.places.values());
  }

  placeOf(path: string): string {
    return this.places.get(path) ?? path;
  }

  /** The KML file, the main one included, that a link in `file` leads to. */
  findKml(link: string, file: SourceFile): string | undefined {
    const path = this.original.find(link, folderOf(file.path));
    return path === undefined || this.input.attachments.has(path) ? undefined : path;
  }

  /** The other KML file that a link in the flat document leads to. */
  findPlacedKml(link: string): string | undefined {
    const place = this.placed.find(link);
    return [...this.input.linked.keys()].find((path) => this.placeOf(path) === place);
  }

  /** Rewrites an element of `file` for the flat document. Tells whether that changed it. */
  adopt(root: XmlElement, file: SourceFile): boolean {
    const folder = folderOf(file.path);
    if (!folder && !file.idPrefix) return false;
    const relink = (link: string): string | undefined => {
      const place = this.places.get(this.original.find(link, folder) ?? '');
      const stillHolds = !link.includes('..') && this.placed.find(link) === place;
      return place === undefined || stillHolds ? undefined : linkTo(place);
    };
    const readdress = (url: string): string => {
      const cut = url.indexOf('#');
      const [address, id] = [url.slice(0, Math.max(cut, 0)), url.slice(cut + 1)];
      const path = address ? this.findKml(address, file) : file.path;
      if (path === file.path) return file.idPrefix ? `#${file.idPrefix}${id}` : url;
      return path === this.input.path ? `#${id}` : `${relink(address) ?? address}#${id}`;
    };

    let changed = changeLinks(root, relink);
    visitElements(root, (element) => {
      const url = element.name === 'styleUrl' ? contentOf(element) : '';
      if (url && readdress(url) !== url) {
        setContent(element, readdress(url));
        changed = true;
      }
      for (const [name, value] of file.idPrefix ? listAttributes(element) : []) {
        const isId = localNameOf(name) === 'id' || name === 'targetId';
        if (!isId && name !== 'schemaUrl') continue;
        setAttribute(element, name, isId ? file.idPrefix + value : readdress(value));
        changed = true;
      }
    });
    return changed;
  }
}
