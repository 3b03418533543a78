const path = require('node:path');
const { red } = require('./assets/brand/mark.json');
const { version } = require('./package.json');
const prompts = require('./permission-prompts.json');
const { withNavigationApps } = require('./plugins/with-navigation-apps');

const APP_ID = 'app.wayload';

// Paths are absolute because the dev entry uses this file from another folder.
const brand = (name) => path.join(__dirname, 'assets/brand', `${name}.png`);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Wayload',
  slug: 'wayload',
  scheme: 'wayload',
  version,
  icon: brand('icon'),
  primaryColor: red,
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: prompts.en }, de: { ios: prompts.de }, pl: { ios: prompts.pl } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A backup would copy cached shipments and a driver's unsent actions to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: brand('adaptive-icon'),
      monochromeImage: brand('adaptive-icon'),
      backgroundColor: red,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: {
    output: 'single',
    favicon: brand('favicon'),
    description: 'A shared workspace for overland freight.',
  },
  plugins: [
    withNavigationApps,
    '@react-native-community/datetimepicker',
    'expo-font',
    ['expo-splash-screen', { image: brand('splash'), imageWidth: 96, backgroundColor: red }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'pl'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: brand('notification-icon'), color: red }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: prompts.en.NSCameraUsageDescription,
        photosPermission: prompts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};
