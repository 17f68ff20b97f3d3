import type { Pace } from '../async/job';
import type { Attachments, DocumentInput, LateLook } from '../document/documentTypes';
import type { BlobHash, FeatureContent, IconId, Photo } from '../model/feature';
import { kindOfGeometry, type FeatureKind, type Geometry } from '../model/geometry';
import { childNamed, childText, type XmlElement } from '../xml/xmlTree';
import { iconOfEarthHref } from './builtinIcons';
import { FieldCatalog } from './kmlFields';
import {
  mentionsInElements,
  mentionsInHtml,
  PictureFinder,
  splitGallery,
  takenAtOf,
  type PhotoMention,
} from './placemarkPhotos';
import { colorOfLook, StyleSheet, stylingOf, type Styling } from './styleSheet';

interface LateGroup {
  styling: Styling;
  kind: FeatureKind;
  hasPoint: boolean;
  indexes: number[];
}

/** Turns placemarks into features, with the styles and fields that the document has shown so far. */
export class PlacemarkReader {
  readonly styles = new StyleSheet();
  readonly fields = new FieldCatalog();
  private readonly pictures: PictureFinder;
  private readonly icons = new Map<string | undefined, IconId | null>([[undefined, null]]);
  private readonly photos = new Map<BlobHash, Photo>();
  private readonly late = new Map<string, LateGroup>();
  private count = 0;

  constructor(
    private readonly input: DocumentInput,
    private readonly attachments: Attachments,
    pace: Pace,
  ) {
    this.pictures = new PictureFinder(attachments, (bytes) => input.keepBytes(bytes), pace);
  }

  /** Gives a promise only where pictures must be looked up: one for each placemark costs dearly. */
  read(placemark: XmlElement, geometry: Geometry): FeatureContent | Promise<FeatureContent> {
    const kind = kindOfGeometry(geometry);
    const hasPoint = kind === 'point' || geometry.some((part) => part.kind === 'point');
    const styling = stylingOf(placemark);
    const { look, missing } = this.styles.resolve(styling);
    if (missing || styling.url.includes('#', 1))
      this.defer({ styling, kind, hasPoint, indexes: [] });
    this.count++;

    const description = childText(placemark, 'description');
    const href = hasPoint ? look.href : undefined;
    const iconId = this.icons.get(href);
    const content: FeatureContent = {
      name: childText(placemark, 'name'),
      description: splitGallery(description).text,
      geometry,
      color: colorOfLook(look, kind),
      iconId: iconId ?? null,
      meta: this.fields.readValues(placemark),
      photos: [],
    };
    const mayHavePhotos =
      this.attachments.size > 0 ||
      description.includes('data:') ||
      childNamed(placemark, 'Carousel');
    const mentions = mayHavePhotos
      ? [...mentionsInHtml(description), ...mentionsInElements(placemark)]
      : [];
    if (iconId !== undefined && mentions.length === 0) return content;
    return this.addPictures(content, href, mentions);
  }

  /** Style addresses that lead out of the document. */
  outerStyleUrls(): string[] {
    return [...this.late.values()]
      .flatMap(({ styling }) => [styling.url, this.styles.resolve(styling).missing ?? ''])
      .filter((url) => url.indexOf('#') > 0);
  }

  async settleLateLooks(): Promise<LateLook[]> {
    const settled: LateLook[] = [];
    for (const { styling, kind, hasPoint, indexes } of this.late.values()) {
      if (this.styles.idOf(styling.url) === undefined) continue;
      const { look } = this.styles.resolve(styling);
      const iconId = await this.iconOf(hasPoint ? look.href : undefined);
      settled.push({ indexes, color: colorOfLook(look, kind), iconId });
    }
    return settled;
  }

  private defer(group: LateGroup): void {
    const key = JSON.stringify(group);
    if (!this.late.has(key)) this.late.set(key, group);
    this.late.get(key)!.indexes.push(this.count);
  }

  private async iconOf(href: string | undefined): Promise<IconId | null> {
    if (href !== undefined && !this.icons.has(href)) {
      const blob = await this.pictures.find([href]);
      this.icons.set(href, blob ? `image:${blob}` : iconOfEarthHref(href));
    }
    return this.icons.get(href) ?? null;
  }

  private async addPictures(
    content: FeatureContent,
    href: string | undefined,
    mentions: PhotoMention[],
  ): Promise<FeatureContent> {
    content.iconId = await this.iconOf(href);
    for (const mention of mentions) {
      const blob = await this.pictures.find(mention.links);
      if (!blob || content.photos.some((photo) => photo.blob === blob)) continue;
      const photo = this.photos.get(blob) ?? (await this.input.describePhoto(blob));
      this.photos.set(blob, photo);
      content.photos.push({ ...photo, takenAt: takenAtOf(mention) ?? photo.takenAt });
    }
    return content;
  }
}
