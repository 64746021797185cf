import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../screenReader';

export const deviceScreenReader: ScreenReader = {
  readIsEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
