import { AppError } from '@core/model/appError';

import { i18n } from '.';
import { describeError } from './describeError';
import { createFormat } from './localFormat';

afterEach(() => i18n.changeLanguage('en'));

it('gets Lithuanian and Polish plurals right on an engine without Intl.PluralRules', () => {
  const original = Intl.PluralRules;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    jest.isolateModules(() => {
      const { t } = jest.requireActual<typeof import('.')>('.').i18n;
      const noun = (lng: string) => (count: number) =>
        /ob[ij]ekt[^ .]*/.exec(t('icons:inUse', { lng, count }))?.[0];
      expect([1, 2, 11, 21].map(noun('lt'))).toEqual([
        'objektas',
        'objektai',
        'objektų',
        'objektas',
      ]);
      expect([1, 2, 5, 22].map(noun('pl'))).toEqual(['obiekt', 'obiekty', 'obiektów', 'obiekty']);
    });
  } finally {
    Object.assign(Intl, { PluralRules: original });
  }
});

it("shows a user's text as typed, even where it looks like markup or a template", () => {
  const name = '<b>A&B</b> {{name}} $t(cancel) $& $1';
  expect(i18n.t('icons:deleteNamed', { name })).toBe(`Delete ${name}`);
});

describe('describeError', () => {
  it('translates a known error with its details', async () => {
    const error = new AppError('files:malformed', 'malformed', { line: 12 });
    expect(describeError(error)).toBe('Could not read file: line 12');
    await i18n.changeLanguage('pl');
    expect(describeError(error)).toMatch(/^Nie .* 12/);
  });

  it.each([
    new Error('database or disk is full'),
    new Error('write failed: ENOSPC (No space left on device)'),
    new Error('You can’t save the file because the volume “User” is out of space.'),
    new DOMException('The operation failed', 'QuotaExceededError'),
  ])('recognises a full disk in "%s"', (error) => {
    expect(describeError(error)).toMatch(/^There is no space left/);
  });

  it('passes on the reason of anything else', () => {
    expect(describeError(new Error('boom'))).toBe('Something went wrong: boom');
    expect(describeError(new AppError('files:unlisted', 'In English'))).toBe('In English');
  });
});

it('writes numbers, sizes and dates as each language does', () => {
  const noon = new Date(2026, 2, 5, 12).getTime();
  expect(createFormat('en').number(12345.678, 1)).toBe('12,345.7');
  expect(createFormat('lt').number(12345.678, 1)).toBe('12\u00a0345,7');
  expect([0, 999_600, 1_540_000, 25e12].map(createFormat('es').size)).toEqual(
    ['0 B', '1 MB', '1,5 MB', '25.000 GB'].map((text) => text.replace(' ', '\u00a0')),
  );
  expect(createFormat('en', ['lt-LT', 'en-GB']).date(noon)).toBe('5 Mar 2026');
  expect(createFormat('pl').date(noon)).toBe('5 mar 2026');
  expect(createFormat('pl').dateTime(noon)).toBe('5 mar 2026, 12:00');
});
