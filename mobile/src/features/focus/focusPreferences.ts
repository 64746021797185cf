import type { Preference } from '../preferences/usePreference';
import type { AmbientSoundId } from '../sounds/ambientSounds';

export const TIMER_MINUTES_PREFERENCE: Preference<number> = {
  key: 'focus.minutes',
  defaultValue: 25,
};

export const TIMER_SUBJECT_PREFERENCE: Preference<string | null> = {
  key: 'focus.subjectId',
  defaultValue: null,
};

export const TIMER_SOUND_PREFERENCE: Preference<AmbientSoundId> = {
  key: 'focus.soundId',
  defaultValue: 'none',
};

export const PERMISSION_REQUESTED_PREFERENCE: Preference<boolean> = {
  key: 'focus.hasRequestedPermission',
  defaultValue: false,
};
