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

function leadsTo(link: string, place: string): boolean {
  return !link.startsWith('..') && new EntryIndex([place]).find(link) !== undefined;
}

/** Moves an archive's entries so that the main file lies at the root, and keeps links right. */
export class ArchiveTree {
  /** By each path that an entry may come to have. */
  readonly attachments = new Map<string, BlobHash>();
  private readonly original: EntryIndex;
  private readonly places = new Map<string, string>();
  private readonly taken = new Set(['doc.kml']);
  /** Entries that a link has been seen to lead to. They move no more. */
  private readonly settled = new Set<string>();

  constructor(private readonly input: DocumentInput) {
    const home = folderOf(input.path);
    const paths = [...input.attachments.keys(), ...input.linked.keys()];
    const inside = paths.filter((path) => path.startsWith(home));
    for (const path of [...inside, ...paths.filter((other) => !other.startsWith(home))]) {
      let place = path.startsWith(home) ? path.slice(home.length) : path;
      while (this.taken.has(place)) place = `outer/${place}`;
      this.taken.add(place);
      this.places.set(path, place);
    }
    input.attachments.forEach((blob, path) => {
      this.attachments.set(this.placeOf(path), blob);
      if (!this.taken.has(path)) this.attachments.set(path, blob);
    });
    this.original = new EntryIndex([...paths, input.path]);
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
    return [...this.input.linked.keys()].find((path) => leadsTo(link, this.placeOf(path)));
  }

  /** Rewrites an element of `file` for the flat document. Tells whether that changed it. */
  adopt(root: XmlElement, file: SourceFile): boolean {
    const folder = folderOf(file.path);
    if (!folder && !file.idPrefix) return false;
    const relink = (link: string): string | undefined => {
      const path = this.original.find(link, folder);
      if (path === undefined || path === this.input.path) return undefined;
      // Some files in a subfolder link from the archive's root.
      const staysPut = !this.settled.has(path) && !this.taken.has(path) && leadsTo(link, path);
      if (staysPut) this.places.set(path, path);
      this.settled.add(path);
      return leadsTo(link, this.placeOf(path)) ? undefined : linkTo(this.placeOf(path));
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
