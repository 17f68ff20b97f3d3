import type { WmsCatalog, WmsLayer } from './wmsSource';

/** What the app sets itself. Other parameters, such as a key or MapServer's `map`, are kept. */
const REQUEST_PARAMETER =
  /^(service|request|version|layers|styles|[cs]rs|bbox|width|height|format|transparent)$/i;

function addParameters(url: string, parameters: [string, string][]): string {
  const pairs = parameters.map((pair) => pair.map(encodeURIComponent).join('='));
  return pairs.length === 0 ? url : `${url}${url.includes('?') ? '&' : '?'}${pairs.join('&')}`;
}

/** The service's address, from whichever of its links was pasted. Null if it is no web address. */
export function readServiceUrl(text: string): string | null {
  const typed = text.trim();
  if (!/^https?:\/\/\S+$/i.test(typed) || !URL.canParse(typed)) return null;
  const { origin, pathname, searchParams } = new URL(typed);
  const kept = [...searchParams].filter(([name]) => !REQUEST_PARAMETER.test(name));
  return addParameters(origin + pathname, kept);
}

/** A server that lacks 1.3.0 answers in the version it has. */
export function capabilitiesUrl(serviceUrl: string): string {
  return addParameters(serviceUrl, [
    ['SERVICE', 'WMS'],
    ['REQUEST', 'GetCapabilities'],
    ['VERSION', '1.3.0'],
  ]);
}

/**
 * Null if the layer lacks Web Mercator. The address that a server gives for itself is not used:
 * behind a proxy it is often plain http or a private name.
 */
export function mapUrlTemplate(
  serviceUrl: string,
  { version, imageFormat }: WmsCatalog,
  { name, mercatorCode }: WmsLayer,
): string | null {
  if (!mercatorCode) return null;
  const url = addParameters(serviceUrl, [
    ['SERVICE', 'WMS'],
    ['REQUEST', 'GetMap'],
    ['VERSION', version],
    ['LAYERS', name],
    ['STYLES', ''],
    [version.startsWith('1.3') ? 'CRS' : 'SRS', mercatorCode],
    ['FORMAT', imageFormat],
    ['TRANSPARENT', imageFormat === 'image/jpeg' ? 'FALSE' : 'TRUE'],
  ]);
  return `${url}&WIDTH={width}&HEIGHT={height}&BBOX={minX},{minY},{maxX},{maxY}`;
}
