import { version } from '../../package.json';

/** Tile servers refuse anonymous clients. The native config gives the map the same name. */
export const USER_AGENT = `KmlGpxMapManager/${version}`;
