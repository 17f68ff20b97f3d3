import * as fc from 'fast-check';

import type { MetaField } from '../model/library';
import { differingFields } from './featureDiff';
import { mergeFeature, mergeFieldDefinitions } from './mergeFeatures';
import { contentWith, photoNamed, pointAt } from './testing/contentSamples';

const base = contentWith();

test('edits of different fields and different metadata keys all apply', () => {
  const result = mergeFeature({
    base: contentWith({ meta: { age: 1, old: 'x' } }),
    local: contentWith({ name: 'Ash', meta: { age: 2, old: 'x' } }),
    remote: contentWith({ geometry: pointAt(26), meta: { age: 1, constructor: 'y' } }),
  });
  expect(result).toEqual({
    merged: contentWith({ name: 'Ash', geometry: pointAt(26), meta: { age: 2, constructor: 'y' } }),
    twin: null,
    rescued: false,
  });
});

test('a true clash keeps both features, each with the edits that did not clash', () => {
  const { merged, twin } = mergeFeature({
    base,
    local: contentWith({ geometry: pointAt(1), description: 'tall' }),
    remote: contentWith({ geometry: pointAt(2) }),
  });
  expect(merged).toEqual(contentWith({ geometry: pointAt(2), description: 'tall' }));
  expect(twin).toEqual(contentWith({ geometry: pointAt(1), description: 'tall' }));
});

test('an edit beats a delete, of a feature and of a metadata value', () => {
  const edited = contentWith({ meta: { age: 2 } });
  const rescued = { merged: edited, twin: null, rescued: true };
  expect(mergeFeature({ base, local: null, remote: edited })).toEqual(rescued);
  expect(mergeFeature({ base, local: edited, remote: null })).toEqual(rescued);
  expect(mergeFeature({ base, local: null, remote: base }).merged).toBeNull();
  expect(
    mergeFeature({ base: contentWith({ meta: { age: 1 } }), local: edited, remote: base }),
  ).toEqual({ ...rescued, rescued: false });
});

test('photos are a set', () => {
  const having = (...names: string[]) => contentWith({ photos: names.map(photoNamed) });
  expect(
    mergeFeature({
      base: having('a', 'b'),
      local: having('b', 'c'),
      remote: having('a', 'b', 'd'),
    }),
  ).toMatchObject({ merged: having('b', 'd', 'c'), twin: null });
});

test('every value that either side wrote survives any merge', () => {
  const text = fc.constantFrom('a', 'b', 'c');
  const content = fc
    .record({ name: text, description: text, meta: fc.dictionary(text, text) })
    .map(contentWith);
  const valuesOf = ({ name, description, meta }: typeof base) =>
    Object.entries({ name, description, ...meta }).map(String);
  fc.assert(
    fc.property(content, fc.option(content), fc.option(content), (before, local, remote) => {
      const { merged, twin } = mergeFeature({ base: before, local, remote });
      const kept = [merged, twin].flatMap((side) => (side ? valuesOf(side) : []));
      const written = [local, remote]
        .flatMap((side) => (side ? valuesOf(side) : []))
        .filter((value) => !valuesOf(before).includes(value));
      expect(kept).toEqual(expect.arrayContaining(written));
      if (local && remote && differingFields(local, remote).length === 0) expect(twin).toBeNull();
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('field definitions merge per key and property', () => {
  const field = (key: string, change: Partial<MetaField> = {}): MetaField => ({
    key,
    label: key,
    type: 'choice',
    options: ['oak'],
    ...change,
  });
  expect(
    mergeFieldDefinitions(
      [field('kind'), field('dropped'), field('edited')],
      [
        field('kind', { label: 'Species', options: ['oak', 'ash'] }),
        field('dropped'),
        field('ours'),
      ],
      [field('kind', { options: ['elm'] }), field('edited', { type: 'text' })],
    ),
  ).toEqual([
    field('kind', { label: 'Species', options: ['elm', 'ash'] }),
    field('edited', { type: 'text' }),
    field('ours'),
  ]);
});
