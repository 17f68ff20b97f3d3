import type { ByteStream } from '../bytes/byteSource';
import type { BlobHash, FeatureContent, FeatureField, Photo } from '../model/feature';
import type { MetaField } from '../model/library';

/** The files that travel with a document, by their path inside a KMZ. */
export type Attachments = ReadonlyMap<string, BlobHash>;

/** An XML document and whatever came in the same archive. */
export interface DocumentInput {
  /** The main document's bytes, in any encoding. */
  open(): ByteStream;
  /** Its path in the archive, which relative links start from. `doc.kml` outside an archive. */
  path: string;
  /** The archive's other KML files, by path. */
  linked: ReadonlyMap<string, () => ByteStream>;
  /** The archive's other entries, already stored. */
  attachments: Attachments;
  /** Describes a stored picture. */
  describePhoto(blob: BlobHash): Promise<Photo>;
  /** Stores bytes that the document embeds, such as a `data:` image. */
  keepBytes(bytes: Uint8Array): Promise<BlobHash>;
}

export interface ReadFeature extends FeatureContent {
  /** The document's text between the previous feature and this one. Null for GPX. */
  lead: string | null;
  /** The placemark's own text. Null for GPX. */
  source: string | null;
}

/**
 * What the writer needs to know of a KML document besides its features: the closing text, styles,
 * schemas and namespaces. It is JSON text that only the KML reader and writer look into.
 */
export type DocumentFrame = string;

/** Features whose look was settled only later in the document, by their place in reading order. */
export interface LateLook extends Pick<FeatureContent, 'color' | 'iconId'> {
  indexes: number[];
}

/** What is kept for export but not drawn. */
export interface UndrawnCounts {
  overlays: number;
  models: number;
  remoteLinks: number;
  emptyPlacemarks: number;
  /** Coordinates that are unreadable, or no place on Earth. */
  badPositions: number;
  /** An archive's KML files that nothing leads to. */
  unlinkedFiles: number;
}

export const NOTHING_UNDRAWN: Readonly<UndrawnCounts> = {
  overlays: 0,
  models: 0,
  remoteLinks: 0,
  emptyPlacemarks: 0,
  badPositions: 0,
  unlinkedFiles: 0,
};

export interface DocumentSummary {
  format: 'kml' | 'gpx';
  /** Null for GPX. */
  frame: DocumentFrame | null;
  fields: MetaField[];
  lateLooks: LateLook[];
  /** Number fields whose Schema came after some of their values, which were read as text. */
  lateNumberKeys: string[];
  undrawn: UndrawnCounts;
  /** The entries of `linked` that became part of the document. The others stay attachments. */
  inlined: string[];
  /**
   * Where an archive entry belongs once the document lies at the archive's root. Attachments are
   * kept under these paths, so that the document's relative links hold without being rewritten.
   */
  placeEntry(path: string): string;
}

/** A feature as the writer gets it. */
export interface StoredPlacemark {
  /** Null if the feature was added after the import; such features come last. */
  lead: string | null;
  /** Null if the app made the feature. */
  source: string | null;
  /** A deleted feature leaves only its lead. */
  deleted: boolean;
  /** Today's content, and the fields edited since `source`. Null if `source` is up to date. */
  edit: { content: FeatureContent; fields: readonly FeatureField[] } | null;
}

export interface DocumentOutput {
  /** Names a document that has no frame. */
  name: string;
  /** Null if the app made the document. */
  frame: DocumentFrame | null;
  fields: MetaField[];
  attachments: Attachments;
  /** Whether any placemark is new to the document, and so goes at its end. */
  hasAdded: boolean;
  /** False for a bare KML file, which gets no links to added photos and icons. */
  inArchive: boolean;
  /** Stands for the numbers that edited and added features hold, which a Schema must fit. */
  listEditedNumbers(): Promise<{ key: string; value: number }[]>;
  /** The file name extension of a stored image, such as `jpg`. */
  extensionOf(blob: BlobHash): Promise<string>;
  /** As for reading. It tells which photo a `data:` image is. */
  keepBytes(bytes: Uint8Array): Promise<BlobHash>;
}
