import { name, version } from '../../package.json';

/** Tile servers refuse anonymous clients. `plugins/withTileUserAgent.js` gives the map the same. */
export const USER_AGENT = `${name}/${version}`;
