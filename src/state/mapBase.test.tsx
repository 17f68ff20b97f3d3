import { act, renderHook } from '@testing-library/react-native';

import type { TileLayer } from '@core/tiles/tileLayer';
import { probeTile } from '@data/tileProbe/probeTile';

import { listBaseMaps, useMapGround } from './mapBase';
import { useNetworkStore } from './networkStore';
import { usePreferences } from './preferencesStore';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@data/network/connection', () => ({ watchConnection: async () => {} }));
jest.mock('@data/tileProbe/probeTile', () => ({
  probeTile: jest.fn(),
  tileCacheDirectory: () => undefined,
}));
jest.useFakeTimers();

const CAMERA = { center: { lon: 25, lat: 55 }, zoom: 12 };
const NOTHING_STORED: TileLayer[] = [];
const STORED: TileLayer[] = [
  {
    kind: 'offline',
    key: 'stored',
    directory: '',
    maxZoom: 14,
    attribution: '© Tile maker',
    readTile: async () => new Uint8Array(1),
  },
];
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => useNetworkStore.setState({ online: true }));

it('offers six base maps on a phone, and falls back from one that has no key', () => {
  expect(listBaseMaps().map(({ type, usable }) => (usable ? type : `no ${type}`))).toEqual([
    'road',
    'satellite',
    'hybrid',
    'osm',
    'topo',
    'no cycle',
  ]);
  usePreferences.setState({ baseMap: 'cycle' });
  expect(renderHook(() => useMapGround(null, NOTHING_STORED)).result.current.platformMap).toBe(
    'road',
  );
});

it('says so while tiles are refused, and loads them afresh when they are back', async () => {
  usePreferences.setState({ baseMap: 'osm' });
  jest.mocked(probeTile).mockResolvedValueOnce(false).mockResolvedValue(true);
  const { result } = renderHook(() => useMapGround(CAMERA, NOTHING_STORED));
  await wait(1000);
  const refused = result.current;
  expect(refused.blank).toBe(true);
  await wait(15_000);
  expect(result.current.blank).toBe(false);
  expect(result.current.tileLayers[0]?.key).not.toBe(refused.tileLayers[0]?.key);
});

it.each([
  [STORED, { blank: false, tileLayers: STORED, credits: ['© Apple', '© Tile maker'] }],
  [NOTHING_STORED, { blank: true, tileLayers: [] }],
])("lays stored tiles over the platform's map only while offline (%#)", async (stored, offline) => {
  usePreferences.setState({ baseMap: 'road' });
  const { result } = renderHook(() => useMapGround(CAMERA, stored));
  await wait(1000);
  expect(result.current).toMatchObject({ blank: false, tileLayers: [] });
  act(() => useNetworkStore.setState({ online: false }));
  await wait(1000);
  expect(result.current).toMatchObject(offline);
});
