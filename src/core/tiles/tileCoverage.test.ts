import { centreTile, hasStoredTile } from './tileCoverage';
import { fillTileUrl, type OfflineTileLayer } from './tileLayer';

const BERLIN = { lon: 13.4, lat: 52.52 };

it('names the tile at the centre, no deeper than its source goes', () => {
  const urlAt = (zoom: number) =>
    fillTileUrl('/{z}/{x}/{y}.png', centreTile({ center: BERLIN, zoom }, 10));
  expect([urlAt(9.6), urlAt(15)]).toEqual(['/10/550/335.png', '/10/550/335.png']);
  expect(centreTile({ center: { lon: 180, lat: -90 }, zoom: 1 }, 10)).toEqual({ z: 1, x: 1, y: 1 });
});

it('counts a stored tile from up to three zooms below', async () => {
  const layer: OfflineTileLayer = {
    kind: 'offline',
    key: 'stored',
    directory: '',
    maxZoom: 16,
    attribution: '',
    readTile: async (tile) =>
      fillTileUrl('{z}/{x}/{y}', tile) === '10/550/335' ? new Uint8Array(1) : null,
  };
  const found = await Promise.all(
    [9, 10, 13, 14].map((zoom) => hasStoredTile(layer, { center: BERLIN, zoom })),
  );
  expect(found).toEqual([false, true, true, false]);
});
