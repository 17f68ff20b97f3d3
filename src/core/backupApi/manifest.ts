import { z } from 'zod';

/** The layout of an entry's parts. The app leaves alone any revision with a higher version. */
export const MANIFEST_VERSION = 1;

const MAX_PARTS = 50_000;
const MAX_PATH_LENGTH = 1024;
const MAX_STORED_NAME_LENGTH = 255;

/** An entry's id (its `cloudPath`) or a `rev`. The app uses uuids for both. */
export const keySchema = z.string().regex(/^[\w-]{1,64}$/);

export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

/**
 * `<seq>.<stamp>`: a place in one account's history. The server mints the stamp, since a write that
 * is replayed after a restore can land on its old sequence number with its old `rev`.
 */
export const anchorSchema = z.string().regex(/^\d{1,15}\.[\w-]{1,64}$/);

/** A download makes it an archive path, so it may not lead out of the archive. */
const partPathSchema = z
  .string()
  .min(1)
  .max(MAX_PATH_LENGTH)
  .refine((path) => !/^[\\/]|(^|[\\/])\.\.([\\/]|$)/.test(path));

const manifestFields = z.object({
  version: z.int().positive().default(MANIFEST_VERSION),
  /** Minted at random by the writer. Sending it again repeats the first answer. */
  rev: keySchema,
  name: z.string().min(1).max(MAX_STORED_NAME_LENGTH),
  parentId: keySchema.nullable(),
  format: z.enum(['folder', 'kml', 'kmz', 'gpx', 'icon']),
  deleted: z.boolean(),
  /** Hashes by archive path. Folders and tombstones have none, and an icon has one. */
  parts: z.record(partPathSchema, hashSchema),
});

export const manifestSchema = manifestFields.refine(
  ({ format, deleted, parts }) => {
    const count = Object.keys(parts).length;
    if (deleted || format === 'folder') return count === 0;
    if (format === 'icon') return count === 1;
    return count <= MAX_PARTS && mainPartOf(format) in parts;
  },
  { path: ['parts'], error: 'The parts do not fit the format' },
);

export const revisionSchema = manifestFields.extend({
  id: keySchema,
  /** The account's sequence number. */
  seq: z.int().positive(),
  anchor: anchorSchema,
  /** The server's time in milliseconds since 1970, rising strictly per entry. */
  updatedAt: z.int(),
  /** Kept in history only, never the head: one side of a conflict. */
  aside: z.boolean(),
  /** Its content was dropped, 90 days after a later head replaced it. `parts` is then empty. */
  expired: z.boolean(),
});

export const historyItemSchema = revisionSchema.omit({ parts: true });

/** Newest first. */
export const historySchema = z.object({ revisions: z.array(historyItemSchema) });

export const changesPageSchema = z.object({
  /** The heads written after the cursor, tombstones included, by rising `seq`. */
  changes: z.array(revisionSchema),
  /** The next request's `after`. */
  cursor: z.int().nonnegative(),
  more: z.boolean(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type EntryFormat = Manifest['format'];
export type Revision = z.infer<typeof revisionSchema>;
export type HistoryItem = z.infer<typeof historyItemSchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;

export function mainPartOf(format: 'kml' | 'kmz' | 'gpx'): string {
  return format === 'gpx' ? 'doc.gpx' : 'doc.kml';
}

export function seqOfAnchor(anchor: string): number {
  return Number.parseInt(anchor, 10);
}
