import XmlBuilder from 'fast-xml-builder';

import type { Pace } from '../async/job';
import { spellDecimal, spellInstant } from '../document/vertexValues';
import { wrapLongitude } from '../geometry/longitude';
import { gpxSymbolOfIcon } from '../kml/builtinIcons';
import type { FeatureContent } from '../model/feature';
import { countVertices, STRIDE, type VertexRun } from '../model/geometry';
import { readableText } from '../text/readableText';
import { encodeText, XML_DECLARATION } from '../xml/xmlText';
import { nearestGarminColor } from './gpxColors';

const OPENING = `${XML_DECLARATION}
<gpx version="1.1" creator="KML GPX Map Manager" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpx_style="http://www.topografix.com/GPX/gpx_style/0/2"
 xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
 xmlns:osmand="https://osmand.net" xmlns:ogr="http://osgeo.org/gdal">
`;
const POINTS_PER_STEP = 100;
const FLUSH_LENGTH = 16 * 1024;

// Text is escaped before it gets here, because the builder lets control characters through.
const builder = new XmlBuilder({ ignoreAttributes: false, processEntities: false });

const optional = (text: string): string | undefined => (text ? encodeText(text) : undefined);

/** A point holds only numbers, and the builder would take several times longer over them. */
function spellPoint(tag: string, { xyz, times }: VertexRun, index: number, details = ''): string {
  const lon = wrapLongitude(xyz[index * STRIDE]!);
  const lat = xyz[index * STRIDE + 1]!;
  const elevation = xyz[index * STRIDE + 2]!;
  const time = times?.[index] ?? NaN;
  // GPX's longitudes stop short of 180.
  let text = `<${tag} lat="${spellDecimal(lat)}" lon="${spellDecimal(lon === 180 ? -180 : lon)}">`;
  if (Number.isFinite(elevation)) text += `<ele>${spellDecimal(elevation)}</ele>`;
  if (Number.isFinite(time)) text += `<time>${spellInstant(time)}</time>`;
  return `${text}${details}</${tag}>\n`;
}

function textsOf({ name, description }: FeatureContent): object {
  return { name: optional(name), desc: optional(readableText(description)) };
}

/** As GDAL writes fields, so that QGIS shows them as columns. */
function fieldsOf({ meta }: FeatureContent): object {
  const fields: Record<string, string> = {};
  for (const [key, value] of Object.entries(meta)) {
    let tag = `ogr:${key.replace(/[^\w\xC0-\xD6\xD8-\xF6\xF8-\u0131\u0134-\u013E\u0141-\u0148\u014A-\u017E-]/g, '_').replace(/^(?=[\d-]|$)/, '_')}`;
    while (tag in fields) tag += '_';
    fields[tag] = typeof value === 'number' ? spellDecimal(value) : encodeText(value);
  }
  return fields;
}

function spellWaypoints(feature: FeatureContent): string {
  const { color } = feature;
  const details = {
    ...textsOf(feature),
    sym: gpxSymbolOfIcon(feature.iconId),
    extensions: {
      'osmand:color': `#${color.slice(7).replace('FF', '')}${color.slice(1, 7)}`,
      ...fieldsOf(feature),
    },
  };
  return feature.geometry
    .filter(({ kind }) => kind === 'point')
    .map(({ run }) => spellPoint('wpt', run, 0, builder.build(details)))
    .join('');
}

function* spellTrack(feature: FeatureContent): Generator<string> {
  const parts = feature.geometry.filter(({ kind }) => kind !== 'point');
  if (parts.length === 0) return;
  const { color } = feature;
  const extensions = {
    'gpx_style:line': {
      'gpx_style:color': color.slice(1, 7),
      'gpx_style:opacity': (parseInt(color.slice(7), 16) / 255).toFixed(3),
    },
    'gpxx:TrackExtension': { 'gpxx:DisplayColor': nearestGarminColor(color) },
    ...fieldsOf(feature),
  };
  yield `<trk>${builder.build({ ...textsOf(feature), extensions })}\n`;
  for (const { kind, run: outline, holes } of parts) {
    for (const run of [outline, ...holes]) {
      const count = countVertices(run);
      const total = kind === 'polygon' ? count + 1 : count;
      yield '<trkseg>\n';
      for (let start = 0; start < total; start += POINTS_PER_STEP) {
        const length = Math.min(POINTS_PER_STEP, total - start);
        yield Array.from({ length }, (_, i) => spellPoint('trkpt', run, (start + i) % count)).join(
          '',
        );
      }
      yield '</trkseg>\n';
    }
  }
  yield '</trk>\n';
}

/** Writes GPX 1.1. Points become waypoints, lines tracks, and each ring a closed track segment. */
export async function* writeGpx(
  name: string,
  features: (kinds: 'points' | 'shapes') => AsyncIterable<FeatureContent[]>,
  pace: Pace,
): AsyncGenerator<string> {
  let text = `${OPENING}${builder.build({ metadata: { name: optional(name) } })}\n`;
  for (const kinds of ['points', 'shapes'] as const) {
    for await (const batch of features(kinds)) {
      for (const feature of batch) {
        for (const piece of kinds === 'points' ? [spellWaypoints(feature)] : spellTrack(feature)) {
          text += piece;
          if (text.length < FLUSH_LENGTH) continue;
          yield text;
          text = '';
          await pace();
        }
      }
      await pace();
    }
  }
  yield `${text}</gpx>\n`;
}
