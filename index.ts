// First, because Android can start the app with no screen just to deliver a recording's fixes.
import './src/state/recording/listenInBackground';

import 'expo-router/entry';
