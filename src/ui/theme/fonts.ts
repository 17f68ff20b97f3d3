import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { loadAsync } from 'expo-font';

/** Each weight is a family of its own: choose a text variant, and never set `fontWeight`. */
export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: IBMPlexSans_400Regular,
    [fontFamilies.medium]: IBMPlexSans_500Medium,
    [fontFamilies.semibold]: IBMPlexSans_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
}
