import type { MetaField } from './library';

/**
 * The fields of two files together. Where both define a key differently, choices are joined and
 * other types widen to text, which holds every value of either.
 */
export function joinFields(own: readonly MetaField[], added: readonly MetaField[]): MetaField[] {
  const byKey = new Map(own.map((field) => [field.key, field]));
  for (const field of added) {
    const known = byKey.get(field.key) ?? field;
    byKey.set(
      field.key,
      known.type === field.type
        ? { ...known, options: [...new Set([...known.options, ...field.options])] }
        : { ...known, type: 'text', options: [] },
    );
  }
  return [...byKey.values()];
}
