import {
  parseDecimal,
  RunBuilder,
  spellDecimal,
  type PositionTally,
} from '../document/vertexValues';
import { STRIDE, type VertexRun } from '../model/geometry';
import type { Steps } from '../xml/steps';

const SLICE_LENGTH = 32 * 1024;
const TUPLE = /^[^,]+,[^,]+(,[^,]+)?$/;
const SPACED_NUMBERS = /^[^,\s]+\s+[^,\s]/;
/** Each value of JSON that is no number holds one of these. */
const NOT_NUMBERS = ['"', '[', '{', 'l', 'r'];
const TUPLE_GAP = /[^,\s](\s+)[^,\s]/g;

export function firstTupleGap(text: string, from = 0): RegExpExecArray | null {
  TUPLE_GAP.lastIndex = from;
  return TUPLE_GAP.exec(text);
}

/** Cuts a long list between tuples, unless spaces stand inside them too. */
export function sliceList(text: string): string[] {
  if (text.length <= 2 * SLICE_LENGTH || SPACED_NUMBERS.test(text)) return [text];
  const slices: string[] = [];
  let at = 0;
  while (text.length - at > 2 * SLICE_LENGTH) {
    const gap = firstTupleGap(text, at + SLICE_LENGTH);
    if (!gap) break;
    slices.push(text.slice(at, gap.index + 1));
    at = gap.index + 1 + gap[1]!.length;
  }
  slices.push(text.slice(at));
  return slices;
}

/** Groups numbers that have no separator between tuples, in the way that keeps vertices closer. */
function regroup(numbers: string[]): string[] | null {
  const size = numbers.length === 3 || stepOf(numbers, 3) <= stepOf(numbers, 2) ? 3 : 2;
  if (numbers.length % size !== 0) return null;
  return Array.from({ length: numbers.length / size }, (_, index) =>
    numbers.slice(index * size, (index + 1) * size).join(','),
  );
}

/** In degrees, from the first vertex to the second, if tuples have this size. */
function stepOf(numbers: string[], size: number): number {
  if (numbers.length % size !== 0) return Infinity;
  return Math.abs(+numbers[size]! - +numbers[0]!) + Math.abs(+numbers[size + 1]! - +numbers[1]!);
}

/** Each tuple as `lon,lat[,alt]`, in the file's own digits. What is no tuple is listed as it is. */
export function listTuples(text: string): string[] {
  const words = text.trim().split(/\s+/).join(' ');
  if (!words) return [];
  if (!words.includes(',')) return regroup(words.split(' ')) ?? words.split(' ');
  // Whole numbers alone may come from decimal commas, and regrouping those would be a guess.
  if (words.includes('.')) {
    const spaced = words.replace(/,{1,2}(?= |$)/g, '').split(' ');
    if (spaced.every((tuple) => TUPLE.test(tuple))) return spaced;
    // As in well-known text: `lon lat, lon lat`.
    const swapped = words.split(',').map((tuple) => tuple.trim().replaceAll(' ', ','));
    if (swapped.every((tuple) => TUPLE.test(tuple))) return swapped;
  }
  const tuples = words.replace(/ , ?|, /g, ',').split(' ');
  return tuples.flatMap((padded) => {
    const tuple = padded.replace(/^,|,$/g, '');
    const numbers = tuple.split(',');
    if (numbers.length <= 3 || !hasDecimalPoint(numbers)) return tuple;
    // A fourth number is a measure, unless it belongs to a second vertex close by.
    if (numbers.length === 4 && tuples.length > 1 && !(stepOf(numbers, 2) < 1)) return tuple;
    return regroup(numbers) ?? tuple;
  });
}

/** An elevation's does not count: some programs write a fixed `0.0` beside decimal commas. */
function hasDecimalPoint(numbers: string[]): boolean {
  return numbers.some((number, at) => at % 3 < 2 && number.includes('.'));
}

/** None if there are too many to tell which is which. */
export function splitTuple(tuple: string): string[] {
  const numbers = tuple.split(',');
  return numbers.length <= 3 || (numbers.length === 4 && hasDecimalPoint(numbers)) ? numbers : [];
}

export function addTuple(builder: RunBuilder, numbers: string[], time = NaN): boolean {
  const lon = parseDecimal(numbers[0] ?? '');
  const lat = parseDecimal(numbers[1] ?? '');
  return builder.add(lon, lat, parseDecimal(numbers[2] ?? ''), time);
}

/**
 * All the numbers, with null after each tuple. `JSON.parse` is by far the quickest way to digits
 * on Hermes; where it declines, the list is first brought into shape.
 */
function numbersOf(text: string): (number | null)[] {
  const gap = firstTupleGap(text)?.[1];
  const tuples = gap ? text.split(gap) : [text];
  try {
    const numbers = JSON.parse(`[${tuples.join(',null,')},null]`) as (number | null)[];
    const size = numbers.indexOf(null) + 1;
    let at = size - 1;
    while (numbers[at] === null) at += size;
    const isEven = at === numbers.length + size - 1 && numbers.length === tuples.length * size;
    const isPlain = !NOT_NUMBERS.some((mark) => text.includes(mark));
    if ((size === 3 || size === 4) && isEven && isPlain) return numbers;
  } catch {
    // Not JSON's way of writing numbers: `+1`, `.5`, `007`, uneven spacing.
  }
  return listTuples(text).flatMap((tuple) => {
    const [lon = '', lat = '', elevation = ''] = splitTuple(tuple);
    return [parseDecimal(lon), parseDecimal(lat), parseDecimal(elevation), null];
  });
}

/** Reads the text of a `coordinates` element. Tuples that are no place on Earth are left out. */
export function* readCoordinateList(text: string, tally?: PositionTally): Steps<VertexRun> {
  const slices = sliceList(text);
  let builder: RunBuilder | undefined;
  for (let index = 0; index < slices.length; index++) {
    if (index > 0) yield;
    builder = addNumbers(numbersOf(slices[index]!), builder, tally);
  }
  return builder!.finish();
}

function addNumbers(
  numbers: (number | null)[],
  soFar?: RunBuilder,
  tally?: PositionTally,
): RunBuilder {
  const size = numbers[2] === null ? 3 : 4;
  const builder = soFar ?? new RunBuilder(numbers.length / size, tally);
  builder.addTuples(numbers, size);
  return builder;
}

/** A vertex's numbers. Those that equal one of `oldNumbers` keep its digits. */
export function spellVertex(
  run: VertexRun,
  index: number,
  separator: string,
  oldNumbers: string[] = [],
): string {
  const numbers: string[] = [];
  for (let axis = 0; axis < STRIDE; axis++) {
    const value = run.xyz[index * STRIDE + axis]!;
    const old = oldNumbers[axis];
    if (Number.isFinite(value)) numbers.push(old && +old === value ? old : spellDecimal(value));
  }
  return numbers.join(separator);
}
