import { read } from '../document/testing/documents';
import { UNSTYLED_COLORS } from '../document/vertexValues';

const track = (inside, points = '<trkpt lat="1" lon="2"/>') =>
  `<trk>${inside}<trkseg>${points}</trkseg></trk>`;
const extensions = (inside) => `<extensions>${inside}</extensions>`;
const readGpx = (body) => read(`<gpx>${body}</gpx>`);

it.each([
  ['<x:TrackExtension><x:DisplayColor>DarkRed</x:DisplayColor></x:TrackExtension>', '#8B0000FF'],
  ['<x:DisplayColor>Transparent</x:DisplayColor>', UNSTYLED_COLORS.line],
  ['<line><color>1a2b3c</color><opacity>0.5</opacity></line>', '#1A2B3C80'],
  ['<osmand:color>#801a2b3c</osmand:color>', '#1A2B3C80'],
  ['<locus:lsColorBase>#96FF0000</locus:lsColorBase>', '#FF000096'],
  ['<x:DisplayColor>Red</x:DisplayColor><line><color>E01020</color></line>', '#E01020FF'],
])('takes the colour from %s', async (inside, color) => {
  expect((await readGpx(track(extensions(inside)))).features[0].color).toBe(color);
});

it("gives OsmAnd's colour for the whole file to tracks without their own", async () => {
  const [blue, red] = ['blue', 'red'].map((name) => extensions(`<color>${name}</color>`));
  const { features } = await readGpx(track('') + track(blue) + red);
  expect(features.map(({ color }) => color)).toEqual(['#FF0000FF', '#0000FFFF']);
});

it.each([
  ['2020-01-01T10:00:00.250Z', Date.UTC(2020, 0, 1, 10, 0, 0, 250)],
  ['2020-01-01T12:00:00+02:00', Date.UTC(2020, 0, 1, 10)],
  [' 2020-01-01 10:00:00 ', Date.UTC(2020, 0, 1, 10)],
  ['0001-01-01T00:00:00Z', undefined],
  ['1600000000', undefined],
])('reads the time %j', async (text, time) => {
  const { features } = await readGpx(`<wpt lat="1" lon="2"><time>${text}</time></wpt>`);
  expect(features[0].geometry[0].run.times?.[0]).toBe(time);
});

it("reads a waypoint's texts, symbol and fields", async () => {
  const { features } = await readGpx(
    `<wpt lon="25,5" lat=" 54 "><ele>9</ele><cmt>b</cmt><desc>a</desc><link href="https://example.org"/><sym>Summit</sym>${extensions('<ogr:plot>007</ogr:plot>')}</wpt>`,
  );
  expect(features[0]).toMatchObject({
    description: 'a\nb\nhttps://example.org',
    iconId: 'builtin:image-filter-hdr',
    meta: { plot: '007' },
  });
  expect([...features[0].geometry[0].run.xyz]).toEqual([25.5, 54, 9]);
});

it('counts what it cannot draw', async () => {
  const points = '<trkpt lat="1" lon="2"/><trkpt lat="91" lon="2"/><trkpt/>';
  const { undrawn } = await readGpx(`${track('', points)}<rte/><wpt/>`);
  expect(undrawn).toMatchObject({ badPositions: 2, emptyPlacemarks: 2 });
});
