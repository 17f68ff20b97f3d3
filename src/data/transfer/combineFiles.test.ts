import { addFile } from '../library/fileActions';
import { requireFile } from '../library/fileRows';
import { moveFeature } from '../library/moveFeature';
import { openTestLibrary } from '../testing/testLibrary';
import {
  exportedArchive,
  exportedBytes,
  exportedText,
  featuresOf,
  importContent,
  kmlOf,
  pngOf,
  pointOf,
  zipOf,
} from '../testing/transferHelpers';
import { copyAsKml, mergeFiles } from './combineFiles';

const PLACE = { name: 'Merged', folderId: null };
const ring = (size) =>
  `<LinearRing><coordinates>0,0 ${size},0 ${size},${size} 0,0</coordinates></LinearRing>`;

/** Two colleagues' files use the same style id, image names and field name. */
function colleagueFile(color, type, value, size) {
  const body = `<Style id="s"><IconStyle><color>${color}</color><Icon><href>files/i.png</href></Icon></IconStyle><PolyStyle><color>${color}</color></PolyStyle></Style>
<Schema name="t" id="t"><SimpleField name="age" type="${type}"/></Schema>
${pointOf('Plot', `<description><![CDATA[<img src="files/p.png">]]></description><styleUrl>#s</styleUrl><ExtendedData><SchemaData schemaUrl="#t"><SimpleData name="age">${value}</SimpleData></SchemaData></ExtendedData>`)}
<Placemark><name>Stand ${size}</name><TimeSpan><begin>2020</begin></TimeSpan><styleUrl>#s</styleUrl><Polygon><outerBoundaryIs>${ring(2)}</outerBoundaryIs><innerBoundaryIs>${ring(1)}</innerBoundaryIs></Polygon></Placemark>`;
  return zipOf({
    'doc.kml': kmlOf(body),
    'files/p.png': pngOf(size, 1),
    'files/i.png': pngOf(size, 2),
  });
}

const look = ({ color, iconId, photos, geometry, meta }) => ({
  color,
  iconId,
  photos,
  geometry,
  age: `${meta.age}`,
});

let library, first, second;
beforeEach(async () => {
  library = await openTestLibrary();
  first = await importContent(library, colleagueFile('ff0000ff', 'int', 45, 10), 'First');
  second = await importContent(library, colleagueFile('ff00ff00', 'string', 'old', 20), 'Second');
});

const throughExport = async (fileId) =>
  featuresOf(
    library,
    (await importContent(library, await exportedBytes(library, fileId, 'kmz'))).id,
  );

it('merges with each feature keeping its style, images, holes and values', async () => {
  const originals = [
    ...(await featuresOf(library, first.id)),
    ...(await featuresOf(library, second.id)),
  ];
  const merged = await mergeFiles(library, [first.id, second.id], PLACE);
  const features = await throughExport(merged.id);

  expect(features.map((f) => f.name)).toEqual(['Plot', 'Stand 10', 'Plot (2)', 'Stand 20']);
  expect(features.map(look)).toEqual(originals.map(look));
  expect(new Set(features.map((f) => f.iconId)).size).toBe(3);
  expect(merged.metadataSchema).toMatchObject([{ key: 'age', type: 'text' }]);
  expect(await exportedText(library, merged.id)).toContain('<begin>2020</begin>');
  expect(await requireFile(library.db, first.id)).toEqual(first);
});

it('moves a feature into a file that uses the same names', async () => {
  const [plot] = await featuresOf(library, first.id);
  const staying = await featuresOf(library, second.id);
  await moveFeature(library, plot, second.id);
  expect((await throughExport(second.id)).map(look)).toEqual([...staying, plot].map(look));
  expect((await throughExport(first.id)).map((f) => f.name)).toEqual(['Stand 10']);
  expect(Object.keys(await exportedArchive(library, first.id))).not.toContain('files/p.png');
});

it('moves a feature on again with its photo', async () => {
  const [plot] = await featuresOf(library, first.id);
  const third = await addFile(library, PLACE);
  await moveFeature(library, await moveFeature(library, plot, second.id), third.id);
  expect((await throughExport(third.id)).map(look)).toEqual([look(plot)]);
});

it('merges GPX only after it is copied as KML, times included', async () => {
  const point = (lon, minute) =>
    `<trkpt lat="54" lon="${lon}"><ele>9</ele><time>2026-05-01T10:0${minute}:00Z</time></trkpt>`;
  const track = await importContent(
    library,
    `<gpx version="1.1"><trk><name>Walk</name><trkseg>${point(25, 0)}${point(26, 1)}</trkseg></trk></gpx>`,
    'Walk',
  );
  await expect(mergeFiles(library, [first.id, track.id], PLACE)).rejects.toMatchObject({
    code: 'files:mergeSources',
  });

  const copy = await copyAsKml(library, track.id);
  expect(copy).toMatchObject({ name: 'Walk', format: 'kml', editable: true });
  expect((await throughExport(copy.id))[0].geometry).toEqual(
    (await featuresOf(library, track.id))[0].geometry,
  );
  expect((await mergeFiles(library, [first.id, copy.id], PLACE)).featureCount).toBe(3);
});
