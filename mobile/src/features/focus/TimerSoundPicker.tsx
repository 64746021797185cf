import type { ReactElement } from 'react';
import { usePreference } from '../preferences/usePreference';
import { AmbientSoundPicker } from '../sounds/AmbientSoundPicker';
import { TIMER_SOUND_PREFERENCE } from './focusPreferences';

export function TimerSoundPicker({ isPlaying }: { isPlaying?: boolean }): ReactElement {
  const [soundId, setSoundId] = usePreference(TIMER_SOUND_PREFERENCE);
  return <AmbientSoundPicker value={soundId} onChange={setSoundId} isPlaying={isPlaying} />;
}
