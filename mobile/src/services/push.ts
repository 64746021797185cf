import type { PermissionAnswer, PermissionStatus } from './permission';

/** Identifies the item that a tap on the notification opens. */
export type ReminderPayload = Record<string, string>;

export type Reminder = {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  payload: ReminderPayload;
};

/** Local notifications. */
export interface Push {
  /** Never shows a dialog. */
  getPermission(): Promise<PermissionStatus>;
  /** Requests the permission. */
  register(): Promise<PermissionAnswer>;
  /** Replaces the pending reminder with the same `id`. Ignores one whose `triggerAt` has passed. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<Reminder[]>;
  /**
   * The first subscriber also receives the tap that launched the app, synchronously.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (payload: ReminderPayload) => void): () => void;
  openSystemSettings(): Promise<void>;
}
