// jest-expo builds a new mock for each lookup of a native module. With one instance for each name,
// as on a phone, `requireNativeModule` gives a test the mock that the library's JavaScript calls.
const expoModulesCore = jest.requireMock('expo-modules-core');

// jest-expo also mocks the module that identifies Expo Go. A release build does not have it.
const modulesByName = new Map([['ExpoGo', null]]);

for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const createMock = expoModulesCore[lookupName];
  expoModulesCore[lookupName] = (moduleName: string) => {
    if (!modulesByName.has(moduleName)) modulesByName.set(moduleName, createMock(moduleName));
    return modulesByName.get(moduleName);
  };
}
