import { parseServerAddress } from '@data/backup/serverAddress';
import { buildConfig } from '@data/buildConfig';

import { setPreferences } from './preferencesStore';

/** Rejects an unusable address. Empty text goes back to the default. */
export async function setServerAddress(typed: string): Promise<void> {
  const serverUrl = typed.trim() ? parseServerAddress(typed) : buildConfig.serverUrl;
  await setPreferences({ serverUrl });
}
