import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { buildConfig } from './buildConfig';

const STORAGE_KEY = 'preferences';
const VERSION = 1;

const preferencesSchema = z.object({
  language: z.enum(['en', 'es', 'lt', 'pl']),
  units: z.enum(['metric', 'imperial']),
  coordFormat: z.enum(['decimal', 'dms']),
  extendedUnlocked: z.boolean(),
  extendedEnabled: z.boolean(),
  /** Null until the user picks one: the map then shows the best that the platform has. */
  baseMap: z.enum(['road', 'satellite', 'hybrid', 'osm', 'topo', 'cycle']).nullable(),
  serverUrl: z.string(),
  offlineTileUrl: z.string(),
});
const storedSchema = z.object({ version: z.literal(VERSION), chosen: preferencesSchema.partial() });

export type Preferences = z.infer<typeof preferencesSchema>;

/** What applies until the user chooses otherwise: the phone's habits and the build's addresses. */
export function defaultPreferences(): Preferences {
  const locales = getLocales();
  const spoken = locales.map((locale) =>
    preferencesSchema.shape.language.safeParse(locale.languageCode),
  );
  return {
    language: spoken.find((result) => result.success)?.data ?? 'en',
    units: locales[0]?.measurementSystem === 'us' ? 'imperial' : 'metric',
    coordFormat: 'decimal',
    extendedUnlocked: false,
    extendedEnabled: false,
    baseMap: null,
    serverUrl: buildConfig.serverUrl,
    offlineTileUrl: buildConfig.offlineTileUrl,
  };
}

/** Only choices are stored, so that everything else keeps following the defaults. */
export async function readChosenPreferences(): Promise<Partial<Preferences>> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  return text === null ? {} : storedSchema.parse(JSON.parse(text)).chosen;
}

export function writeChosenPreferences(chosen: Partial<Preferences>): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: VERSION, chosen }));
}
