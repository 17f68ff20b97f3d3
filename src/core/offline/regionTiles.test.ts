import * as fc from 'fast-check';

import { removeRegionTiles } from './regionRemoval';
import { tilesOfArea } from './regionTiles';
import {
  createMemoryShelf,
  pngHeader,
  regionOf,
  tileName,
  tileNamesOf,
} from './testing/memoryShelf';
import { findTileUrlProblem, tidyTileUrl } from './tileServerUrl';

describe('the tiles of an area', () => {
  it('finds the tile that holds the Eiffel Tower', () => {
    const spot = regionOf({ bbox: [2.2945, 48.8584, 2.2945, 48.8584], minZoom: 16, maxZoom: 16 });
    expect(tileNamesOf(spot)).toEqual(['16/33185/22545']);
  });

  it('counts the whole world, poles included', () => {
    expect(regionOf().tileCount).toBe(1 + 4 + 16 + 64);
  });

  it('goes the short way across the 180th meridian', () => {
    const fiji = regionOf({ bbox: [177, -19, 182, -16], minZoom: 4, maxZoom: 4 });
    expect(tileNamesOf(fiji)).toEqual(['4/15/8', '4/0/8']);
  });

  it('lists exactly the tiles that it says it has, each once', () => {
    const world = tilesOfArea(regionOf({ maxZoom: 5 }));
    const all = Array.from({ length: world.count }, (_, index) => world.at(index));
    const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const sides = [degrees(-180, 180), degrees(-90, 90), degrees(0, 360), degrees(0, 90)] as const;
    const property = fc.property(...sides, (west, south, width, height) => {
      const north = Math.min(90, south + height);
      const region = regionOf({ bbox: [west, south, west + width, north], minZoom: 1, maxZoom: 4 });
      const held = all.filter(tilesOfArea(region).has).map(tileName);
      expect(tileNamesOf(region).sort()).toEqual(held.sort());
    });
    fc.assert(property, { seed: 6, numRuns: 150 });
  });
});

describe('deleting a region', () => {
  const west = regionOf({ id: 'west', bbox: [-100, 0, 10, 50], state: 'deleted' });
  const east = regionOf({ id: 'east', bbox: [-10, 0, 100, 50], state: 'failed' });

  async function tilesLeft(other: typeof east): Promise<string[]> {
    const shelf = createMemoryShelf();
    for (const name of [west, east].flatMap(tileNamesOf)) shelf.tiles.set(name, pngHeader());
    await removeRegionTiles(west, [west, other], shelf);
    return [...shelf.tiles.keys()].sort();
  }

  it('keeps the tiles that another region needs, even an unfinished one', async () => {
    expect(await tilesLeft(east)).toEqual(tileNamesOf(east).sort());
  });

  it('empties the shelf when no other region uses it', async () => {
    expect(await tilesLeft({ ...east, shelfId: 'another' })).toEqual([]);
    expect(await tilesLeft({ ...east, state: 'deleted' })).toEqual([]);
  });
});

it.each([
  ['https://maps.example/{z}/{x}/{y}.png?key=1', null],
  [' https://{s}.maps.example/%7Bz%7D/%7bx%7d/{y} ', null],
  ['http://localhost:8080/{z}/{x}/{y}.png', null],
  ['https://notopenstreetmap.org/{z}/{x}/{y}.png', null],
  ['https://tile.openstreetmap.org/{z}/{x}/{y}.png', 'volunteer'],
  ['http://{s}.TILE.OpenStreetMap.org./{z}/{x}/{y}.png', 'volunteer'],
  ['https://b.tile.opentopomap.org/{z}/{x}/{y}.png', 'volunteer'],
  ['https://a.tile-cyclosm.openstreetmap.fr/cyclosm/{z}/{x}/{y}.png', 'volunteer'],
  ['http://maps.example/{z}/{x}/{y}.png', 'plainHttp'],
  ['https://maps.example/{z}/{x}.png', 'invalid'],
  ['https://maps.example/{z}/{x}/{y}.png?key={apikey}', 'invalid'],
  ['file:///tiles/{z}/{x}/{y}', 'invalid'],
  ['', 'invalid'],
])('judges the tile address "%s" as %s', (text, problem) => {
  expect(findTileUrlProblem(tidyTileUrl(text))).toBe(problem);
});
