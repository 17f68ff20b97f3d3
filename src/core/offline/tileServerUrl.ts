import { fillTileUrl } from '../tiles/tileLayer';

/** Each is a key under `errors` in the offline translations. */
export type TileUrlProblem = 'invalid' | 'plainHttp' | 'volunteer';

/** These run on donations, and their usage policies forbid downloading areas. */
const VOLUNTEER_HOST =
  /(^|\.)(openstreetmap\.(org|fr|de)|osm\.org|opentopomap\.org|opencyclemap\.org)\.?$/;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])$/;

/** Tidies a pasted address. `{s}` picks among a server's mirrors, of which one is enough. */
export function tidyTileUrl(text: string): string {
  return text.trim().replace(/%7B/gi, '{').replace(/%7D/gi, '}').replace('{s}', 'a');
}

export function findTileUrlProblem(urlTemplate: string): TileUrlProblem | null {
  const example = fillTileUrl(urlTemplate, { z: 0, x: 0, y: 0 });
  if (!URL.canParse(example)) return 'invalid';
  const { protocol, hostname } = new URL(example);
  if (VOLUNTEER_HOST.test(hostname.toLowerCase())) return 'volunteer';
  const complete = ['{z}', '{x}', '{y}'].every((slot) => urlTemplate.includes(slot));
  if (!complete || /[{}\s]/.test(example) || !/^https?:$/.test(protocol)) return 'invalid';
  return protocol === 'http:' && !LOOPBACK_HOST.test(hostname) ? 'plainHttp' : null;
}
