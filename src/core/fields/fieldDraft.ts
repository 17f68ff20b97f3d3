import { readFieldValue } from '../detail/fieldValues';
import type { MetaValues } from '../model/feature';
import type { MetaField } from '../model/library';
import { createNamer } from '../model/names';

/** A field's form as it was typed. */
export interface FieldDraft {
  label: string;
  type: MetaField['type'];
  /** One to a line. */
  options: string;
}

export type DraftProblem = 'nameEmpty' | 'nameTaken' | 'noOptions';

/** A value that features hold under one key, and how many of them do. */
export interface ValueTally {
  value: MetaValues[string];
  count: number;
}

/**
 * Values are stored under the key, so an edited field keeps its own whatever it is renamed to. A
 * new field's key is its name, which other apps show as the column's heading.
 */
export function fieldFromDraft(
  draft: FieldDraft,
  schema: readonly MetaField[],
  editedKey?: string,
): { field: MetaField } | { problem: DraftProblem } {
  const label = draft.label.replace(/\s+/g, ' ').trim();
  const others = schema.filter(({ key }) => key !== editedKey);
  const lines = draft.options.split('\n').map((line) => line.trim());
  const options = draft.type === 'choice' ? [...new Set(lines)].filter(Boolean) : [];
  if (!label) return { problem: 'nameEmpty' };
  if (others.some((other) => other.label.toLowerCase() === label.toLowerCase())) {
    return { problem: 'nameTaken' };
  }
  if (draft.type === 'choice' && options.length === 0) return { problem: 'noOptions' };
  const key = editedKey ?? createNamer(others.map((other) => other.key))(label);
  return { field: { key, label, type: draft.type, options } };
}

/** The schema with this field in the place of the one with its key, or else at the end. */
export function withField(schema: readonly MetaField[], field: MetaField): MetaField[] {
  return schema.some(({ key }) => key === field.key)
    ? schema.map((other) => (other.key === field.key ? field : other))
    : [...schema, field];
}

export function findMisfits(field: MetaField, tallies: readonly ValueTally[]): ValueTally[] {
  return tallies.filter(({ value }) => 'problem' in readFieldValue(field, String(value)));
}

export function totalOf(tallies: readonly ValueTally[]): number {
  return tallies.reduce((total, { count }) => total + count, 0);
}
