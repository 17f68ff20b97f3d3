import type { DocumentOutput } from '../document/documentTypes';
import type { BlobHash } from '../model/feature';
import { linkTo } from './archiveLinks';

/** Settles which files go into the archive beside the document. */
export class ArchiveContents {
  readonly entries: Map<string, BlobHash>;
  private readonly paths = new Map<BlobHash, string>();

  constructor(private readonly output: DocumentOutput) {
    this.entries = new Map(output.attachments);
    // Of two entries with the same bytes, always the same one is linked to.
    for (const path of [...this.entries.keys()].sort().reverse()) {
      this.paths.set(this.entries.get(path)!, path);
    }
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
}
