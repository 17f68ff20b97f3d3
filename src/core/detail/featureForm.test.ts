import type { MetaField } from '../model/library';
import { differsFromFeature, patchFromForm, readFeatureForm, type TypedTexts } from './featureForm';

const field = (key: string, type: MetaField['type']): MetaField => ({
  key,
  label: key,
  type,
  options: [],
});
const FIELDS = [field('height', 'number'), field('seen', 'date'), field('note', 'text')];
const OPENED = {
  name: 'Plot 1',
  description: '<b>Wet</b> ground',
  meta: { height: 20, seen: 'last spring', note: 'old' },
};

function type(texts: Omit<TypedTexts, 'values'>, values: Record<string, string> = {}) {
  return readFeatureForm(OPENED, FIELDS, { ...texts, values: new Map(Object.entries(values)) });
}

it('saves nothing for texts that were typed back to what they were', () => {
  const changes = type({ name: 'Plot 1 ', description: 'Wet ground' }, { seen: 'last spring' });
  expect(differsFromFeature(changes)).toBe(false);
  expect(patchFromForm(changes, OPENED)).toEqual({});
});

it('leaves a formatted description and an odd date alone when the name changes', () => {
  const changes = type({ name: ' Plot 2' });
  expect(changes.problems.size).toBe(0);
  expect(patchFromForm(changes, OPENED)).toEqual({ name: 'Plot 2' });
});

it('stores a typed description as text, not as markup', () => {
  expect(patchFromForm(type({ description: '<b>' }), OPENED)).toEqual({ description: '&lt;b&gt;' });
});

it('keeps values that changed elsewhere while the form was open', () => {
  const current = { meta: { ...OPENED.meta, seen: '2025-01-01', added: 'x' } };
  expect(patchFromForm(type({}, { height: '21,5', note: ' ' }), current)).toEqual({
    meta: { height: 21.5, seen: '2025-01-01', added: 'x' },
  });
});

it('counts a wrong value as something typed, and names its field', () => {
  const changes = type({}, { height: 'tall' });
  expect([...changes.problems]).toEqual([['height', 'notNumber']]);
  expect(differsFromFeature(changes)).toBe(true);
});
