const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

/** Packages that ship ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

function createProject(displayName, { watchPlugins, ...preset }, options) {
  return {
    ...preset,
    displayName,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    ...options,
  };
}

const screenOptions = {
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
};

// A .test.ts file runs once. A .test.tsx file renders screens, and runs as iOS and as Android.
module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('logic', iosPreset, {
      testMatch: ['**/*.test.ts'],
      roots: ['<rootDir>/src', '<rootDir>/../dev/fixtures'],
    }),
    createProject('ios', iosPreset, screenOptions),
    createProject('android', androidPreset, screenOptions),
  ],
};
