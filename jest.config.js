const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'd3-',
  'lucide',
  'valtio',
  'proxy-compare',
  'i18next',
  'react-i18next',
  'suncalc',
  'fast-check',
  'pure-rand',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

/** Rendered tests and native adapter tests run once per platform. */
function createPlatformProject({ watchPlugins: _watchPlugins, passWithNoTests: _passWithNoTests, ...preset }) {
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/adapters/native/**/*.test.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_FILE_PATTERN] },
    transformIgnorePatterns,
  };
}

/** Code that does not import React Native is tested once, under Node. */
const logicProject = {
  displayName: 'Logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/adapters/native/'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns,
};

module.exports = {
  projects: [logicProject, createPlatformProject(iosPreset), createPlatformProject(androidPreset)],
  // With an empty cache, a file's first test includes the transformation of the modules that React Native loads lazily.
  testTimeout: 60_000,
  maxWorkers: '100%',
};
