import { NOTHING_UNDRAWN, type DocumentSummary, type ReadFeature } from '../document/documentTypes';
import { putMetaValue } from '../document/metaValues';
import { parseDecimal, parseInstant, RunBuilder, UNSTYLED_COLORS } from '../document/vertexValues';
import { iconOfGpxSymbol } from '../kml/builtinIcons';
import type { HexColor, MetaValues } from '../model/feature';
import type { Geometry } from '../model/geometry';
import type { ElementLayout } from '../xml/elementLayout';
import { elementOf } from '../xml/readXml';
import type { WholeElement, XmlEvent } from '../xml/xmlScanner';
import {
  attributeOf,
  childElements,
  childNamed,
  childText,
  contentOf,
  type XmlElement,
} from '../xml/xmlTree';
import { colorOfExtensions } from './gpxColors';

/** Where a layout keeps a point's values. */
interface PointSlots {
  lon: number;
  lat: number;
  elevation: number;
  time: number;
}

const pointSlots = new WeakMap<ElementLayout, PointSlots>();

/** Builds the element with each slot's own index as its value, and looks where those land. */
function findPointSlots({ layout, values }: WholeElement): PointSlots {
  const point = layout.build(values.map((_, index) => String(index)));
  const slotOf = (text: string | undefined): number => Number(text) || values.length;
  const slots = {
    lon: slotOf(attributeOf(point, 'lon')),
    lat: slotOf(attributeOf(point, 'lat')),
    elevation: slotOf(childText(point, 'ele')),
    time: slotOf(childText(point, 'time')),
  };
  pointSlots.set(layout, slots);
  return slots;
}

/** Takes a point's numbers straight from its values: a tree for each would cost several times more. */
function addPoint(builder: RunBuilder, point: WholeElement): void {
  const slots = pointSlots.get(point.layout) ?? findPointSlots(point);
  const values = point.values as readonly (string | undefined)[];
  const elevation = values[slots.elevation];
  const time = values[slots.time];
  builder.add(
    parseDecimal(values[slots.lon] ?? ''),
    parseDecimal(values[slots.lat] ?? ''),
    elevation ? parseDecimal(elevation) : NaN,
    time ? parseInstant(time) : NaN,
  );
}

function descriptionOf(element: XmlElement): string {
  const links = childElements(element, 'link').map((link) => attributeOf(link, 'href') ?? '');
  const texts = ['desc', 'cmt', 'url'].map((name) => childText(element, name));
  return [...new Set([...texts, ...links])].filter(Boolean).join('\n');
}

class GpxReader {
  features: ReadFeature[] = [];
  private count = 0;
  private readonly undrawn = { ...NOTHING_UNDRAWN };
  /** OsmAnd gives one colour for all tracks, after them. */
  private fileColor: HexColor | undefined;
  private readonly uncoloredLines: number[] = [];
  private readonly keys = new Set<string>();
  private path: { element: XmlElement; geometry: Geometry } | null = null;
  private segment: RunBuilder | null = null;

  take(events: XmlEvent[]): void {
    for (let index = 0; index < events.length; index++) {
      const event = events[index]!;
      if (event.kind !== 'whole') {
        this.passContainer(event.kind, event.element);
        continue;
      }
      const { name } = event.layout;
      if (name === 'trkpt' || name === 'rtept')
        addPoint((this.segment ??= new RunBuilder(64, this.undrawn)), event);
      else if (this.path) {
        this.path.element.children.push(elementOf(event));
      } else if (name === 'wpt') this.takeWaypoint(event);
      else if (name === 'extensions') this.fileColor = colorOfExtensions(elementOf(event));
    }
  }

  summarize(): DocumentSummary {
    const { fileColor: color, uncoloredLines: indexes } = this;
    return {
      format: 'gpx',
      frame: null,
      fields: [...this.keys].map((key) => ({ key, label: key, type: 'text', options: [] })),
      lateLooks: color && indexes.length > 0 ? [{ indexes, color, iconId: null }] : [],
      lateNumberKeys: [],
      undrawn: this.undrawn,
      inlined: [],
      placeEntry: (path) => path,
    };
  }

  private passContainer(kind: 'open' | 'close', element: XmlElement): void {
    if (this.segment?.count) {
      this.path?.geometry.push({ kind: 'line', run: this.segment.finish(), holes: [] });
    }
    this.segment = null;
    if (element.name !== 'trk' && element.name !== 'rte') return;
    if (this.path) this.addFeature(this.path.element, this.path.geometry);
    this.path = kind === 'open' ? { element, geometry: [] } : null;
  }

  private takeWaypoint(waypoint: WholeElement): void {
    const builder = new RunBuilder(1);
    addPoint(builder, waypoint);
    const part = { kind: 'point' as const, run: builder.finish(), holes: [] };
    this.addFeature(elementOf(waypoint), builder.count > 0 ? [part] : []);
  }

  private addFeature(element: XmlElement, geometry: Geometry): void {
    const kind = geometry[0]?.kind;
    if (!kind) {
      this.undrawn.emptyPlacemarks++;
      return;
    }
    const extensions = childNamed(element, 'extensions');
    const color = colorOfExtensions(extensions);
    if (!color && kind === 'line') this.uncoloredLines.push(this.count);
    const meta: MetaValues = {};
    for (const value of childElements(extensions)) {
      if (!value.tag.startsWith('ogr:')) continue;
      this.keys.add(value.name);
      putMetaValue(meta, value.name, contentOf(value));
    }
    this.count++;
    this.features.push({
      name: childText(element, 'name'),
      description: descriptionOf(element),
      geometry,
      color: color ?? UNSTYLED_COLORS[kind],
      iconId: kind === 'point' ? iconOfGpxSymbol(childText(element, 'sym')) : null,
      meta,
      photos: [],
      lead: null,
      source: null,
    });
  }
}

/** Waypoints, routes and tracks, in the file's order. Each segment of a track is a part. */
export async function* readGpx(
  batches: AsyncIterable<XmlEvent[]>,
): AsyncGenerator<ReadFeature[], DocumentSummary> {
  const reader = new GpxReader();
  for await (const events of batches) {
    reader.take(events);
    if (reader.features.length > 0) yield reader.features.splice(0);
  }
  return reader.summarize();
}
