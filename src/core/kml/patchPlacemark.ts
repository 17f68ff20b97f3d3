import type { Pace } from '../async/job';
import type { DocumentOutput } from '../document/documentTypes';
import { spellInstant } from '../document/vertexValues';
import {
  imageOfIcon,
  type BlobHash,
  type FeatureContent,
  type FeatureField,
} from '../model/feature';
import { parseInSteps } from '../xml/readXml';
import { runPaced } from '../xml/steps';
import {
  childText,
  newElement,
  prefixOf,
  removeChildren,
  setContent,
  spellInSteps,
  type XmlElement,
} from '../xml/xmlTree';
import type { ArchiveContents } from './archiveContents';
import { earthHrefOfIcon } from './builtinIcons';
import { ensurePath } from './childOrder';
import type { KmlFrame } from './kmlFrame';
import type { SchemaPlan } from './patchFields';
import { patchGeometry } from './patchGeometry';
import { patchColor, patchIcon } from './patchStyle';
import {
  joinGallery,
  mentionsInElements,
  mentionsInHtml,
  PictureFinder,
  splitGallery,
} from './placemarkPhotos';
import { StyleSheet } from './styleSheet';

const PHOTO_WIDTH_STYLE = 'max-width:500px';

function patchText(placemark: XmlElement, name: string, text: string): void {
  if (childText(placemark, name) === text) return;
  if (text) setContent(ensurePath(placemark, name), text);
  else removeChildren(placemark, (child) => child.name === name);
}

/** Writes a feature's edited fields into its placemark. A new feature starts from an empty one. */
export class PlacemarkPatcher {
  private readonly styles: StyleSheet;
  private readonly pictures: PictureFinder;

  constructor(
    output: DocumentOutput,
    private readonly frame: KmlFrame,
    private readonly schemas: SchemaPlan,
    private readonly archive: ArchiveContents,
    private readonly pace: Pace,
  ) {
    this.styles = new StyleSheet(new Map(frame.styles));
    this.pictures = new PictureFinder(output.attachments, (bytes) => output.keepBytes(bytes), pace);
  }

  async patch(
    source: string | null,
    content: FeatureContent,
    fields: readonly FeatureField[],
  ): Promise<string> {
    const { pace } = this;
    const placemark = source ? await runPaced(parseInSteps(source), pace) : newElement('Placemark');
    const isEdited = (field: FeatureField): boolean => source === null || fields.includes(field);

    if (isEdited('name')) patchText(placemark, 'name', content.name);
    if (isEdited('description') || isEdited('photos')) {
      await this.patchDescription(placemark, content, isEdited('description'));
    }
    if (isEdited('geometry')) await runPaced(patchGeometry(placemark, content.geometry), pace);
    if (isEdited('meta')) this.schemas.patchValues(placemark, content.meta);
    const changesIcon = isEdited('iconId') && content.geometry.some(({ kind }) => kind === 'point');
    // A stock pin may be all that gave the feature its colour.
    if (isEdited('color') || changesIcon) patchColor(placemark, content, this.styles);
    if (changesIcon) {
      const image = imageOfIcon(content.iconId);
      const link = image && (await this.archive.linkOf(image, 'icons'));
      patchIcon(placemark, link ?? earthHrefOfIcon(content.iconId));
    }
    const prefix = source ? prefixOf(placemark.tag) : this.frame.prefix;
    return runPaced(spellInSteps(placemark, prefix), pace);
  }

  /** Pictures stay where the source shows them. Those that lose their place join the gallery. */
  private async patchDescription(
    placemark: XmlElement,
    { description, photos }: FeatureContent,
    hasNewText: boolean,
  ): Promise<void> {
    const old = childText(placemark, 'description');
    let text = hasNewText ? description : splitGallery(old).text;
    const shown = new Set<BlobHash>();
    const staying = [...mentionsInHtml(text), ...mentionsInElements(placemark)];
    for (const { links, markup, holder } of staying) {
      const blob = await this.pictures.find(links);
      if (!blob) continue;
      if (photos.some((photo) => photo.blob === blob)) shown.add(blob);
      else if (holder) removeChildren(holder[1], (child) => child === holder[0]);
      else text = text.replace(markup!, '');
    }

    const gallery: string[] = [];
    const oldMarkup = new Map<BlobHash, string>();
    for (const { links, markup } of mentionsInHtml(old)) {
      const blob = await this.pictures.find(links);
      if (blob) oldMarkup.set(blob, markup!);
      // Pictures on the web are no photos of ours, and the user never saw them in the text.
      else if (/<img/i.test(markup!) && !text.includes(markup!)) gallery.push(markup!);
    }
    for (const { blob, takenAt } of photos) {
      if (shown.has(blob)) continue;
      const link = oldMarkup.has(blob) ? null : await this.archive.linkOf(blob, 'photos');
      const taken = takenAt === null ? '' : ` data-taken="${spellInstant(takenAt)}"`;
      const added = link && `<img src="${link}" style="${PHOTO_WIDTH_STYLE}"${taken}>`;
      const markup = oldMarkup.get(blob) ?? added;
      if (markup) gallery.push(markup);
    }
    patchText(placemark, 'description', joinGallery(text, gallery));
  }
}
