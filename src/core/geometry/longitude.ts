/** The same meridian within -180..180. Values already there are returned untouched. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** The same meridian as `lon`, written within 180 degrees of `nearLon`. */
export function longitudeNear(lon: number, nearLon: number): number {
  return lon - 360 * Math.round((lon - nearLon) / 360);
}
