const path = require('node:path');
const palette = require('./src/theme/palette.json');

const { PUBLIC_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;
const APP_ID = 'com.datacairn.app';

// Firebase's plugins fail without its configuration files.
const firebasePlugins =
  GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  const image = (name) => path.relative(projectRoot, path.join(__dirname, 'generated/brand', name));
  return {
    name: 'Datacairn',
    slug: 'datacairn',
    version: '1.0.0',
    description: 'Learn data analytics by writing real SQL and Python on your own device.',
    // Google returns to an installed app through its package name.
    scheme: ['datacairn', APP_ID],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: image('icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      googleServicesFile: GOOGLE_SERVICES_PLIST,
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      googleServicesFile: GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon.png'),
        backgroundColor: palette.dark['brand-tint'],
      },
    },
    web: {
      bundler: 'metro',
      output: 'single',
      favicon: image('favicon.png'),
      themeColor: palette.fixed.action,
    },
    plugins: [
      // Firebase's iOS packages, which are always linked, need dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      'expo-font',
      'expo-secure-store',
      'expo-web-browser',
      ['expo-localization', { supportsRTL: true }],
      [
        'expo-splash-screen',
        {
          image: image('splash.png'),
          imageWidth: 160,
          backgroundColor: palette.light.page,
          dark: { backgroundColor: palette.dark.page },
        },
      ],
      ...firebasePlugins,
    ],
    extra: { publicUrl: PUBLIC_URL },
  };
};
