import type { MetaField } from '../model/library';
import {
  calendarDayOf,
  listFieldsFor,
  localValueText,
  readFieldValue,
  valueTextOf,
} from './fieldValues';

const fieldOf = (type: MetaField['type']): MetaField => ({
  key: 'k',
  label: 'K',
  type,
  options: ['Oak'],
});

it.each([
  ['number', '12,5', 12.5],
  ['number', ' -0.25 ', -0.25],
  ['number', '−3', -3],
  ['number', '1e3', 1000],
  ['date', '2024-02-29', '2024-02-29'],
  ['choice', 'Oak', 'Oak'],
  ['text', ' 007 ', ' 007 '],
] as const)('reads the %s "%s"', (type, typed, value) => {
  expect(readFieldValue(fieldOf(type), typed)).toEqual({ value });
});

it.each([
  ['number', '1,234.5', 'notNumber'],
  ['number', '0x10', 'notNumber'],
  ['number', '1e999', 'notNumber'],
  ['number', '12 m', 'notNumber'],
  ['date', '2023-02-29', 'notDate'],
  ['date', '17.05.2024', 'notDate'],
  ['date', '2024-05', 'notDate'],
  ['choice', 'Elm', 'notOption'],
] as const)('refuses the %s "%s"', (type, typed, problem) => {
  expect(readFieldValue(fieldOf(type), typed)).toEqual({ problem });
});

it('lists values that no field defines after the fields', () => {
  const fields = listFieldsFor([fieldOf('date')], { loose: 1, k: 'x' });
  expect(fields.map(({ key, type }) => `${key} ${type}`)).toEqual(['k date', 'loose text']);
});

it('takes the day from the local clock, also at its very start and end', () => {
  const moments = [new Date(2025, 0, 5, 0, 1), new Date(2025, 0, 5, 23, 59)];
  expect(moments.map(calendarDayOf)).toEqual(['2025-01-05', '2025-01-05']);
});

it('shows zero, and nothing for a field named like a built-in property', () => {
  expect([valueTextOf({ n: 0 }, 'n'), valueTextOf({}, 'constructor')]).toEqual(['0', '']);
});

it.each([
  ['number', 1987.123456789, 'lt', '1987,123456789'],
  ['number', 1987.5, 'en', '1987.5'],
  ['text', '1.5', 'lt', '1.5'],
  ['date', '2025-05-01', 'pl', '1 maja 2025'],
  ['date', 'last spring', 'en', 'last spring'],
] as const)('shows the %s %s in %s as "%s"', (type, value, language, shown) => {
  expect(localValueText(fieldOf(type), { k: value }, language)).toBe(shown);
});
