import type { ScreenReader } from '../../../mobile/src/services/screenReader';

export type FakeScreenReader = ScreenReader & { setIsEnabled(isEnabled: boolean): void };

export function createFakeScreenReader(): FakeScreenReader {
  let isEnabled = false;
  return {
    readIsEnabled: async () => isEnabled,
    setIsEnabled: (value) => {
      isEnabled = value;
    },
  };
}
