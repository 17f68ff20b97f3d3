import { strToU8 } from 'fflate';

import { streamBytes } from '../../bytes/byteSource';
import { writeKml } from '../../kml/writeKml';
import type { FeatureContent, FeatureField } from '../../model/feature';
import { STRIDE, type VertexRun } from '../../model/geometry';
import type { ReadFeature } from '../documentTypes';
import { readDocument } from '../readDocument';

const pace = async () => {};
const opener = (content: string | Uint8Array) => () =>
  streamBytes(typeof content === 'string' ? strToU8(content) : content);
const keepBytes = async (bytes: Uint8Array) => `bytes:${bytes.join(' ')}`;

export const kml = (body: string) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>${body}</Document></kml>`;

export const point = (inside = '') =>
  `<Placemark>${inside}<Point><coordinates>25,54</coordinates></Point></Placemark>`;

export const line = (inside = '', coordinates = '25,54 26,55') =>
  `<Placemark>${inside}<LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`;

export const polygon = (inside = '', coordinates = '0,0 1,0 1,1 0,0') =>
  `<Placemark>${inside}<Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;

export const lineStyle = (id: string, color = 'ff0000ff') =>
  `<Style id="${id}"><LineStyle><color>${color}</color></LineStyle></Style>`;

export const styleUrl = (url: string) => `<styleUrl>${url}</styleUrl>`;

export const html = (text: string) => `<description><![CDATA[${text}]]></description>`;

/** Longitudes and latitudes. */
export const placesOf = ({ xyz }: VertexRun) => [...xyz].filter((_, at) => at % STRIDE < 2);

/** Reads a document with the other entries of its archive. A picture's text stands for its hash. */
export async function read(
  content: string | Uint8Array,
  entries: Record<string, string> = {},
  path = 'doc.kml',
) {
  const others = Object.entries(entries);
  const attachments = new Map(others.filter(([name]) => !name.endsWith('.kml')));
  const linked = others.filter(([name]) => !attachments.has(name));
  const reader = readDocument(
    {
      open: opener(content),
      path,
      linked: new Map(linked.map(([name, text]) => [name, opener(text)])),
      attachments,
      describePhoto: async (blob) => ({ blob, width: 0, height: 0, takenAt: null }),
      keepBytes,
    },
    pace,
  );
  const features: ReadFeature[] = [];
  let step = await reader.next();
  for (; !step.done; step = await reader.next()) features.push(...step.value);
  for (const { indexes, ...look } of step.value.lateLooks) {
    for (const index of indexes) Object.assign(features[index]!, look);
  }
  return { ...step.value, features, attachments };
}

/** The document as it is exported, after any changes to its first feature. */
export async function write(
  { features, frame, fields, attachments }: Awaited<ReturnType<typeof read>>,
  changes?: Partial<FeatureContent>,
) {
  const edited = Object.keys(changes ?? {}) as FeatureField[];
  async function* placemarks() {
    yield features.map(({ lead, source, ...content }, index) => {
      const isEdited = index === 0 && changes;
      const edit = isEdited ? { content: { ...content, ...changes }, fields: edited } : null;
      return { lead, source, deleted: false, edit };
    });
  }
  const output = {
    name: '',
    frame,
    fields,
    attachments,
    inArchive: true,
    hasAdded: false,
    listEditedNumbers: async () => [],
    extensionOf: async () => 'jpg',
    keepBytes,
  };
  let text = '';
  for await (const piece of writeKml(output, placemarks(), pace)) text += piece;
  return text;
}
