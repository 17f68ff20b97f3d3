import type { PocketFeed } from './pocketFeedTypes';

/** A browser gives a hidden page no positions, so it records on screen only. */
export const pocketFeed: PocketFeed = {
  listen: () => undefined,
  readAccess: async () => 'denied',
  askAccess: async () => false,
  start: async () => undefined,
  isRunning: async () => false,
  stop: async () => undefined,
};
