import type { Push, Reminder } from '../../../mobile/src/services/push';
import type { DevSettingsStore } from '../devSettings';

function shiftReminder(reminder: Reminder, offsetMs: number): Reminder {
  return { ...reminder, triggerAt: new Date(reminder.triggerAt.getTime() + offsetMs) };
}

/** Converts `triggerAt` between the offset clock and the system clock, which fires notifications. */
export function createOffsetPush(push: Push, { getSettings }: DevSettingsStore): Push {
  return {
    ...push,
    schedule: (reminder) => push.schedule(shiftReminder(reminder, -getSettings().clockOffsetMs)),
    listPending: async () => {
      const reminders = await push.listPending();
      return reminders.map((reminder) => shiftReminder(reminder, getSettings().clockOffsetMs));
    },
  };
}
