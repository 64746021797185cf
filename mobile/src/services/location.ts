import type { Position } from '../domain/map/projection';
import type { PermissionAnswer, PermissionStatus } from './permission';

export interface Location {
  /** Never shows a dialog. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionAnswer>;
  /** Resolves to null without the permission, with location services off, and on timeout. */
  getCurrentPosition(): Promise<Position | null>;
}
