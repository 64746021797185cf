import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { AMBIENT_SOUNDS, type AmbientSoundId } from './ambientSounds';

/** Loops the sound for as long as `isPlaying` holds and the caller is mounted. */
export function useAmbientSound(soundId: AmbientSoundId, isPlaying: boolean): void {
  const { audio } = useServices();
  useEffect(() => {
    const { asset } = AMBIENT_SOUNDS[soundId];
    if (!isPlaying || asset === null) return;
    const playback = audio.playLoop(asset);
    return () => playback.stop();
  }, [audio, soundId, isPlaying]);
}
