import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'KML GPX Map Manager',
  slug: 'kml-gpx-map-manager',
  scheme: 'kmlgpx',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
