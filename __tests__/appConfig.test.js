import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import createAppConfig from '../app.config';
import { EXPO_ENVIRONMENT } from '../dev/scripts/expoEnvironment';

describe('the API address', () => {
  function createConfig(env) {
    jest.replaceProperty(process, 'env', env);
    return createAppConfig();
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    undefined,
    '',
    'http://api.example.com',
    'api.example.com',
    'https://',
  ])('a release build refuses %p', address => {
    expect(() => createConfig({ API_BASE_URL: address })).toThrow(
      'API_BASE_URL must be an https:// address',
    );
  });

  test('loses its trailing slash', () => {
    const config = createConfig({ API_BASE_URL: 'https://example.com/api/' });

    expect(config.extra.apiBaseUrl).toBe('https://example.com/api');
  });

  test('is not needed for a development build', () => {
    const config = createConfig({ APP_VARIANT: 'development' });

    expect(config.extra.apiBaseUrl).toBeUndefined();
  });
});

describe('the native projects of a release build', () => {
  let config;
  let android;
  let ios;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'config',
        '--type',
        'introspect',
        '--json',
      ],
      {
        env: {
          ...process.env,
          ...EXPO_ENVIRONMENT,
          API_BASE_URL: 'https://api.example.com',
        },
      },
    );
    config = JSON.parse(output);
    ({ android, ios } = config._internal.modResults);
  });

  test('Android asks only for permissions that the app uses', () => {
    const actual = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(actual.sort()).toEqual(['INTERNET', 'RECORD_AUDIO', 'VIBRATE']);
  });

  test.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])("iOS has the app's own text for %s", key => {
    expect(ios.infoPlist[key]).toMatch(/^Tillbook /);
  });

  test('iOS describes no other permission', () => {
    // expo-dev-client adds the local network key, and strips it when it builds a release.
    const usageKeys = Object.keys(ios.infoPlist).filter(
      key => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
    );

    expect(usageKeys).toHaveLength(4);
  });

  test('iOS refuses plain HTTP to the internet', () => {
    expect(
      ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    ).toBeFalsy();
  });

  test('both open tillbook:// links', () => {
    expect(JSON.stringify(android.manifest)).toContain(
      '"android:scheme":"tillbook"',
    );
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      'tillbook',
    );
  });

  test("Android's storage has room for the offline cache", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
  });

  test('every configured image exists', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/src\/[^"]+\.png/g);

    expect(imagePaths.filter(imagePath => !existsSync(imagePath))).toEqual([]);
  });
});
