import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs an installed package's command-line script, and ends this process if it fails. */
export function runTool(script: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(process.execPath, [require.resolve(script), ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
