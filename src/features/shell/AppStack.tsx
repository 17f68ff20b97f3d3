import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import { useAppTheme } from '@ui/theme';

import { scopeScreen } from './ScreenScope';

const EXTENDED_ROUTES = ['offline', 'wms', 'icons', 'file/[id]/fields'];

export function AppStack(): ReactElement {
  const { colors } = useAppTheme();
  const extendedOn = usePreferences(selectExtendedOn);
  return (
    <Stack
      screenLayout={scopeScreen}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={extendedOn}>
        {EXTENDED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
