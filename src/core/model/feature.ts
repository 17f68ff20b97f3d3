import type { FeatureKind, Geometry } from './geometry';

/** The hex SHA-256 under which stored bytes are kept. */
export type BlobHash = string;

/** `#RRGGBBAA`, upper case. */
export type HexColor = string;

/** A built-in glyph by name, or an image: one of the user's own, or one from inside a KMZ. */
export type IconId = `builtin:${string}` | `image:${BlobHash}`;

export type MetaValues = Record<string, string | number>;

export const MAX_PHOTOS = 20;

/** A picture of a feature. Its hash identifies it, so a feature holds each picture once. */
export interface Photo {
  blob: BlobHash;
  /** In pixels; 0 where the image's header does not say. */
  width: number;
  height: number;
  /** Milliseconds since 1970. */
  takenAt: number | null;
}

/** Everything about a feature that a user can edit. */
export interface FeatureContent {
  name: string;
  /** As the file holds it: plain text or HTML. */
  description: string;
  geometry: Geometry;
  color: HexColor;
  iconId: IconId | null;
  meta: MetaValues;
  photos: Photo[];
}

export type FeatureField = keyof FeatureContent;

/** A feature's id is unique within its file, and the same on every device. */
export interface FeatureRef {
  fileId: string;
  id: string;
}

export interface Feature extends FeatureContent, FeatureRef {
  kind: FeatureKind;
  /** Milliseconds since 1970. */
  createdAt: number;
}

/** What a list row shows. */
export type FeatureListing = Pick<Feature, 'fileId' | 'id' | 'kind' | 'name' | 'color' | 'iconId'>;

/** What the map draws. */
export type DrawableFeature = FeatureListing & Pick<Feature, 'geometry'>;

export function imageOfIcon(iconId: IconId | null): BlobHash | null {
  return iconId?.startsWith('image:') ? iconId.slice('image:'.length) : null;
}
