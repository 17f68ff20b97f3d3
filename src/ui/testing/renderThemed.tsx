import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import '../i18n';
import { ThemeRoot } from '../theme/ThemeRoot';

/** Renders in English, inside the theme, the portal host and a safe area. */
export function renderThemed(element: ReactElement): RenderResult {
  return render(element, { wrapper: ThemeRoot });
}
