import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Pace } from '../async/job';
import type { Attachments } from '../document/documentTypes';
import { parseInstant } from '../document/vertexValues';
import type { BlobHash } from '../model/feature';
import { holdsMarkup, keepSpacing } from '../text/readableText';
import { childElements, contentOf, visitElements, type XmlElement } from '../xml/xmlTree';
import { EntryIndex, linkInTag, unescapePercents } from './archiveLinks';

const IMAGE_FILE = /\.(?:jpe?g|png|gif|webp|bmp|hei[cf]|avif|tiff?)$/i;
const IMAGE_TAG = `<img\\s[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>|<img\\s[^<>]*>`;
const PHOTO_MARKUP = new RegExp(
  `(<a\\s[^<>]*>)(?:\\s*(${IMAGE_TAG})\\s*|[^<]*)</a>|${IMAGE_TAG}`,
  'gi',
);
const DATA_IMAGE = /^data:image\/[^,]{1,80};base64,/i;
const BASE64_SLICE = 32 * 1024;

const GALLERY_START = '<div class="map-photos">';
const [SPACED_START, SPACED_END] = keepSpacing('\n').split('\n') as [string, string];

/** A place where a placemark shows a picture. */
export interface PhotoMention {
  /** Best first: a thumbnail's link to the full picture comes before the thumbnail. */
  links: string[];
  /** In a description. */
  markup?: string;
  /** Elsewhere: the element to remove with the photo, and its parent. */
  holder?: [element: XmlElement, parent: XmlElement];
}

/** Photos that the app adds follow the description's text, in a block of their own. */
export function joinGallery(text: string, images: string[]): string {
  if (images.length === 0) return text;
  const isPlain = !holdsMarkup(text) && !text.includes('<');
  const body = isPlain && text.includes('\n') ? keepSpacing(text) : text;
  return `${body}${GALLERY_START}${images.join('')}</div>`;
}

export function splitGallery(description: string): { text: string; gallery: string } {
  const cut = description.endsWith('</div>') ? description.lastIndexOf(GALLERY_START) : -1;
  const gallery = cut < 0 ? '' : description.slice(cut + GALLERY_START.length, -'</div>'.length);
  if (!gallery || gallery.replace(PHOTO_MARKUP, '')) return { text: description, gallery: '' };
  const text = description.slice(0, cut);
  const inner = text.slice(SPACED_START.length, -SPACED_END.length);
  const wasWrapped = keepSpacing(inner) === text && inner.includes('\n') && !holdsMarkup(inner);
  return { text: wasWrapped ? inner : text, gallery };
}

export function mentionsInHtml(html: string): PhotoMention[] {
  if (!html.includes('<')) return [];
  return Array.from(html.matchAll(PHOTO_MARKUP), ([markup, anchor, thumbnail]) => {
    const target = anchor ? linkInTag(anchor) : '';
    const image = anchor ? thumbnail : markup;
    const links = [
      ...(IMAGE_FILE.test(target) ? [target] : []),
      ...(image ? [linkInTag(image)] : []),
    ];
    return { links, markup };
  }).filter(({ links }) => links.length > 0);
}

/** Google Earth's carousel, and the attachments that Locus and OruxMaps list in ExtendedData. */
export function mentionsInElements(placemark: XmlElement): PhotoMention[] {
  const mentions: PhotoMention[] = [];
  for (const parent of childElements(placemark)) {
    if (parent.name !== 'Carousel' && parent.name !== 'ExtendedData') continue;
    for (const child of childElements(parent)) {
      if (child.name === 'Data' || child.name === 'SchemaData') continue;
      const inspect = (element: XmlElement, above = parent): void => {
        const link = childElements(element).length === 0 ? contentOf(element) : '';
        if (/^imageUrl$/i.test(element.name))
          mentions.push({ links: [link], holder: [child, parent] });
        else if (IMAGE_FILE.test(link)) mentions.push({ links: [link], holder: [element, above] });
      };
      visitElements(child, inspect, parent);
    }
  }
  return mentions;
}

export function takenAtOf({ markup }: PhotoMention): number | undefined {
  const time = parseInstant(/ data-taken="([^"]*)"/.exec(markup ?? '')?.[1] ?? '');
  return Number.isNaN(time) ? undefined : time;
}

/** Finds the stored picture behind a link: an entry of the archive, or a `data:` address. */
export class PictureFinder {
  private readonly index: EntryIndex;

  constructor(
    private readonly attachments: Attachments,
    private readonly keepBytes: (bytes: Uint8Array) => Promise<BlobHash>,
    private readonly pace: Pace,
  ) {
    this.index = new EntryIndex(attachments.keys());
  }

  async find(links: string[]): Promise<BlobHash | undefined> {
    for (const link of links) {
      const header = DATA_IMAGE.exec(link)?.[0];
      const blob = header
        ? await this.keepEmbedded(unescapePercents(link.slice(header.length)))
        : this.attachments.get(this.index.find(link) ?? '');
      if (blob) return blob;
    }
    return undefined;
  }

  private async keepEmbedded(base64: string): Promise<BlobHash | undefined> {
    const bytes = new Uint8Array(Math.ceil(base64.length * 0.75));
    let length = 0;
    let digits = '';
    for (let at = 0; at < base64.length; at += BASE64_SLICE) {
      digits += base64.slice(at, at + BASE64_SLICE).replace(/[\s=]+/g, '');
      const isLast = at + BASE64_SLICE >= base64.length;
      const usable = isLast ? digits.length : digits.length - (digits.length % 4);
      let decoded: Uint8Array;
      try {
        decoded = fromBase64(digits.slice(0, usable));
      } catch {
        // A broken picture is no photo. Its text is kept like any other.
        return undefined;
      }
      bytes.set(decoded, length);
      length += decoded.length;
      digits = digits.slice(usable);
      await this.pace();
    }
    return length > 0 ? this.keepBytes(bytes.slice(0, length)) : undefined;
  }
}
