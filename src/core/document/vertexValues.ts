import { wrapLongitude } from '../geometry/longitude';
import type { HexColor } from '../model/feature';
import { STRIDE, type FeatureKind, type VertexRun } from '../model/geometry';
import { decodeText } from '../xml/xmlText';
import type { UndrawnCounts } from './documentTypes';

/** For features whose file gives no colour. KML's own default, white, is lost on a map. */
export const UNSTYLED_COLORS: Record<FeatureKind, HexColor> = {
  point: '#D9381EFF',
  line: '#1565C0FF',
  polygon: '#1565C066',
};

/** Programs write this, or an earlier one, for "no time". XML Schema has no year 0. */
const NO_TIME_MS = -62_135_596_800_000;
const ZONELESS_TIME = /T[\d:.]+$/;

/** Takes source text. NaN unless it is one number; a decimal comma will do. */
export function parseDecimal(raw: string): number {
  const value = +raw;
  if (value) return value - value === 0 ? value : NaN;
  const text = decodeText(raw).replace(',', '.');
  return text !== '' && Number.isFinite(+text) ? +text : NaN;
}

/** Takes source text. A time without a zone is UTC, so that all phones read the same. */
export function parseInstant(raw: string): number {
  const time = raw[raw.length - 1] === 'Z' && raw[10] === 'T' ? Date.parse(raw) : parseOddTime(raw);
  return time > NO_TIME_MS ? time : NaN;
}

function parseOddTime(raw: string): number {
  const text = decodeText(raw).replace(' ', 'T');
  if (!/^\d{4}(-|$)/.test(text)) return NaN;
  return Date.parse(ZONELESS_TIME.test(text) ? `${text}Z` : text);
}

/** The shortest digits that read back as the same number, never with an exponent. */
export function spellDecimal(value: number): string {
  const text = String(value);
  if (!text.includes('e')) return text;
  const [, sign = '', whole = '', fraction = '', exponent] = /(-?)(\d)\.?(\d*)e(.*)/.exec(text)!;
  const shift = Number(exponent);
  return shift < 0
    ? `${sign}0.${'0'.repeat(-shift - 1)}${whole}${fraction}`
    : sign + whole + fraction.padEnd(shift, '0');
}

export function spellInstant(time: number): string {
  return new Date(time).toISOString().replace('.000Z', 'Z');
}

export type PositionTally = Pick<UndrawnCounts, 'badPositions'>;

/** Gathers vertices of unknown number. */
export class RunBuilder {
  count = 0;
  private xyz: Float64Array;
  private times: Float64Array | null = null;

  constructor(
    private capacity: number,
    private readonly tally?: PositionTally,
  ) {
    this.xyz = new Float64Array(capacity * STRIDE);
  }

  /** False if this is no place on Earth, and so is left out. */
  add(lon: number, lat: number, elevation: number, time: number): boolean {
    if (!(lat >= -90 && lat <= 90 && lon >= -720 && lon <= 720)) {
      if (this.tally) this.tally.badPositions++;
      return false;
    }
    if (this.count === this.capacity) this.grow();
    const { xyz } = this;
    const at = this.count * STRIDE;
    xyz[at] = lon >= -180 && lon <= 180 ? lon : wrapLongitude(lon);
    xyz[at + 1] = lat;
    xyz[at + 2] = elevation;
    // Only NaN differs from itself. A call here would cost more than the rest of the method.
    if (time === time)
      (this.times ??= new Float64Array(this.capacity).fill(NaN))[this.count] = time;
    this.count++;
    return true;
  }

  /** Adds tuples that lie `size` apart. On Hermes, a call for each would double the cost. */
  addTuples(numbers: readonly (number | null)[], size: number): void {
    const { length } = numbers;
    const none = NaN;
    while (this.capacity < this.count + length / size) this.grow();
    const { xyz } = this;
    let to = this.count * STRIDE;
    for (let from = 0; from < length; from += size) {
      const lon = numbers[from]!;
      const lat = numbers[from + 1]!;
      if (lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) {
        xyz[to++] = lon;
        xyz[to++] = lat;
        xyz[to++] = numbers[from + 2] ?? none;
      } else {
        this.count = to / STRIDE;
        if (this.add(lon, lat, numbers[from + 2] ?? none, none)) to += STRIDE;
      }
    }
    this.count = to / STRIDE;
  }

  finish(): VertexRun {
    const { count, xyz, times } = this;
    if (count === this.capacity) return { xyz, times };
    return { xyz: xyz.slice(0, count * STRIDE), times: times && times.slice(0, count) };
  }

  private grow(): void {
    const { xyz, times } = this;
    this.capacity = this.capacity * 2 + 1;
    this.xyz = new Float64Array(this.capacity * STRIDE);
    this.xyz.set(xyz);
    if (!times) return;
    this.times = new Float64Array(this.capacity).fill(NaN, times.length);
    this.times.set(times);
  }
}
