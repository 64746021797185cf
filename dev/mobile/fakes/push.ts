import type { Clock } from '../../../mobile/src/services/clock';
import type { Push, Reminder, ReminderPayload } from '../../../mobile/src/services/push';
import type { DevSettingsStore, PermissionState } from '../devSettings';
import { createFakePermission } from './permission';

export type PushCall =
  | { method: 'register' | 'openSystemSettings' }
  | { method: 'schedule'; reminder: Reminder }
  | { method: 'cancel'; id: string };

export type FakePush = Push & {
  calls: PushCall[];
  setPermission(state: PermissionState): void;
  /** Without a subscriber, acts as the tap that launches the app. */
  emitTap(payload: ReminderPayload): void;
};

export function createFakePush(store: DevSettingsStore, clock: Clock): FakePush {
  const { getPermission, requestPermission, setPermission } = createFakePermission(
    store,
    'notifications',
  );
  const calls: PushCall[] = [];
  const reminders = new Map<string, Reminder>();
  const tapListeners = new Set<(payload: ReminderPayload) => void>();
  let launchPayload: ReminderPayload | null = null;

  function isPending(reminder: Reminder): boolean {
    return reminder.triggerAt > clock.getNow();
  }

  return {
    calls,
    getPermission,
    setPermission,
    register: () => {
      calls.push({ method: 'register' });
      return requestPermission();
    },
    schedule: async (reminder) => {
      calls.push({ method: 'schedule', reminder });
      if (isPending(reminder)) reminders.set(reminder.id, reminder);
    },
    cancel: async (id) => {
      calls.push({ method: 'cancel', id });
      reminders.delete(id);
    },
    listPending: async () => [...reminders.values()].filter(isPending),
    openSystemSettings: async () => void calls.push({ method: 'openSystemSettings' }),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      if (launchPayload) listener(launchPayload);
      launchPayload = null;
      return () => void tapListeners.delete(listener);
    },
    emitTap: (payload) => {
      if (tapListeners.size === 0) launchPayload = payload;
      for (const listener of [...tapListeners]) listener(payload);
    },
  };
}
