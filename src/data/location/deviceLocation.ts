import * as Location from 'expo-location';

import { AppError } from '@core/model/appError';
import type { LonLat } from '@core/model/geometry';

export interface PositionFix extends LonLat {
  elevationM: number | null;
  accuracyM: number | null;
  /** Milliseconds since 1970. */
  time: number;
}

/** A phone indoors may search for ever. */
const FIX_TIMEOUT_MS = 20_000;

// Without `maximumAge`, the browser build accepts a cached position of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 5000 };

export function fixOfLocation({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lon: coords.longitude,
    lat: coords.latitude,
    elevationM: coords.altitude,
    accuracyM: coords.accuracy,
    time: timestamp,
  };
}

/** Never prompts. */
export async function hasLocationAccess(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Prompts if the system still allows it. */
export async function askLocationAccess(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

function noFixError(): AppError {
  return new AppError('map:noFix', 'Could not find your position');
}

export function readCurrentFix(): Promise<PositionFix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(noFixError()), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(
        (location) => resolve(fixOfLocation(location)),
        () => reject(noFixError()),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Reports about one fix a second while the app is open. Resolves to the function that stops it. */
export async function watchFixes(onFix: (fix: PositionFix) => void): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    (location) => onFix(fixOfLocation(location)),
  );
  return () => subscription.remove();
}
