import type { Library } from '../../../library/libraryHandle';

const TAG = /tag\d+x/g;
const TAG_OR_PHOTO = /tag\d+x|\b[0-9a-f]{64}\b/g;
const TAG_LATITUDE = 55.25;

export function tagsIn(text: string): string[] {
  return text.match(TAG) ?? [];
}

/** A place that spells a tag's number. */
export function placeOfTag(tag: string): number[] {
  return [Number(tag.slice(3, -1)) / 8, TAG_LATITUDE];
}

export function tagsInKml(kml: string): string[] {
  const places = [...kml.matchAll(/([\d.]+),55\.25\b/g)].map(([, lon]) => `tag${Number(lon) * 8}x`);
  return [...tagsIn(kml), ...places];
}

/** The tags and photos that a phone shows, in one file or in its whole library. */
export async function tagsOn({ db }: Library, fileId?: string): Promise<Set<string>> {
  const rows = await db.all<{ text: string; geometry: Uint8Array | null }>(
    `WITH chosen AS (SELECT * FROM files WHERE id = coalesce(?, id))
     SELECT features.name || description || meta || photos AS text, geometry
       FROM features JOIN chosen USING (document_id) WHERE NOT deleted
     UNION ALL SELECT name || fields, NULL FROM chosen JOIN documents ON documents.id = document_id
     UNION ALL SELECT name, NULL FROM (SELECT name FROM folders UNION SELECT name FROM icons)
       WHERE ? IS NULL`,
    [fileId ?? null, fileId ?? null],
  );
  const tags = new Set<string>();
  for (const { text, geometry } of rows) {
    for (const tag of text.match(TAG_OR_PHOTO) ?? []) tags.add(tag);
    const numbers = new Float64Array(Uint8Array.from(geometry ?? []).buffer);
    const at = numbers.indexOf(TAG_LATITUDE);
    if (at > 0) tags.add(`tag${(numbers[at - 1] ?? 0) * 8}x`);
  }
  return tags;
}

/**
 * Every edit writes a tag that is used once. It must end up in the library, unless a user who had
 * it before them overwrote it. If a user chose against it, the server must have been given it.
 */
export class EditLedger {
  private count = 0;
  private readonly written = new Set<string>();
  private readonly overwritten = new Set<string>();
  private readonly chosenAgainst = new Set<string>();
  private readonly stored = new Set<string>();

  mintTag(): string {
    return `tag${++this.count}x`;
  }

  async watchEdit(library: Library, edit: () => Promise<unknown>): Promise<void> {
    const before = await tagsOn(library);
    await edit();
    const after = await tagsOn(library);
    for (const tag of after) if (!before.has(tag)) this.written.add(tag);
    this.noteOverwritten([...before].filter((tag) => !after.has(tag)));
  }

  noteOverwritten(tags: Iterable<string>): void {
    for (const tag of tags) this.overwritten.add(tag);
  }

  noteChosenAgainst(tags: Iterable<string>): void {
    for (const tag of tags) this.chosenAgainst.add(tag);
  }

  noteStored(tags: Iterable<string>): void {
    for (const tag of tags) this.stored.add(tag);
  }

  listLost(inLibrary: Set<string>): string[] {
    const isInHistory = (tag: string): boolean =>
      this.chosenAgainst.has(tag) && this.stored.has(tag);
    return [...this.written].filter(
      (tag) => !inLibrary.has(tag) && !this.overwritten.has(tag) && !isInHistory(tag),
    );
  }
}
