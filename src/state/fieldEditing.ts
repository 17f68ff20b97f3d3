import { withField, type ValueTally } from '@core/fields/fieldDraft';
import type { MetaField } from '@core/model/library';
import { openAppLibrary } from '@data/library/appLibrary';
import { changeFields, tallyFieldValues } from '@data/library/fieldActions';

import { changeLibrary } from './libraryContents';

export async function loadFieldValues(fileId: string, key: string): Promise<ValueTally[]> {
  return tallyFieldValues(await openAppLibrary(), fileId, key);
}

export async function saveField(fileId: string, field: MetaField): Promise<void> {
  await changeLibrary((library) =>
    changeFields(library, fileId, (schema) => withField(schema, field)),
  );
}

export async function removeField(
  fileId: string,
  key: string,
  values: 'keep' | 'erase',
): Promise<void> {
  await changeLibrary((library) =>
    changeFields(
      library,
      fileId,
      (schema) => schema.filter((field) => field.key !== key),
      values === 'erase' ? [key] : [],
    ),
  );
}
