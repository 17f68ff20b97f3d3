import { create } from 'zustand';

import type { WmsCatalog, WmsSource } from '@core/wms/wmsSource';
import { openAppLibrary } from '@data/library/appLibrary';
import { listWmsSources } from '@data/wms/wmsRows';

export interface LayerChoice {
  sourceId: string;
  catalog: WmsCatalog;
}

interface WmsState {
  /** Null until they are read. */
  sources: WmsSource[] | null;
  /** The sources whose service is being asked for its layers. */
  checking: string[];
  choice: LayerChoice | null;
}

export const useWmsStore = create<WmsState>(() => ({ sources: null, checking: [], choice: null }));

export async function loadWmsSources(): Promise<void> {
  useWmsStore.setState({ sources: await listWmsSources((await openAppLibrary()).db) });
}
