import type { Attachments, DocumentOutput } from '../document/documentTypes';
import type { BlobHash } from '../model/feature';
import { linkTo } from './archiveLinks';
import { IMAGE_EXTENSION } from './placemarkPhotos';

const NAME_WINDOW = 80;

/** The ends of the image names in a text: as much as no escaping of a link can alter. */
function noteImageNames(text: string, names: Set<string>): void {
  for (const { 0: extension, index } of text.matchAll(new RegExp(IMAGE_EXTENSION, 'gi'))) {
    const before = text.slice(Math.max(0, index - NAME_WINDOW), index).replace(/%\w\w/g, '%');
    const stem = before.split(/[^\w-]/).pop()!;
    names.add((stem.slice(-NAME_WINDOW / 2) + extension).toLowerCase());
  }
}

/** Settles which files go into the archive beside the document. */
export class ArchiveContents {
  private readonly entries: Map<string, BlobHash>;
  private readonly paths = new Map<BlobHash, string>();
  /** Photos that leave with the last feature that shows them. */
  private readonly removable: string[];
  private readonly mentioned = new Set<string>();

  constructor(
    private readonly output: DocumentOutput,
    otherAttachments: string[],
  ) {
    this.entries = new Map(output.attachments);
    for (const path of [...this.entries.keys()].sort().reverse()) {
      this.paths.set(this.entries.get(path)!, path);
    }
    const lasting = new Set(otherAttachments);
    this.removable = [...this.entries.keys()].filter((path) => !lasting.has(path));
  }

  /** Null outside an archive, where a picture that is not there yet cannot be added. */
  async linkOf(blob: BlobHash, folder: 'photos' | 'icons'): Promise<string | null> {
    let path = this.paths.get(blob);
    if (path === undefined) {
      if (!this.output.inArchive) return null;
      path = `${folder}/${blob}.${await this.output.extensionOf(blob)}`;
      while (this.entries.has(path)) path = path.replace('/', '/_');
      this.entries.set(path, blob);
      this.paths.set(blob, path);
    }
    return linkTo(path);
  }

  /** Call with all of the document's text. */
  observe(text: string): void {
    if (this.removable.length > 0) noteImageNames(text, this.mentioned);
  }

  list(): Attachments {
    for (const path of this.removable) {
      const names = new Set<string>();
      noteImageNames(linkTo(path), names);
      if (names.size > 0 && ![...names].some((name) => this.mentioned.has(name))) {
        this.entries.delete(path);
      }
    }
    return this.entries;
  }
}
