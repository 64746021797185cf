import type { PermissionAnswer, PermissionStatus } from './permission';

export type Position = { lat: number; lng: number };

export interface Location {
  /** Never shows a dialog. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionAnswer>;
  /** Resolves to null without the permission, with location services off, and on timeout. */
  getCurrentPosition(): Promise<Position | null>;
}
