import type { FeatureContent, MetaValues } from '../model/feature';
import type { MetaField } from '../model/library';
import { descriptionFromText, readableText } from '../text/readableText';
import { readFieldValue, valueTextOf, type ValueProblem } from './fieldValues';

type Editable = Pick<FeatureContent, 'name' | 'description' | 'meta'>;

/** The texts of the inputs that the user has typed in. */
export interface TypedTexts {
  name?: string;
  description?: string;
  values: ReadonlyMap<string, string>;
}

/** What differs from the feature that the form opened with. A null value clears its field. */
export interface FormChanges {
  name?: string;
  description?: string;
  values: Map<string, string | number | null>;
  problems: Map<string, ValueProblem>;
}

/** Untouched inputs are neither checked nor saved, so odd values from a file survive an edit. */
export function readFeatureForm(
  opened: Editable,
  fields: readonly MetaField[],
  typed: TypedTexts,
): FormChanges {
  const changes: FormChanges = { values: new Map(), problems: new Map() };
  if (typed.name !== undefined && typed.name.trim() !== opened.name.trim()) {
    changes.name = typed.name.trim();
  }
  if (typed.description !== undefined && typed.description !== readableText(opened.description)) {
    changes.description = descriptionFromText(typed.description);
  }
  for (const field of fields) {
    const text = typed.values.get(field.key);
    if (text === undefined || text === valueTextOf(opened.meta, field.key)) continue;
    const read = text.trim() === '' ? { value: null } : readFieldValue(field, text);
    if ('problem' in read) changes.problems.set(field.key, read.problem);
    else changes.values.set(field.key, read.value);
  }
  return changes;
}

export function differsFromFeature({ name, description, values, problems }: FormChanges): boolean {
  return name !== undefined || description !== undefined || values.size + problems.size > 0;
}

/** Applies the changes to the feature as it is now, which a sync may have altered meanwhile. */
export function patchFromForm(
  { name, description, values }: FormChanges,
  current: Pick<Editable, 'meta'>,
): Partial<Editable> {
  const entries = [...new Map([...Object.entries(current.meta), ...values])];
  const meta = Object.fromEntries(entries.filter(([, value]) => value !== null)) as MetaValues;
  return {
    ...(name !== undefined && { name }),
    ...(description !== undefined && { description }),
    ...(values.size > 0 && { meta }),
  };
}
