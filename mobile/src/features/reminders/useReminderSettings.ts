import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderKind,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import { usePreference, type Preference } from '../preferences/usePreference';

const SETTINGS_PREFERENCE: Preference<ReminderSettings> = {
  key: 'reminders.settings',
  defaultValue: DEFAULT_REMINDER_SETTINGS,
};

export function useReminderSettings(): ReminderSettings {
  const [settings] = usePreference(SETTINGS_PREFERENCE);
  return settings;
}

export function useKindSettings<Kind extends ReminderKind>(
  kind: Kind,
): [ReminderSettings[Kind], (changes: Partial<ReminderSettings[Kind]>) => void] {
  const [settings, setSettings] = usePreference(SETTINGS_PREFERENCE);
  return [
    settings[kind],
    (changes) => setSettings({ ...settings, [kind]: { ...settings[kind], ...changes } }),
  ];
}
