import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../permission';

/** Ignores `status`, which on Android 13 is `denied` for notifications before the first request. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
