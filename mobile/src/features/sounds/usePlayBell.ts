import { useCallback } from 'react';
import bellAsset from '../../../assets/sounds/bell.wav';
import { useServices } from '../../services/ServicesContext';

export function usePlayBell(): () => void {
  const { audio } = useServices();
  return useCallback(() => void audio.playOnce(bellAsset), [audio]);
}
