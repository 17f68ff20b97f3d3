import type { EntryFormat, Manifest } from '../backupApi/manifest';

/** A folder, file or icon as one side has it. Where it is deleted or unknown, null stands for it. */
export type EntryState = Pick<Manifest, 'name' | 'parentId' | 'format' | 'parts'>;

export function stateOf(manifest: Manifest | null): EntryState | null {
  if (!manifest || manifest.deleted) return null;
  const { name, parentId, format, parts } = manifest;
  return { name, parentId, format, parts };
}

export function isFileFormat(format: EntryFormat): boolean {
  return format !== 'folder' && format !== 'icon';
}

export function sameRecord<T>(a: Record<string, T>, b: Record<string, T>): boolean {
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => Object.is(a[key], b[key]));
}

export function sameContent(a: EntryState, b: EntryState): boolean {
  return a.format === b.format && sameRecord(a.parts, b.parts);
}

export function sameState(a: EntryState | null, b: EntryState | null): boolean {
  if (!a || !b) return a === b;
  return a.name === b.name && a.parentId === b.parentId && sameContent(a, b);
}
