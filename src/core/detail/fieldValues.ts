import type { MetaValues } from '../model/feature';
import type { MetaField } from '../model/library';

export type ValueProblem = 'notNumber' | 'notDate' | 'notOption';
export type ReadValue = { value: string | number } | { problem: ValueProblem };

const DAY = { year: 'numeric', month: 'long', day: 'numeric' } as const;

/** The file's fields, then a text field for each value that has none. */
export function listFieldsFor(schema: readonly MetaField[], meta: MetaValues): MetaField[] {
  const defined = new Set(schema.map((field) => field.key));
  const loose = Object.keys(meta)
    .filter((key) => !defined.has(key))
    .map((key): MetaField => ({ key, label: key, type: 'text', options: [] }));
  return [...schema, ...loose];
}

export function valueTextOf(meta: MetaValues, key: string): string {
  // Field names come from files, so one may well be "constructor".
  return Object.hasOwn(meta, key) ? String(meta[key]) : '';
}

function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().slice(0, 10) === text;
}

/** A number may have a decimal comma, as Spanish, Lithuanian and Polish keypads give. */
export function readFieldValue(field: MetaField, typed: string): ReadValue {
  const text = typed.trim();
  switch (field.type) {
    case 'text':
      return { value: typed };
    case 'number': {
      const digits = text.replace(',', '.').replace('−', '-');
      const isNumber = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(digits);
      return isNumber && Number.isFinite(+digits) ? { value: +digits } : { problem: 'notNumber' };
    }
    case 'date':
      return isCalendarDate(text) ? { value: text } : { problem: 'notDate' };
    case 'choice':
      return field.options.includes(typed) ? { value: typed } : { problem: 'notOption' };
  }
}

/** The day in the device's time zone, as a date field holds it. */
export function calendarDayOf(moment: Date): string {
  const utcMidnight = Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

/** A value for reading: a number with the language's decimal mark, a date in its words. */
export function localValueText(field: MetaField, meta: MetaValues, language: string): string {
  const text = valueTextOf(meta, field.key);
  if (field.type === 'date' && isCalendarDate(text)) {
    return new Date(text).toLocaleDateString(language, { ...DAY, timeZone: 'UTC' });
  }
  // Every digit stays, and none is grouped, since a number may be a year or a plot's code.
  const decimalMark = (0.5).toLocaleString(language).charAt(1);
  return typeof meta[field.key] === 'number' ? text.replace('.', decimalMark) : text;
}
