import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { partFromTuples } from '@core/model/geometry';
import { regionOfViewport } from '@core/scene/region';
import { drawable, phoneView, pointAt, squareAt, stageOf } from '@core/scene/testing/sceneSamples';
import type { TileLayer } from '@core/tiles/tileLayer';
import { renderThemed } from '@ui/testing/renderThemed';

import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './mapCanvasProps';

const mockNative = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  coordinateForPoint: jest.fn(),
  redraw: jest.fn(),
};

jest.mock('@state/useBlobUri', () => ({
  useBlobUri: (hash: string | null) => hash && `file:///${hash}`,
}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const viewNamed = (name: string) =>
    function NativeView({ ref, ...props }: { ref: never }) {
      useImperativeHandle(ref, () => mockNative);
      return createElement(name, { ...props, testID: name });
    };
  const names = ['Marker', 'Polygon', 'Polyline', 'UrlTile', 'WMSTile'];
  return {
    __esModule: true,
    default: viewNamed('MapView'),
    ...Object.fromEntries(names.map((name) => [name, viewNamed(name)])),
  };
});

const VIEW = phoneView(180, 55, 12);
const OSM: TileLayer = {
  kind: 'url',
  key: 'osm',
  urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png',
  maxZoom: 19,
};
const propsOf = (name: string) => screen.queryAllByTestId(name).map(({ props }) => props);
const send = (event: string, payload?: unknown) =>
  act(async () => void screen.getByTestId('MapView').props[event](payload));

function show(os: 'android' | 'ios', changes: Partial<MapCanvasProps> = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  const props = {
    label: 'Map',
    scene: stageOf([]).compose(VIEW),
    platformMap: null,
    tileLayers: [OSM],
    camera: VIEW,
    onViewportChange: jest.fn(),
    onTap: jest.fn(),
    ...changes,
  };
  renderThemed(<MapCanvas {...props} />);
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: VIEW } });
  return {
    ...props,
    update: (more: Partial<MapCanvasProps>) => screen.rerender(<MapCanvas {...props} {...more} />),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('hands the native map valid coordinates, holes and a casing under a white line', () => {
  const scene = stageOf([
    drawable('stand', { ...squareAt(180, 55, 0.02), holes: [squareAt(180, 55, 0.005).run] }),
    {
      ...drawable(
        'fence',
        partFromTuples('line', [
          [179.99, 55],
          [-179.99, 55],
        ]),
      ),
      color: '#FFFFFFFF',
    },
    drawable('stub', partFromTuples('line', [[179.97, 55.03]])),
  ]).compose(VIEW);
  show('android', { scene });
  const [polygon] = propsOf('Polygon');
  expect([polygon?.coordinates.length, polygon?.holes[0].length, polygon?.fillColor]).toEqual([
    4,
    4,
    '#C0202066',
  ]);
  const [casing, line] = propsOf('Polyline');
  expect(line?.coordinates).toEqual(
    [179.99, -179.99].map((lon) => ({
      longitude: expect.closeTo(lon, 6),
      latitude: expect.closeTo(55, 6),
    })),
  );
  expect(casing?.strokeWidth).toBeGreaterThan(line?.strokeWidth);
  expect(propsOf('Marker')).toMatchObject([{ accessibilityLabel: 'stub' }]);
});

it('stands a named marker on its position, and has Android redraw it when its image arrives', () => {
  const scene = stageOf([{ ...drawable('Gate', pointAt(180, 55)), iconId: 'image:abc' }]).compose(
    VIEW,
  );
  show('android', { scene });
  expect(propsOf('Marker')).toMatchObject([
    { tracksViewChanges: false, anchor: { x: 0.5, y: 20 / 52 }, centerOffset: { x: 0, y: 6 } },
  ]);
  mockNative.redraw.mockClear();
  fireEvent(screen.UNSAFE_getByType(Image), 'load');
  expect(mockNative.redraw).toHaveBeenCalledTimes(1);
});

it("replaces the platform's map with tiles, in order and beneath every shape", () => {
  const stored: TileLayer = {
    kind: 'offline',
    key: 's',
    directory: 'file:///tiles/',
    maxZoom: 14,
    attribution: '',
    readTile: async () => null,
  };
  const wms: TileLayer = { kind: 'wms', key: 'w', urlTemplate: 'https://wms.test/', opacity: 0.4 };
  const { update } = show('android', { tileLayers: [stored, OSM, wms] });
  expect(propsOf('MapView')).toMatchObject([
    { mapType: 'none', rotateEnabled: false, pitchEnabled: false },
  ]);
  expect([...propsOf('UrlTile'), ...propsOf('WMSTile')]).toMatchObject([
    {
      zIndex: -3,
      offlineMode: true,
      tileCachePath: 'file:///tiles/',
      maximumNativeZ: 14,
      shouldReplaceMapContent: true,
    },
    {
      zIndex: -2,
      urlTemplate: OSM.urlTemplate,
      maximumNativeZ: 19,
      shouldReplaceMapContent: false,
    },
    { zIndex: -1, opacity: 0.4 },
  ]);
  update({ platformMap: 'hybrid', tileLayers: [stored] });
  expect(propsOf('MapView')).toMatchObject([{ mapType: 'hybrid' }]);
  expect(propsOf('UrlTile')).toMatchObject([{ shouldReplaceMapContent: false }]);
});

it('holds a camera move until the map is ready', async () => {
  const { update, onViewportChange } = show('android');
  expect(onViewportChange).toHaveBeenCalledWith(VIEW, true);
  update({ camera: { center: { lon: 2, lat: 48 }, zoom: 16 } });
  expect(mockNative.animateCamera).not.toHaveBeenCalled();
  await send('onMapReady');
  expect(mockNative.animateCamera.mock.calls).toMatchObject([
    [{ center: { longitude: 2, latitude: 48 }, zoom: 16 }, {}],
  ]);
});

it("asks Apple's map where its true centre is once it rests", async () => {
  const { onViewportChange } = show('ios');
  const region = regionOfViewport(phoneView(20, 50, 10));
  mockNative.coordinateForPoint.mockResolvedValue({ longitude: 20, latitude: 50.02 });
  await send('onRegionChange', region);
  expect(onViewportChange).toHaveBeenLastCalledWith(
    expect.objectContaining({ center: { lon: 20, lat: 50 } }),
    false,
  );
  await send('onRegionChangeComplete', region);
  expect(onViewportChange).toHaveBeenLastCalledWith(
    phoneView(20, 50.02, expect.closeTo(10) as never),
    true,
  );
});

it('reports a tap on a marker once', async () => {
  const { onTap } = show('ios');
  const coordinate = { longitude: 25, latitude: 55 };
  await send('onPress', { nativeEvent: { coordinate, action: 'marker-press' } });
  await send('onMarkerPress', { nativeEvent: { coordinate } });
  await send('onPress', { nativeEvent: { coordinate } });
  expect(jest.mocked(onTap).mock.calls).toEqual([[{ lon: 25, lat: 55 }]]);
});
