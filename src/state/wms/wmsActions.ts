import { AppError } from '@core/model/appError';
import { applyCheck, applyLayer, disableSource, newWmsSource } from '@core/wms/sourceChecks';
import type { WmsLayer, WmsSource } from '@core/wms/wmsSource';
import { readServiceUrl } from '@core/wms/wmsUrls';
import { openAppLibrary } from '@data/library/appLibrary';
import { fetchCatalog } from '@data/wms/fetchCatalog';
import { dropWmsSource, listWmsSources, writeWmsSource } from '@data/wms/wmsRows';

import { attempt } from '../noticeStore';
import { loadWmsSources, useWmsStore, type LayerChoice } from './wmsStore';

/** Works on the stored row, since a source can be changed or deleted while its service answers. */
async function changeSource(
  id: string,
  change: (source: WmsSource) => WmsSource,
): Promise<WmsSource | undefined> {
  const changed = await (
    await openAppLibrary()
  ).db.transaction(async (tx) => {
    const stored = (await listWmsSources(tx)).find((source) => source.id === id);
    const source = stored && change(stored);
    if (source) await writeWmsSource(tx, source);
    return source;
  });
  await loadWmsSources();
  return changed;
}

/** Enables the source only if its service answers. Offers the layers if none is usable yet. */
export async function enableWmsSource({ id, url }: Pick<WmsSource, 'id' | 'url'>): Promise<void> {
  useWmsStore.setState(({ checking }) => ({ checking: [...checking, id] }));
  try {
    const answer = await fetchCatalog(url);
    const source = await changeSource(id, (stored) => applyCheck(stored, answer));
    if (
      source &&
      !source.enabled &&
      source.problem !== 'noMercator' &&
      typeof answer !== 'string'
    ) {
      useWmsStore.setState({ choice: { sourceId: id, catalog: answer } });
    }
  } finally {
    useWmsStore.setState(({ checking }) => ({ checking: checking.filter((busy) => busy !== id) }));
  }
}

/** Adds a source, or corrects the address of `existing`. Resolves before its service answers. */
export async function saveWmsAddress(text: string, existing?: WmsSource): Promise<void> {
  const url = readServiceUrl(text);
  if (!url) throw new AppError('wms:invalidUrl', 'Not a web address');
  const { db, newId } = await openAppLibrary();
  const source = existing ? { ...disableSource(existing, null), url } : newWmsSource(newId(), url);
  await writeWmsSource(db, source);
  await loadWmsSources();
  void attempt(() => enableWmsSource(source));
}

export function closeLayerChoice(): void {
  useWmsStore.setState({ choice: null });
}

export async function chooseWmsLayer(
  { sourceId, catalog }: LayerChoice,
  layer: WmsLayer,
): Promise<void> {
  await changeSource(sourceId, (source) => applyLayer(source, catalog, layer));
  closeLayerChoice();
}

export async function disableWmsSource(id: string): Promise<void> {
  await changeSource(id, (source) => disableSource(source, null));
}

export async function setWmsOpacity(id: string, opacity: number): Promise<void> {
  await changeSource(id, (source) => ({ ...source, opacity }));
}

export async function eraseWmsSource(id: string): Promise<void> {
  await dropWmsSource((await openAppLibrary()).db, id);
  await loadWmsSources();
}
