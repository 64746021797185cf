import type { Preference } from '../preferences/usePreference';
import type { AmbientSoundId } from '../sounds/ambientSounds';

/** `null` selects each guide's default sound. */
export const SOUND_PREFERENCE: Preference<AmbientSoundId | null> = {
  key: 'meditation.soundId',
  defaultValue: null,
};

export const VOICE_PREFERENCE: Preference<boolean> = {
  key: 'meditation.isVoiceEnabled',
  defaultValue: true,
};
