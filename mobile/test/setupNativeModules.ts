import memoize from 'lodash/memoize';

// jest-expo builds a new mock for each lookup of a native module. With one instance for each name,
// as on a phone, `requireNativeModule` gives a test the mock that the library's JavaScript calls.
const expoModulesCore = jest.requireMock('expo-modules-core');
const modulesByName = new Map();

for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  expoModulesCore[lookupName] = memoize(expoModulesCore[lookupName]);
  expoModulesCore[lookupName].cache = modulesByName;
}

// jest-expo also mocks the module that identifies Expo Go. A release build does not have it.
modulesByName.set('ExpoGo', null);
