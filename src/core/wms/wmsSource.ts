/** Why a source cannot be shown. Each is a key under `problems` in the WMS translations. */
export type WmsProblem =
  'plainHttp' | 'unreachable' | 'refused' | 'notWms' | 'tooLarge' | 'noMercator' | 'layerGone';

export interface WmsSource {
  id: string;
  url: string;
  /** The layer's name on the server. It and the next two are null until the user picks one. */
  layer: string | null;
  title: string | null;
  urlTemplate: string | null;
  opacity: number;
  enabled: boolean;
  problem: WmsProblem | null;
}

export interface WmsLayer {
  name: string;
  title: string;
  /** The title of the layer that holds it. */
  group: string | null;
  /** The server's code for Web Mercator, the only projection that the map draws. */
  mercatorCode: string | null;
}

export interface WmsCatalog {
  version: string;
  imageFormat: string;
  layers: WmsLayer[];
}
