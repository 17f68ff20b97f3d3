import * as fc from 'fast-check';

import { streamBytes } from '@core/bytes/byteSource';
import { descriptionFromText, readableText } from '@core/text/readableText';

import { addFeature, deleteFeature, updateFeature } from '../library/featureActions';
import { changeFields } from '../library/fieldActions';
import { addFile } from '../library/fileActions';
import { openTestLibrary, sampleContent } from '../testing/testLibrary';
import {
  exportedBytes,
  exportedText,
  featuresOf,
  importContent,
  kmlOf,
  pngOf,
} from '../testing/transferHelpers';
import { color, drawnFeature, FIELDS, meta, typedText, vertex } from './testing/arbitraries';

let library, photos;
beforeEach(async () => {
  library = await openTestLibrary();
  photos = [];
  for (const size of [1, 2, 3]) {
    const blob = await library.blobs.put(streamBytes(pngOf(size, size)));
    photos.push({ blob, width: size, height: size, takenAt: size === 2 ? 1.7e12 : null });
  }
});

const contentOf = ({ name, description, geometry, color, iconId, meta, photos }) => {
  return { name, text: readableText(description), geometry, color, iconId, meta, photos };
};
const contentsOf = async (file) => (await featuresOf(library, file.id)).map(contentOf);
const throughKmz = async (file) =>
  importContent(library, await exportedBytes(library, file.id, 'kmz'));

it('gives back any drawn file after export and import', () =>
  fc.assert(
    fc.asyncProperty(fc.array(drawnFeature(photos), { maxLength: 5 }), async (features) => {
      const file = await addFile(library, { name: 'Drawn', folderId: null });
      await changeFields(library, file.id, () => FIELDS);
      for (const feature of features) await addFeature(library, file.id, feature);
      const again = await throughKmz(file);
      expect(await contentsOf(again)).toEqual(features.map(contentOf));
      expect(again.metadataSchema).toEqual(FIELDS);
    }),
    { seed: 5, numRuns: 150 },
  ));

it('drops only the control characters that XML cannot hold', async () => {
  const file = await addFile(library, { name: 'Drawn', folderId: null });
  await addFeature(
    library,
    file.id,
    sampleContent({ name: 'a\u0001b\u000b\tc\uffff', meta: { k: 'x\u0000y' } }),
  );
  for (const format of ['kmz', 'gpx']) {
    const again = await importContent(library, await exportedBytes(library, file.id, format));
    expect((await contentsOf(again))[0].name).toBe('ab\tc');
  }
});

describe("editing a colleague's file", () => {
  const list = '25.10,54.100,1.50 25.20,54.200,2.50 25.30,54.100,3.50';
  const SHAPES = [
    '<Point><extrude>1</extrude><coordinates>25.10,54.100,1.50</coordinates></Point>',
    `<LineString id="l"><altitudeMode>absolute</altitudeMode><coordinates>\n  ${list}\n</coordinates></LineString>`,
    `<Polygon><outerBoundaryIs><LinearRing><coordinates>${list} 25.10,54.100,1.50</coordinates></LinearRing></outerBoundaryIs><innerBoundaryIs><LinearRing><coordinates>1.0,1 2.0,1 2.0,2 1.0,1</coordinates></LinearRing></innerBoundaryIs></Polygon>`,
    `<gx:Track xmlns:gx="http://www.google.com/kml/ext/2.2">${[0, 1, 2].map((i) => `<when>2026-05-01T10:0${i}:00+03:00</when>`).join('')}${list
      .split(' ')
      .map((tuple) => `<gx:coord>${tuple.replaceAll(',', ' ')}</gx:coord>`)
      .join('')}</gx:Track>`,
  ];
  /** What no edit may touch inside a placemark. */
  const extrasOf = (i) => [
    `<!-- note ${i} -->`,
    `<LookAt><range>${i}00</range></LookAt>`,
    `<x:tag xmlns:x="urn:x">${i}</x:tag>`,
  ];
  const PLACEMARKS = SHAPES.map(
    (shape, i) =>
      `<Placemark id="p${i}"><name>P${i}</name><description>Text ${i}</description>${extrasOf(i).join('')}<styleUrl>#s</styleUrl>${shape}</Placemark>`,
  );
  const AROUND = [
    '<Style id="s"><LineStyle><color>ff0000ff</color><width>7</width></LineStyle></Style>\n<Folder><name>North</name>',
    '<GroundOverlay><Icon><href>https://maps.test/a.png</href></Icon></GroundOverlay>',
    '</Folder>\n<Placemark><name>No place</name></Placemark>',
    '<NetworkLink><Link><href>https://maps.test/b.kml</href></Link></NetworkLink>',
  ];
  const TEXT = kmlOf(PLACEMARKS.map((placemark, i) => AROUND[i] + placemark).join(''));

  const withFirstVertexAt = ([lon, lat], { geometry: [part] }) => {
    const xyz = part.run.xyz.slice();
    xyz.set([lon, lat]);
    return { geometry: [{ ...part, run: { ...part.run, xyz } }] };
  };
  const edit = () =>
    fc.oneof(
      typedText.map((name) => ({ name })),
      typedText.map((text) => ({ description: descriptionFromText(text) })),
      color.map((value) => ({ color: value })),
      meta.map(({ age: _age, ...texts }) => ({ meta: texts })),
      fc.subarray(photos).map((chosen) => ({ photos: chosen })),
      vertex.map((place) => (current) => withFirstVertexAt(place, current)),
      fc.constant('delete'),
    );

  it('changes nothing but what was edited, whatever the edits', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(fc.nat(3), edit()), { maxLength: 6 }), async (edits) => {
        const file = await importContent(library, TEXT);
        const features = await featuresOf(library, file.id);
        const deleted = new Set();
        for (const [index, change] of edits) {
          if (change === 'delete') deleted.add(index);
          if (deleted.has(index)) await deleteFeature(library, features[index]);
          else await updateFeature(library, features[index], change);
        }

        expect(await contentsOf(await throughKmz(file))).toEqual(await contentsOf(file));
        const text = await exportedText(library, file.id);
        const anyEdited = /<Placemark id=.*?<\/Placemark>/gs;
        expect(text.replace(anyEdited, '')).toBe(TEXT.replace(anyEdited, ''));
        PLACEMARKS.forEach((placemark, i) => {
          if (deleted.has(i)) return;
          const written = text.match(anyEdited).find((found) => found.includes(`id="p${i}"`));
          if (edits.every(([index]) => index !== i)) expect(written).toBe(placemark);
          const kept = placemark.match(
            /25\.[23]0[, ]54\.\d00[, ]\d\.50|<when>.*?<|<innerB.*<\/innerB|<extrude>|absolute/g,
          );
          for (const piece of [...extrasOf(i), ...kept]) expect(written).toContain(piece);
        });
      }),
      { seed: 6, numRuns: 200 },
    ));
});
