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
    setupFiles: [...preset.setupFiles, '<rootDir>/test/setupNativeModules.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    ...options,
  };
}

const platformOptions = {
  testMatch: ['**/*.test.tsx', '**/services/device/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
};

// Screens (.test.tsx) and device adapters run as iOS and as Android. Every other file runs once.
module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // Jest reports a worker that needs over 500 ms to exit as a leak, and a larger one is that slow.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createProject('logic', iosPreset, {
      testMatch: ['**/*.test.ts', '!**/services/device/*'],
      roots: ['<rootDir>/src', '<rootDir>/../dev/fixtures'],
    }),
    createProject('ios', iosPreset, platformOptions),
    createProject('android', androidPreset, platformOptions),
  ],
};
