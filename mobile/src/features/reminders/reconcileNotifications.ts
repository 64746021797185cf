import isEqual from 'lodash/isEqual';
import type { Push, Reminder } from '../../services/push';

type ReconcileOptions = {
  /** Pending notifications that other features own. */
  preservedIds: string[];
  signal: AbortSignal;
};

/** Makes the pending notifications equal `notifications`, calling `push` only for differences. */
export async function reconcileNotifications(
  push: Push,
  notifications: Reminder[],
  { preservedIds, signal }: ReconcileOptions,
): Promise<void> {
  const pendingById = new Map((await push.listPending()).map((pending) => [pending.id, pending]));
  const retainedIds = new Set([...preservedIds, ...notifications.map(({ id }) => id)]);

  // Cancelling first keeps the pending count under the iOS limit throughout.
  for (const id of pendingById.keys()) {
    if (signal.aborted) return;
    if (!retainedIds.has(id)) await push.cancel(id);
  }

  for (const notification of notifications) {
    if (signal.aborted) return;
    if (isEqual(notification, pendingById.get(notification.id))) continue;
    await push.schedule(notification);
    // A sign-out during the call above has not seen this notification, so it cannot cancel it.
    if (signal.aborted) await push.cancel(notification.id);
  }
}
