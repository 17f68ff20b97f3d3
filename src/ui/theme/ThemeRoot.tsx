import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { dayTheme, nightTheme } from './themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

// Icons are decoration: the control around them carries the label.
const settings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? nightTheme : dayTheme;
  return (
    <PaperProvider theme={theme} settings={settings}>
      {children}
    </PaperProvider>
  );
}
