import type { LonLat } from '../model/geometry';

/** `invalid` is shaped like coordinates but names no place. `text` is anything else. */
export type CoordinateReading =
  { kind: 'place'; place: LonLat } | { kind: 'invalid' } | { kind: 'text' };

type Hemisphere = 'N' | 'S' | 'E' | 'W';

interface Amount {
  digits: string;
  sign: string;
  mark: string;
}

type Token = Amount | Hemisphere | ',';

interface Angle {
  /** NaN if its minutes, seconds or sign cannot be right. */
  degrees: number;
  axis: 'lat' | 'lon' | null;
}

/** With the Spanish west and the four Lithuanian letters. */
const HEMISPHERES: Record<string, Hemisphere> = {
  ...{ N: 'N', S: 'S', E: 'E', W: 'W' },
  ...{ O: 'W', Š: 'N', P: 'S', R: 'E', V: 'W' },
};
const MARKS = ['°', "'", '"'];
const TOKEN = /\s*(?:([+-]?)(\d+(?:\.\d+)?)\s*([°'"]?)|([A-ZŠ])|[,;/])/y;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
/** In order of trust: a link's marker comes before the centre of its view. */
const LINKS = [
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|ll|coordinate)=${NUMBER}(?:,|%2C)(?:\\+|%20)?${NUMBER}`,
  `(?:geo:|/@)${NUMBER},${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

const isAmount = (token?: Token): token is Amount => typeof token === 'object';
const isHemisphere = (token?: Token): token is Hemisphere =>
  typeof token === 'string' && token !== ',';

function plainSpelling(input: string): string {
  return input
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/^[\s([]*LAT(?:ITUDE)?[\s:=]*(.*)(?:LON(?:GITUDE|G)?|LNG)[\s:=]*/, '$1 ')
    .replace(/[()[\]\u200B-\u200F\u202A-\u202E]/g, ' ')
    .replace(/(\d):(?=\d)/g, '$1 ')
    .trim();
}

function splitTokens(text: string): Token[] | null {
  // A hyphen between digits belongs to a postcode or a date.
  if (/\d[+-]\d/.test(text)) return null;
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  while (TOKEN.lastIndex < text.length) {
    const match = TOKEN.exec(text);
    if (!match) return null;
    const [, sign = '', digits, mark = '', letter] = match;
    const token = digits ? { digits, sign, mark } : letter ? HEMISPHERES[letter] : ',';
    if (!token) return null;
    tokens.push(token);
  }
  return tokens;
}

/** Where the first angle ends: told by a separator, the letters, the degree marks or the count. */
function findBoundary(tokens: Token[]): number {
  const find = (test: (token: Token) => boolean) => tokens.findIndex((t, at) => at > 0 && test(t));
  if (tokens.includes(',')) return tokens.indexOf(',');
  if (isHemisphere(tokens[0])) return find(isHemisphere);
  if (tokens.some(isHemisphere)) return find(isHemisphere) + 1;
  const marked = find((token) => isAmount(token) && (token.mark === '°' || token.sign !== ''));
  return marked > 0 ? marked : tokens.length % 2 === 0 ? tokens.length / 2 : -1;
}

function readAngle(tokens: Token[]): Angle | null {
  const letter = [tokens[0], tokens[tokens.length - 1]].find(isHemisphere);
  const amounts = tokens.filter(isAmount);
  const wellFormed =
    amounts.length === tokens.length - (letter ? 1 : 0) &&
    amounts.every(
      ({ digits, sign, mark }, at) =>
        at < MARKS.length &&
        (mark === '' || mark === MARKS[at]) &&
        (sign === '' || at === 0) &&
        (at === amounts.length - 1 || !digits.includes('.')),
    );
  if (!wellFormed || !amounts[0]) return null;

  const [whole = 0, minutes = 0, seconds = 0] = amounts.map(({ digits }) => Number(digits));
  const hasMinus = amounts[0].sign === '-';
  const contradicts = hasMinus && (letter === 'N' || letter === 'E');
  const size = whole + minutes / 60 + seconds / 3600;
  const signed = size > 0 && (hasMinus || letter === 'S' || letter === 'W') ? -size : size;
  return {
    degrees: minutes >= 60 || seconds >= 60 || contradicts ? NaN : signed,
    axis: letter ? (letter === 'N' || letter === 'S' ? 'lat' : 'lon') : null,
  };
}

function checkRange(lat: number, lon: number): CoordinateReading {
  const inRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return inRange ? { kind: 'place', place: { lon, lat } } : { kind: 'invalid' };
}

function readPair(text: string): CoordinateReading | null {
  const tokens = splitTokens(text);
  const boundary = tokens ? findBoundary(tokens) : -1;
  if (!tokens || boundary <= 0) return null;
  const first = readAngle(tokens.slice(0, boundary));
  const second = readAngle(tokens.slice(tokens[boundary] === ',' ? boundary + 1 : boundary));
  // One letter alone is more likely part of a name, such as "P12, 3".
  if (!first || !second || (first.axis === null) !== (second.axis === null)) return null;
  if (first.axis !== null && first.axis === second.axis) return { kind: 'invalid' };
  return first.axis === 'lon'
    ? checkRange(second.degrees, first.degrees)
    : checkRange(first.degrees, second.degrees);
}

/**
 * Reads coordinates as people type and paste them: decimal, degrees and minutes, or DMS, with
 * signs or hemisphere letters, or inside a map link. Without letters, latitude comes first.
 */
export function readCoordinates(input: string): CoordinateReading {
  for (const link of LINKS) {
    const match = link.exec(input);
    if (match) return checkRange(Number(match[1]), Number(match[2]));
  }
  const text = plainSpelling(input);
  const withDecimalCommas = text.includes('.')
    ? null
    : readPair(text.replace(/(\d+),(\d+)/g, '$1.$2'));
  return withDecimalCommas ?? readPair(text) ?? { kind: 'text' };
}
