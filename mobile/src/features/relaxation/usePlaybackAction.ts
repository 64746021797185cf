import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { SessionTimer } from './useSessionTimer';

type PlaybackAction = { icon: LucideIcon; label: string; onPress: () => void };

/** Start, Pause and Resume are one control, so that a screen reader keeps its focus on it. */
export function usePlaybackAction(
  { status, pause }: SessionTimer,
  onStart: () => void,
): PlaybackAction {
  const { t } = useTranslation();
  if (status === 'running') return { icon: Pause, label: t('actions.pause'), onPress: pause };
  const label = t(status === 'paused' ? 'actions.resume' : 'actions.start');
  return { icon: Play, label, onPress: onStart };
}
