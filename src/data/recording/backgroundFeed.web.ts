import type { BackgroundFeed } from './backgroundFeedTypes';

/** A browser gives a hidden page no positions, so it records on screen only. */
export const backgroundFeed: BackgroundFeed = {
  listen: () => undefined,
  readAccess: async () => 'denied',
  askAccess: async () => false,
  start: async () => undefined,
  isRunning: async () => false,
  stop: async () => undefined,
};
