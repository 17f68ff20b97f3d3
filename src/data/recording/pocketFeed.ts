import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { fixOfLocation } from '../location/deviceLocation';
import type { PocketFeed } from './pocketFeedTypes';

const TASK = 'track-recorder';
/** Android 13, from which the recording notice is hidden without permission. */
const NOTICE_PERMISSION_API = 33;

export const pocketFeed: PocketFeed = {
  listen(onFixes) {
    // A failed delivery has no locations. The recorder then shows that it lacks a signal.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      onFixes(data?.locations?.map(fixOfLocation) ?? []),
    );
  },

  async readAccess() {
    const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  async askAccess() {
    const { granted } = await Location.requestBackgroundPermissionsAsync();
    if (granted && Platform.OS === 'android' && Platform.Version >= NOTICE_PERMISSION_API) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    return granted;
  },

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: Location.ActivityType.Fitness,
      // iOS would otherwise take a slow walk for a stop, and never start again.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  isRunning: () => Location.hasStartedLocationUpdatesAsync(TASK),

  async stop() {
    if (await pocketFeed.isRunning()) await Location.stopLocationUpdatesAsync(TASK);
  },
};
