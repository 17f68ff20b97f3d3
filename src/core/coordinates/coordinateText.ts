import { wrapLongitude } from '../geometry/longitude';
import type { LonLat } from '../model/geometry';

export type CoordFormat = 'decimal' | 'dms';

/** About 11 cm. */
const DECIMAL_PLACES = 6;
/** Hundredths of a second: about 31 cm. */
const TICKS_PER_SECOND = 100;
const LINK_ZOOM = 16;

function decimalDegrees(degrees: number): string {
  // Rounding twice drops the sign of a value that rounds to zero.
  return Number(degrees.toFixed(DECIMAL_PLACES)).toFixed(DECIMAL_PLACES);
}

function sexagesimalDegrees(degrees: number, positive: string, negative: string): string {
  const ticks = Math.round(Math.abs(degrees) * 3600 * TICKS_PER_SECOND);
  const minutes = Math.floor(ticks / (60 * TICKS_PER_SECOND));
  const seconds = (ticks % (60 * TICKS_PER_SECOND)) / TICKS_PER_SECOND;
  const mm = String(minutes % 60).padStart(2, '0');
  const ss = seconds.toFixed(2).padStart(5, '0');
  return `${Math.floor(minutes / 60)}°${mm}'${ss}"${degrees < 0 && ticks > 0 ? negative : positive}`;
}

/** Latitude first. The same in every language, so that any other map app can read it. */
export function coordinateText({ lon, lat }: LonLat, format: CoordFormat): string {
  const east = wrapLongitude(lon);
  return format === 'dms'
    ? `${sexagesimalDegrees(lat, 'N', 'S')} ${sexagesimalDegrees(east, 'E', 'W')}`
    : `${decimalDegrees(lat)}, ${decimalDegrees(east)}`;
}

/** The message for the share sheet: a title, the coordinates and a link that any browser opens. */
export function placeShareText(title: string, place: LonLat, format: CoordFormat): string {
  const lat = decimalDegrees(place.lat);
  const lon = decimalDegrees(wrapLongitude(place.lon));
  const link = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${LINK_ZOOM}/${lat}/${lon}`;
  return [title.trim(), coordinateText(place, format), link].filter(Boolean).join('\n');
}
