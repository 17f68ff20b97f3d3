import { existsSync } from 'node:fs';
import path from 'node:path';

export const TEST_BUILD_DIR = path.resolve(__dirname, '../../dist/e2e');

/** The test build names no real host. The browser resolves every `.test` name to the tile server. */
export const TEST_BUILD_SETTINGS = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SERVER_URL: '',
  EXPO_PUBLIC_OSM_TILE_URL: 'http://osm.tiles.test/{z}/{x}/{y}.png',
  EXPO_PUBLIC_TOPO_TILE_URL: 'http://topo.tiles.test/{z}/{x}/{y}.png',
  EXPO_PUBLIC_CYCLE_TILE_URL: '',
  EXPO_PUBLIC_THUNDERFOREST_KEY: '',
  EXPO_PUBLIC_OFFLINE_TILE_URL: '',
  EXPO_PUBLIC_DONATION_URL: 'http://donate.test/',
};

export function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    )
    .find(existsSync);
}
