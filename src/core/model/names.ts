import sanitizeFileName from 'sanitize-filename';

import { AppError } from './appError';
import { MAX_NAME_LENGTH } from './library';

/** Letters whose stroke is part of the letter, so that decomposing leaves it on. */
const STROKED: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss' };

/** Text as a search compares it: without case or accents. */
export function searchKeyOf(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^\0-\x7f]/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđß]/g, (letter) => STROKED[letter] ?? letter);
}

function tidy(name: string): string {
  return name.replace(/[\0-\x1f\x7f]+/g, ' ').trim();
}

function shorten(name: string, length: number): string {
  return name
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** A folder's, file's or icon's name as it is stored. Throws if it is empty or too long. */
export function checkName(typed: string): string {
  const name = tidy(typed);
  if (!name) throw new AppError('files:nameEmpty', 'Enter a name');
  if (name.length > MAX_NAME_LENGTH) {
    const message = `Use at most ${MAX_NAME_LENGTH} characters`;
    throw new AppError('files:nameTooLong', message, { max: MAX_NAME_LENGTH });
  }
  return name;
}

/** The library's name for an imported file. */
export function nameFromFileName(fileName: string): string {
  const stem = fileName.normalize('NFC').replace(/(\.(kml|kmz|gpx|xml|zip|png))+$/i, '');
  return shorten(tidy(stem), MAX_NAME_LENGTH) || 'KML';
}

/** A file name without extension that Windows, macOS, Linux, iOS and Android all accept. */
export function safeFileStem(name: string): string {
  // A leading dot hides a file, and a change of writing direction can disguise its extension.
  return sanitizeFileName(name.replace(/^\.+|[\u202a-\u202e\u2066-\u2069]/g, '_'), {
    replacement: '_',
  });
}

/**
 * Hands out names that differ from `taken` and from each other, ignoring case, by adding " (2)",
 * " (3)" and so on.
 */
export function createNamer(
  taken: Iterable<string>,
  maxLength = Infinity,
): (name: string) => string {
  const nextNumber = new Map<string, number>();
  for (const name of taken) nextNumber.set(name.toLowerCase(), 2);
  return (wanted) => {
    const key = wanted.toLowerCase();
    let name = wanted;
    for (let number = nextNumber.get(key) ?? 2; nextNumber.has(name.toLowerCase()); number++) {
      const suffix = ` (${number})`;
      name = shorten(wanted, maxLength - suffix.length) + suffix;
      nextNumber.set(key, number + 1);
    }
    nextNumber.set(name.toLowerCase(), 2);
    return name;
  };
}
