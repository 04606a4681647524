const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.tillbook.app';
const IMAGE_DIRECTORY = './src/assets/images';
const NAVY = '#0B1B32';
const TEAL = '#0B6B63';

/** A development build gets the address from dev/, at run time. */
function getApiBaseUrl({ APP_VARIANT, API_BASE_URL = '' }) {
  if (APP_VARIANT === 'development') {
    return undefined;
  }
  if (!URL.canParse(API_BASE_URL) || !API_BASE_URL.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must be an https:// address for a release build, but is "${API_BASE_URL}". For a development build, set APP_VARIANT=development.`,
    );
  }
  return new URL(API_BASE_URL).href.replace(/\/+$/, '');
}

/** Raises AsyncStorage's Android limit from 6 MB, to hold the offline cache. */
function withLargerStorage(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, gradleConfig => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(item => item.key !== key),
      { type: 'property', key, value: '100' },
    ],
  }));
}

module.exports = () => ({
  name: 'Tillbook',
  slug: 'tillbook',
  version,
  scheme: 'tillbook',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  extra: { apiBaseUrl: getApiBaseUrl(process.env) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP reaches only the local network, where a development API runs.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      NSCameraUsageDescription:
        'Tillbook uses the camera to photograph receipts for your expenses.',
      NSPhotoLibraryUsageDescription:
        'Tillbook attaches the receipt photo that you choose to your expense.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would send an old queue again, from another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
      backgroundColor: NAVY,
    },
    // Libraries declare these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 112,
        backgroundColor: NAVY,
      },
    ],
    [
      'expo-notifications',
      { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: TEAL },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Tillbook uses the microphone to search for what you say.',
        speechRecognitionPermission:
          'Tillbook turns what you say into text to find orders and collections.',
      },
    ],
    'expo-background-task',
    withLargerStorage,
  ],
});
