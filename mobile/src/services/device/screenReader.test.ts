import { AccessibilityInfo } from 'react-native';
import { deviceScreenReader } from './screenReader';

it.each([true, false])('returns %s as the system reports it', async (isEnabled) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);

  expect(await deviceScreenReader.readIsEnabled()).toBe(isEnabled);
});
