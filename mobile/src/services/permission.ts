export type PermissionAnswer = 'granted' | 'denied';

/**
 * `undetermined` means that a request shows the system dialog, which Android does once more after
 * a first denial. With `denied`, only the system settings can grant the permission.
 */
export type PermissionStatus = PermissionAnswer | 'undetermined';
