import { requireNativeModule } from 'expo';
import { deviceLocation, POSITION_TIMEOUT_MS } from './location';

const {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} = requireNativeModule('ExpoLocation');

it('reads the foreground permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await deviceLocation.getPermission()).toBe('undetermined');
});

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps a request with granted %s to %s', async (granted, expectedAnswer) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });

  expect(await deviceLocation.requestPermission()).toBe(expectedAnswer);
});

it('returns the coordinates of the device', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53.8, longitude: -1.55 } });

  expect(await deviceLocation.getCurrentPosition()).toEqual({ lat: 53.8, lng: -1.55 });
});

it('returns null when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getCurrentPosition()).toBeNull();
});

it('disables the Android settings dialog', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await deviceLocation.getCurrentPosition();

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('returns null when no position arrives before the timeout', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = deviceLocation.getCurrentPosition();
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await position).toBeNull();
});
