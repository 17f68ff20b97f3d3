import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { MAX_ZOOM, type MapCamera } from '@core/scene/viewport';

const STORAGE_KEY = 'camera.1';

const cameraSchema = z.object({
  center: z.object({ lon: z.number().min(-180).max(180), lat: z.number().min(-90).max(90) }),
  zoom: z.number().transform((zoom) => Math.max(0, Math.min(MAX_ZOOM, zoom))),
});

/** Null until the map has been moved. */
export async function readStoredCamera(): Promise<MapCamera | null> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  return text === null ? null : cameraSchema.parse(JSON.parse(text));
}

export function writeStoredCamera({ center, zoom }: MapCamera): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ center, zoom }));
}
