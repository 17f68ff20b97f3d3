import type { BlobHash } from './feature';

export type FileFormat = 'kml' | 'kmz' | 'gpx';
export type SyncState = 'local' | 'synced' | 'dirty' | 'conflict';

export const MAX_NAME_LENGTH = 80;

export const MIME_TYPES: Record<FileFormat, string> = {
  kml: 'application/vnd.google-earth.kml+xml',
  kmz: 'application/vnd.google-earth.kmz',
  gpx: 'application/gpx+xml',
};

export interface MetaField {
  key: string;
  label: string;
  type: 'text' | 'number' | 'date' | 'choice';
  options: string[];
}

/** Times in the library are milliseconds since 1970. */
export interface LibraryFolder {
  id: string;
  parentId: string | null;
  name: string;
  createdAt: number;
  /** Rises inside the transaction of every edit. */
  editCount: number;
}

export interface GeoFile {
  id: string;
  folderId: string | null;
  /** Without the extension. */
  name: string;
  format: FileFormat;
  /** False for GPX. */
  editable: boolean;
  visible: boolean;
  metadataSchema: MetaField[];
  featureCount: number;
  cloudPath: string | null;
  syncState: SyncState;
  updatedAt: number;
  /** Rises inside the transaction of every edit. */
  editCount: number;
}

export interface CustomIcon {
  id: string;
  name: string;
  blob: BlobHash;
}
