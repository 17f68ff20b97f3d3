import { createContext } from 'react';

/** False inside a screen that stays mounted behind the one in view. */
export const ScreenFocusContext = createContext(true);
