const { version } = require('./package.json');

const APPLICATION_ID = 'com.cuotalia.app';
const BACKGROUND_COLOR = '#070709';

// A development build loads its bundle from Metro, and is the only variant that needs a network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Cuotalia',
  slug: 'cuotalia',
  scheme: 'cuotalia',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
