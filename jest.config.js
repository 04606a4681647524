const { availableParallelism } = require('node:os');
const iosPreset = require('jest-expo/ios/jest-preset');

const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const nativeProject = {
  preset: 'jest-expo/ios',
  transform: {
    ...iosPreset.transform,
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // Metro reads these packages' `react-native` field, which Jest ignores.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  setupFiles: ['<rootDir>/test/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/configureTests.js'],
};

module.exports = {
  // Each acceptance worker runs a server, and PostgreSQL's connections are limited.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker keeps the memory of every test file that it has run.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/**/__tests__/*.test.js?(x)'],
    },
    {
      ...nativeProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/e2e/acceptance/*.test.js?(x)'],
      globalSetup: '<rootDir>/e2e/support/buildServer.js',
      setupFilesAfterEnv: [
        ...nativeProject.setupFilesAfterEnv,
        '<rootDir>/e2e/acceptance/stopServersAfterEach.js',
      ],
    },
  ],
};
