import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import '../i18n';
import { loadFonts } from '../theme/fonts';
import { ThemeRoot } from '../theme/ThemeRoot';

// As at launch. Otherwise each icon loads its font by itself, and updates after the test.
beforeAll(loadFonts);

/** Renders in English, inside the theme, the portal host and a safe area. */
export function renderThemed(element: ReactElement): RenderResult {
  return render(element, { wrapper: ThemeRoot });
}
