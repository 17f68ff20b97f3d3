import { emptySummary, MAX_LISTED_CHANGES, tallyFeature } from './conflictSummary';
import { contentWith } from './testing/contentSamples';

const oak = contentWith();
const ash = contentWith({ name: 'Ash' });
const elm = contentWith({ name: 'Elm' });

test('it tells what each side added, changed and removed, and what a merge would give', () => {
  const summary = emptySummary();
  tallyFeature(summary, 'same', { base: oak, local: oak, remote: oak });
  tallyFeature(summary, 'new', { base: null, local: ash, remote: null });
  tallyFeature(summary, 'clash', { base: oak, local: ash, remote: elm });
  tallyFeature(summary, 'rescued', { base: oak, local: ash, remote: null });

  expect(summary.local).toMatchObject({ featureCount: 4, added: 1, changed: 2, removed: 0 });
  expect(summary.remote.listed).toMatchObject([
    { id: 'clash', change: 'changed', name: 'Elm', fields: ['name'] },
    { id: 'rescued', change: 'removed', name: 'Oak', fields: [] },
  ]);
  expect(summary.merge).toEqual({
    featureCount: 5,
    clashCount: 1,
    clashNames: ['Elm'],
    rescuedCount: 1,
  });
});

test('without a base, each side is held against the other', () => {
  const summary = emptySummary();
  tallyFeature(summary, 'same', { base: null, local: oak, remote: oak });
  tallyFeature(summary, 'differs', { base: null, local: ash, remote: elm });
  tallyFeature(summary, 'theirs', { base: null, local: null, remote: elm });
  expect(summary.local).toMatchObject({ added: 0, changed: 1, removed: 0 });
  expect(summary.remote).toMatchObject({ added: 1, changed: 1, removed: 0 });
});

test('a long list of changes is counted whole and listed in part', () => {
  const summary = emptySummary();
  for (let index = 0; index < 500; index++) {
    tallyFeature(summary, `${index}`, { base: null, local: oak, remote: null });
  }
  expect(summary.local.added).toBe(500);
  expect(summary.local.listed).toHaveLength(MAX_LISTED_CHANGES);
});
