import { toPermissionStatus } from './toPermissionStatus';

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s', (response, expectedStatus) => {
  expect(toPermissionStatus(response)).toBe(expectedStatus);
});
