// Expo writes each `process.env.EXPO_PUBLIC_…` into the bundle, so none can be looked up by name.

/** Settings fixed when the app is built. An empty string means "not set". */
export const buildConfig = {
  /** In a browser, the server that served the app. */
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || (globalThis.document?.location.origin ?? ''),
  donationUrl: process.env.EXPO_PUBLIC_DONATION_URL ?? '',
  osmTileUrl:
    process.env.EXPO_PUBLIC_OSM_TILE_URL || 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  topoTileUrl:
    process.env.EXPO_PUBLIC_TOPO_TILE_URL || 'https://a.tile.opentopomap.org/{z}/{x}/{y}.png',
  cycleTileUrl:
    process.env.EXPO_PUBLIC_CYCLE_TILE_URL ||
    (process.env.EXPO_PUBLIC_THUNDERFOREST_KEY
      ? `https://api.thunderforest.com/cycle/{z}/{x}/{y}.png?apikey=${process.env.EXPO_PUBLIC_THUNDERFOREST_KEY}`
      : ''),
  offlineTileUrl: process.env.EXPO_PUBLIC_OFFLINE_TILE_URL ?? '',
} as const;
