import type { TrackFix } from '@core/recording/trackSession';

export type BackgroundAccess = 'granted' | 'askable' | 'denied';

/** Android shows it for as long as it records in the background. */
export interface RecordingNotice {
  title: string;
  body: string;
}

/** Fixes that arrive while the app is off screen. */
export interface PocketFeed {
  /** Call it while the bundle loads: Android starts the app without a screen to deliver fixes. */
  listen(onFixes: (fixes: TrackFix[]) => Promise<void>): void;
  /** Never prompts. */
  readAccess(): Promise<BackgroundAccess>;
  askAccess(): Promise<boolean>;
  /** Only while the app is on screen. */
  start(notice: RecordingNotice): Promise<void>;
  /** True also for a task that an earlier run of the app left behind. */
  isRunning(): Promise<boolean>;
  stop(): Promise<void>;
}
