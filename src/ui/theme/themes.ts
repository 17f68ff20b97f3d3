import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies } from './fonts';
import { dayPalette, nightPalette, type Palette } from './palettes';

export type AppTheme = MD3Theme & { colors: Palette };

function familyOf(variant: string): string {
  if (/^(display|headline|titleLarge|titleMedium)/.test(variant)) return fontFamilies.semibold;
  return /^(title|label)/.test(variant) ? fontFamilies.medium : fontFamilies.regular;
}

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    // Material's tracking is tuned for Roboto; Plex is already set wide.
    { ...font, fontFamily: familyOf(variant), fontWeight: '400', letterSpacing: 0 },
  ]),
) as MD3Theme['fonts'];

export const dayTheme: AppTheme = { ...MD3LightTheme, fonts, colors: dayPalette };
export const nightTheme: AppTheme = { ...MD3DarkTheme, fonts, colors: nightPalette };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** The ground and shadow of anything that floats above the map. */
export function floatingSurface({ colors }: AppTheme): {
  backgroundColor: string;
  boxShadow: string;
} {
  return { backgroundColor: colors.surface, boxShadow: `0 1px 6px ${colors.floatShadow}` };
}
