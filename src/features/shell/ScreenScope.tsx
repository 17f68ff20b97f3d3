import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenFocusContext } from '@ui/kit/screenFocus';

import { CrashGuard } from './CrashGuard';

function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <CrashGuard>{children}</CrashGuard>
    </ScreenFocusContext>
  );
}

/** The `screenLayout` of both navigators. */
export function scopeScreen({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
