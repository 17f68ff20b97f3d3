import type { MetaValues } from '../model/feature';

/** Plain assignment would lose a field that is named `__proto__`. */
export function putMetaValue(meta: MetaValues, key: string, value: string | number): void {
  if (key !== '__proto__') meta[key] = value;
  else Object.defineProperty(meta, key, { value, enumerable: true, writable: true });
}
