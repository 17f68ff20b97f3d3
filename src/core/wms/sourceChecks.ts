import type { WmsCatalog, WmsLayer, WmsProblem, WmsSource } from './wmsSource';
import { mapUrlTemplate } from './wmsUrls';

/** Lets the base map show through, even where a layer is opaque. */
const FIRST_OPACITY = 0.7;

export function newWmsSource(id: string, url: string): WmsSource {
  const unchosen = { layer: null, title: null, urlTemplate: null };
  return { id, url, ...unchosen, opacity: FIRST_OPACITY, enabled: false, problem: null };
}

export function disableSource(source: WmsSource, problem: WmsProblem | null): WmsSource {
  return { ...source, enabled: false, problem };
}

/** Enables the source with that layer, if the map can draw it. */
export function applyLayer(source: WmsSource, catalog: WmsCatalog, layer: WmsLayer): WmsSource {
  const urlTemplate = mapUrlTemplate(source.url, catalog, layer);
  if (!urlTemplate) return disableSource(source, 'noMercator');
  const { name, title } = layer;
  return { ...source, layer: name, title, urlTemplate, enabled: true, problem: null };
}

/** What becomes of a source that is switched on, given what its service answered. */
export function applyCheck(source: WmsSource, answer: WmsCatalog | WmsProblem): WmsSource {
  if (typeof answer === 'string') return disableSource(source, answer);
  const chosen = answer.layers.find(({ name }) => name === source.layer);
  if (chosen?.mercatorCode) return applyLayer(source, answer, chosen);
  if (!answer.layers.some((layer) => layer.mercatorCode))
    return disableSource(source, 'noMercator');
  return disableSource(source, source.layer === null ? null : 'layerGone');
}
