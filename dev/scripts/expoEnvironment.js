/** Keeps Expo's CLI from contacting Expo's services or editing the project. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Skips the download of the standalone debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

module.exports = { EXPO_ENVIRONMENT };
