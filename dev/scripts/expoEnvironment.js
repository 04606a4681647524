/** Keeps Expo's CLI from contacting Expo's services or editing the project. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Without a terminal, nobody needs the QR code or the debugger's download.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

module.exports = { EXPO_ENVIRONMENT };
