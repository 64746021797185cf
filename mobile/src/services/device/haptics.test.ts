import { requireNativeModule } from 'expo';
import { deviceHaptics } from './haptics';

const nativeHaptics = requireNativeModule('ExpoHaptics');

it.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
])('plays the %s effect through %s', (effect, method, expectedArguments) => {
  deviceHaptics.playEffect(effect);

  expect(nativeHaptics[method]).toHaveBeenCalledWith(...expectedArguments);
});
