import type { ExpoConfig } from 'expo/config';

import { name as slug, version } from './package.json';
import permissionTexts from './plugins/permissionTexts.json';

const APP_ID = process.env.APP_ID || 'app.kmlgpx.mapmanager';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const FILE_TYPES = [
  {
    extension: 'kml',
    uti: 'com.google.earth.kml',
    parent: 'public.xml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  {
    extension: 'kmz',
    uti: 'com.google.earth.kmz',
    parent: 'public.data',
    mimeType: 'application/vnd.google-earth.kmz',
  },
  {
    extension: 'gpx',
    uti: 'com.topografix.gpx',
    parent: 'public.xml',
    mimeType: 'application/gpx+xml',
  },
];

// Mail apps and file managers label map files loosely, so the importer judges by content.
const LOOSE_MIME_TYPES = [
  'application/gpx',
  'application/octet-stream',
  'application/xml',
  'application/zip',
  'text/xml',
];

const config: ExpoConfig = {
  name: 'KML GPX Map Manager',
  slug,
  scheme: 'kmlgpx',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      // iOS then hands over a copy, which the app may read and delete.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: FILE_TYPES.map(({ extension, uti }) => ({
        CFBundleTypeName: extension.toUpperCase(),
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [uti],
      })),
      UTImportedTypeDeclarations: FILE_TYPES.map(({ extension, uti, parent, mimeType }) => ({
        UTTypeIdentifier: uti,
        UTTypeDescription: extension.toUpperCase(),
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [mimeType],
        },
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-mark.png',
      monochromeImage: './assets/adaptive-mark.png',
      backgroundImage: './assets/adaptive-ground.png',
    },
    // Without the first, a background fix crashes the app. The second shows the recording notice.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [...FILE_TYPES.map((type) => type.mimeType), ...LOOSE_MIME_TYPES].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#1D5840',
        dark: { image: './assets/splash.png', backgroundColor: '#101613' },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ['./plugins/withMapsKeyGuard', { hasKey: Boolean(mapsKey) }],
    './plugins/withTileUserAgent',
  ],
};

export default config;
