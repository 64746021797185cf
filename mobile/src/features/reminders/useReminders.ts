import { selectActiveReminders, type DerivedReminder } from '../../domain/reminders/reminders';
import { useNow, useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { usePreference, type Preference } from '../preferences/usePreference';
import { readReminders, REMINDER_SOURCE_TYPES } from './readReminders';
import { useReminderSettings } from './useReminderSettings';

/** Short, because Today reads this range at launch and after each save. */
const IN_APP_DAY_COUNT = 7;

const DISMISSED_IDS_PREFERENCE: Preference<string[]> = {
  key: 'reminders.dismissedIds',
  defaultValue: [],
};

export function useReminders(dayCount = IN_APP_DAY_COUNT): DerivedReminder[] | undefined {
  const query = { today: useToday(), dayCount, settings: useReminderSettings() };
  return useDatabaseQuery({
    key: ['reminders', query],
    dependsOn: REMINDER_SOURCE_TYPES,
    read: (orm) => readReminders(orm, query),
    keepsPreviousResult: true,
  });
}

/** The reminders that have triggered, and have neither expired nor been dismissed. */
export function useActiveReminders(): {
  activeReminders: DerivedReminder[];
  dismissReminder: (reminderId: string) => void;
} {
  const [dismissedIds, setDismissedIds] = usePreference(DISMISSED_IDS_PREFERENCE);
  const reminders = selectActiveReminders(useReminders() ?? [], useNow());
  const unexpiredDismissedIds = reminders
    .map(({ id }) => id)
    .filter((id) => dismissedIds.includes(id));

  return {
    activeReminders: reminders.filter(({ id }) => !dismissedIds.includes(id)),
    dismissReminder: (reminderId) => setDismissedIds([...unexpiredDismissedIds, reminderId]),
  };
}
