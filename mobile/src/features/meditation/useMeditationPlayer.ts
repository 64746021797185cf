import { useTranslation } from 'react-i18next';
import { GUIDES, type GuideId } from '../../domain/meditation/guides';
import {
  calculateGuideSeconds,
  calculateResumeSeconds,
  findStepAt,
  type Step,
} from '../../domain/meditation/steps';
import { usePreference } from '../preferences/usePreference';
import { useNarration } from '../relaxation/useNarration';
import { useSessionTimer, type SessionTimer } from '../relaxation/useSessionTimer';
import type { AmbientSoundId } from '../sounds/ambientSounds';
import { useAmbientSound } from '../sounds/useAmbientSound';
import { usePlayBell } from '../sounds/usePlayBell';
import { GUIDE_STYLES } from './guideStyles';
import { SOUND_PREFERENCE, VOICE_PREFERENCE } from './meditationPreferences';

export type MeditationPlayer = {
  guideId: GuideId;
  timer: SessionTimer;
  /** The current step's text. It is `null` before the start and after the end. */
  caption: string | null;
  previousStep: Step | null;
  nextStep: Step | null;
  soundId: AmbientSoundId;
  isVoiceEnabled: boolean;
  setSoundId: (soundId: AmbientSoundId) => void;
  setIsVoiceEnabled: (isVoiceEnabled: boolean) => void;
  startPlayback: () => void;
};

export function useMeditationPlayer(guideId: GuideId): MeditationPlayer {
  const { t } = useTranslation('meditation');
  const playBell = usePlayBell();
  const [isVoiceEnabled, setIsVoiceEnabled] = usePreference(VOICE_PREFERENCE);
  const [preferredSoundId, setSoundId] = usePreference(SOUND_PREFERENCE);
  const soundId = preferredSoundId ?? GUIDE_STYLES[guideId].defaultSoundId;
  const isMuted = !isVoiceEnabled && soundId === 'none';
  const timer = useSessionTimer(calculateGuideSeconds(guideId), () => {
    if (GUIDES[guideId].endsWithBell && !isMuted) playBell();
  });
  const isRunning = timer.status === 'running';
  const step = timer.status === 'idle' ? null : findStepAt(guideId, timer.elapsedSeconds);
  const caption = step && t(step.textKey);

  useNarration(isRunning ? caption : null, isVoiceEnabled);
  useAmbientSound(soundId, isRunning);

  return {
    guideId,
    timer,
    caption,
    previousStep: step && findStepAt(guideId, step.startSeconds - 1),
    nextStep: step && findStepAt(guideId, step.endSeconds),
    soundId,
    isVoiceEnabled,
    setSoundId,
    setIsVoiceEnabled,
    startPlayback: () =>
      timer.startAt(step ? calculateResumeSeconds(step, timer.elapsedSeconds) : 0),
  };
}
