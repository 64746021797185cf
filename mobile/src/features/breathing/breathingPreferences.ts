import type { PatternId } from '../../domain/breathing/patterns';
import type { Preference } from '../preferences/usePreference';

export const PATTERN_PREFERENCE: Preference<PatternId> = {
  key: 'breathing.patternId',
  defaultValue: 'even',
};

export const MINUTES_PREFERENCE: Preference<number> = {
  key: 'breathing.minutes',
  defaultValue: 2,
};

export const CUES_PREFERENCE: Preference<Record<'speech' | 'haptics' | 'bell', boolean>> = {
  key: 'breathing.enabledCues',
  defaultValue: { speech: false, haptics: true, bell: false },
};
