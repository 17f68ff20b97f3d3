export interface LocalFormat {
  language: string;
  number: (value: number, maxDecimals?: number) => string;
  /** Times are milliseconds since 1970. */
  date: (time: number) => string;
  dateTime: (time: number) => string;
  size: (bytes: number) => string;
}

const SIZE_UNITS = ['B', 'kB', 'MB', 'GB'];
const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** Dates follow the phone's own variety of the language, such as British English. */
export function createFormat(language: string, phoneTags: readonly string[] = []): LocalFormat {
  const dateLocale = phoneTags.find((tag) => tag.startsWith(`${language}-`)) ?? language;
  const day = new Intl.DateTimeFormat(dateLocale, DAY);
  const moment = new Intl.DateTimeFormat(dateLocale, {
    ...DAY,
    hour: 'numeric',
    minute: '2-digit',
  });
  const number = (value: number, maxDecimals = 0): string =>
    value.toLocaleString(language, { maximumFractionDigits: maxDecimals });
  return {
    language,
    number,
    date: (time) => day.format(time),
    dateTime: (time) => moment.format(time),
    size: (bytes) => {
      let step = 0;
      while (step < SIZE_UNITS.length - 1 && bytes / 1000 ** step >= 999.5) step += 1;
      const value = bytes / 1000 ** step;
      return `${number(value, value < 10 ? 1 : 0)}\u00a0${SIZE_UNITS[step]}`;
    },
  };
}
