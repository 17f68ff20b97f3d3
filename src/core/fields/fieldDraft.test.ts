import type { MetaField } from '../model/library';
import { fieldFromDraft, findMisfits, totalOf, withField, type FieldDraft } from './fieldDraft';

const height: MetaField = { key: 'h', label: 'Height', type: 'number', options: [] };
const draft = (change: Partial<FieldDraft>): FieldDraft => ({
  label: 'Species',
  type: 'text',
  options: '',
  ...change,
});

describe('a field form', () => {
  it('names a new field by its tidied label, and drops blank and repeated options', () => {
    const typed = draft({ label: ' Tree  kind ', type: 'choice', options: 'Oak\r\n\n Pine\nOak' });
    expect(fieldFromDraft(typed, [height])).toEqual({
      field: { key: 'Tree kind', label: 'Tree kind', type: 'choice', options: ['Oak', 'Pine'] },
    });
  });

  it('keeps the key, and so the values, of a renamed field', () => {
    expect(fieldFromDraft(draft({ label: 'HEIGHT', options: 'left over' }), [height], 'h')).toEqual(
      {
        field: { key: 'h', label: 'HEIGHT', type: 'text', options: [] },
      },
    );
  });

  it("never gives a new field another field's values", () => {
    expect(fieldFromDraft(draft({ label: 'h' }), [height])).toMatchObject({
      field: { key: 'h (2)', label: 'h' },
    });
  });

  it.each([
    ['nameEmpty', { label: '  ' }],
    ['nameTaken', { label: 'height' }],
    ['noOptions', { type: 'choice', options: ' \n' }],
  ] as const)('is refused as %s', (problem, change) => {
    expect(fieldFromDraft(draft(change), [height])).toEqual({ problem });
  });
});

it('replaces a field in place and adds a new one last', () => {
  const note: MetaField = { key: 'n', label: 'Note', type: 'text', options: [] };
  const renamed = { ...height, label: 'Top' };
  expect(withField([height], note)).toEqual([height, note]);
  expect(withField([height, note], renamed)).toEqual([renamed, note]);
});

it('counts the values that a type or its options would not accept', () => {
  const tallies = [
    { value: 12, count: 1 },
    { value: '3,5', count: 2 },
    { value: 'tall', count: 4 },
    { value: '2024-02-29', count: 8 },
  ];
  const misfits = (change: Partial<MetaField>): number =>
    totalOf(findMisfits({ ...height, ...change }, tallies));
  expect(misfits({ type: 'text' })).toBe(0);
  expect(misfits({ type: 'number' })).toBe(12);
  expect(misfits({ type: 'date' })).toBe(7);
  expect(misfits({ type: 'choice', options: ['12', 'tall'] })).toBe(10);
});
