import { readdirSync } from 'node:fs';
import path from 'node:path';

import { en } from './locales/en';
import { es } from './locales/es';
import { lt } from './locales/lt';
import { pl } from './locales/pl';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(en));
const placeholders = (text = ''): string[] => [...new Set(text.match(/{{.*?}}/g))].sort();

describe.each(Object.entries({ en, es, lt, pl }))('%s', (language, namespaces) => {
  const texts = flatten(namespaces);

  it('loads every file in its folder', () => {
    const files = readdirSync(path.join(__dirname, 'locales', language));
    expect(Object.keys(namespaces).map((name) => `${name}.json`)).toEqual(
      files.filter((name) => name.endsWith('.json')),
    );
  });

  it('has every key, in each plural form that the language uses, and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
      ),
    );
    const present = new Set(texts.filter(([, text]) => text.trim()).map(([key]) => key));
    expect({
      missing: [...expected].filter((key) => !present.has(key)),
      unknown: [...present].filter((key) => !expected.has(key)),
    }).toEqual({ missing: [], unknown: [] });
  });

  it('has the placeholders of the English text', () => {
    // "One" may be spelled out, except in Lithuanian, where that form also serves 21 and 31.
    const mayOmitCount = (key: string): boolean => key.endsWith('_one') && language !== 'lt';
    const wrong = texts.filter(([key, text]) => {
      const needed = (source?: string): string =>
        placeholders(source)
          .filter((name) => !(mayOmitCount(key) && name.startsWith('{{count')))
          .join();
      return needed(text) !== needed(english.get(key.replace(PLURAL_SUFFIX, '_other')));
    });
    expect(wrong).toEqual([]);
  });

  it('has plural forms wherever it shows a count', () => {
    const wrong = texts.filter(([key, text]) => /{{count\b/.test(text) && !PLURAL_SUFFIX.test(key));
    expect(wrong).toEqual([]);
  });
});
