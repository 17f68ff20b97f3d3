import { applyCheck, applyLayer, newWmsSource } from './sourceChecks';

const layers = ['EPSG:3857', 'EPSG:3857', null].map((mercatorCode, n) => ({
  name: `layer${n}`,
  title: `Layer ${n}`,
  group: null,
  mercatorCode,
}));
const catalog = { version: '1.3.0', imageFormat: 'image/png', layers };
const fresh = newWmsSource('id', 'https://maps.example/wms');
const chosen = applyLayer(fresh, catalog, catalog.layers[0]!);
const offering = (...indexes: number[]) => ({
  ...catalog,
  layers: indexes.map((index) => catalog.layers[index]!),
});

it('leaves a new source off until a layer is chosen', () => {
  expect(applyCheck(fresh, catalog)).toMatchObject({ enabled: false, problem: null });
  expect(chosen).toMatchObject({ enabled: true, layer: 'layer0', title: 'Layer 0' });
});

it('enables a source again when its service is back', () => {
  const failed = applyCheck(chosen, 'unreachable');
  expect(failed).toMatchObject({ enabled: false, problem: 'unreachable' });
  expect(applyCheck(failed, catalog)).toEqual(chosen);
});

it('disables a source whose layer is gone, or that lacks Web Mercator', () => {
  expect(applyCheck(chosen, offering(1, 2))).toMatchObject({
    enabled: false,
    problem: 'layerGone',
  });
  expect(applyCheck(chosen, offering(2))).toMatchObject({ enabled: false, problem: 'noMercator' });
  expect(applyLayer(fresh, catalog, catalog.layers[2]!).problem).toBe('noMercator');
});
