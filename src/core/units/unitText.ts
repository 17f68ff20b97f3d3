export type UnitSystem = 'metric' | 'imperial';

interface Unit {
  symbol: string;
  /** In metres or square metres. */
  size: number;
  decimals: number;
  /** From this many, the next unit takes over. */
  below: number;
}

const FOOT_M = 0.3048;
const MILE_M = 5280 * FOOT_M;
const ACRES = 'acres';

const LENGTH_UNITS: Record<UnitSystem, Unit[]> = {
  metric: [
    { symbol: 'm', size: 1, decimals: 1, below: 100 },
    { symbol: 'm', size: 1, decimals: 0, below: 1000 },
    { symbol: 'km', size: 1000, decimals: 2, below: Infinity },
  ],
  imperial: [
    { symbol: 'ft', size: FOOT_M, decimals: 0, below: 2640 },
    { symbol: 'mi', size: MILE_M, decimals: 2, below: Infinity },
  ],
};

const AREA_UNITS: Record<UnitSystem, Unit[]> = {
  metric: [
    { symbol: 'm²', size: 1, decimals: 0, below: 10_000 },
    // Hectares end early, so that a square kilometre drawn a little small still reads in km².
    { symbol: 'ha', size: 10_000, decimals: 2, below: 95 },
    { symbol: 'km²', size: 1_000_000, decimals: 2, below: Infinity },
  ],
  imperial: [
    { symbol: 'ft²', size: FOOT_M ** 2, decimals: 0, below: 43_560 },
    { symbol: ACRES, size: 43_560 * FOOT_M ** 2, decimals: 2, below: 640 },
    { symbol: 'mi²', size: MILE_M ** 2, decimals: 2, below: Infinity },
  ],
};

/** The acre has no international symbol. The abbreviations need no plural forms. */
const ACRES_BY_LANGUAGE: Record<string, string> = { lt: 'akr.', pl: 'akr.' };

// Building a number format takes milliseconds on phones, and a drag asks for one every frame.
const numberFormats = new Map<string, Intl.NumberFormat>();

function numberFormatOf(language: string, decimals: number): Intl.NumberFormat {
  const key = `${language} ${decimals}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  numberFormats.set(key, format);
  return format;
}

function writeAmount(amount: number, units: Unit[], language: string): string {
  const fits = (unit: Unit) => Number((amount / unit.size).toFixed(unit.decimals)) < unit.below;
  const { symbol, size, decimals } = units.find(fits) ?? units[0]!;
  const label = symbol === ACRES ? (ACRES_BY_LANGUAGE[language] ?? ACRES) : symbol;
  return `${numberFormatOf(language, decimals).format(amount / size)} ${label}`;
}

export function distanceText(lengthM: number, units: UnitSystem, language: string): string {
  return writeAmount(lengthM, LENGTH_UNITS[units], language);
}

export function areaText(areaM2: number, units: UnitSystem, language: string): string {
  return writeAmount(areaM2, AREA_UNITS[units], language);
}
