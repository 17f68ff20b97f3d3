import { create } from 'zustand';

import {
  askLocationAccess,
  hasLocationAccess,
  readCurrentFix,
  watchFixes,
  type PositionFix,
} from '@data/location/deviceLocation';

export type { PositionFix };

const FRESH_FIX_MS = 5000;

interface LocationState {
  granted: boolean;
  fix: PositionFix | null;
  /** Reads the permission again without prompting. */
  refreshAccess: () => Promise<void>;
  /** Asks for permission if needed. Null if it is denied; throws `map:noFix` if no fix comes. */
  locate: () => Promise<PositionFix | null>;
  /** Keeps `fix` current until the function that it resolves to is called. */
  follow: () => Promise<() => void>;
}

export const useLocationStore = create<LocationState>()((set, get) => ({
  granted: false,
  fix: null,

  refreshAccess: async () => {
    const granted = await hasLocationAccess();
    set(granted ? { granted } : { granted, fix: null });
  },
  locate: async () => {
    const granted = await askLocationAccess();
    const known = granted ? get().fix : null;
    set({ granted, fix: known });
    if (!granted) return null;
    if (known && Date.now() - known.time < FRESH_FIX_MS) return known;
    const fix = await readCurrentFix();
    set({ fix });
    return fix;
  },
  follow: () => watchFixes((fix) => set({ fix })),
}));
