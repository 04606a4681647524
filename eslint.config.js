const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/acceptance/**'];

const DEPENDENCY_RULES = [
  {
    target: ['./src', './App.jsx', './index.js'],
    from: ['./dev', './test', './e2e'],
    message: 'Production code does not import development code.',
  },
  {
    target: ['./src/!(services)/**', './App.jsx'],
    from: './src/services',
    except: ['./ServicesContext.js'],
    message: 'Only the entry points import adapters. Call useServices().',
  },
  {
    target: './src/{api,components,hooks,services,store,theme,utils}/**',
    from: ['./src/features', './src/navigation'],
    message: 'Shared code does not import a feature or the navigation.',
  },
  {
    target: './src/features/*/screens/**',
    from: './src/store',
    message: 'A screen reaches the store through a hook.',
  },
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech',
  'expo-speech-recognition',
  'expo-task-manager',
  'react-native-image-picker',
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    '**/dist/',
    'ios',
    'server',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // These parse every imported package, and cannot read Flow sources.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'App.jsx', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: DEPENDENCY_RULES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass the difference in from dev/.' },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'App.jsx'],
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_PACKAGES.map(name => ({
          name,
          message: 'Use its adapter, through useServices().',
        })),
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name="waitFor"] MemberExpression[property.name="toBeNull"][object.arguments.0.callee.property.name=/^queryBy/]',
          message:
            'Use .not.toBeOnTheScreen(): each failed toBeNull() spends seconds printing the element.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'bench/**', 'dev/scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
