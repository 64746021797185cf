import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateBreathStartSeconds,
  calculateExerciseSeconds,
  countCompletedBreaths,
  getPhaseAt,
  type PatternId,
  type Phase,
  type PhaseId,
} from '../../domain/breathing/patterns';
import type { HapticEffect } from '../../services/haptics';
import { useServices } from '../../services/ServicesContext';
import { usePreference } from '../preferences/usePreference';
import { useNarration } from '../relaxation/useNarration';
import { useSessionTimer, type SessionTimer } from '../relaxation/useSessionTimer';
import { usePlayBell } from '../sounds/usePlayBell';
import { CUES_PREFERENCE, MINUTES_PREFERENCE, PATTERN_PREFERENCE } from './breathingPreferences';

const PHASE_HAPTICS: Record<PhaseId, HapticEffect> = {
  inhale: 'impact',
  hold: 'selection',
  exhale: 'impact',
  rest: 'selection',
};

export type BreathingExercise = {
  timer: SessionTimer;
  patternId: PatternId;
  minutes: number;
  /** `null` unless the timer is running. */
  phase: Phase | null;
  breathCount: number;
  selectPattern: (patternId: PatternId) => void;
  setMinutes: (minutes: number) => void;
  /** Starts or resumes, always with an inhale. */
  startBreathing: () => void;
};

export function useBreathingExercise(): BreathingExercise {
  const { t } = useTranslation('breathing');
  const { haptics } = useServices();
  const playBell = usePlayBell();
  const [patternId, setPatternId] = usePreference(PATTERN_PREFERENCE);
  const [minutes, setMinutes] = usePreference(MINUTES_PREFERENCE);
  const [enabledCues] = usePreference(CUES_PREFERENCE);
  const timer = useSessionTimer(calculateExerciseSeconds(patternId, minutes), () => {
    if (enabledCues.haptics) haptics.playEffect('success');
    if (enabledCues.bell) playBell();
  });
  const phase = timer.status === 'running' ? getPhaseAt(patternId, timer.elapsedSeconds) : null;
  const phaseId = phase?.id;

  useNarration(phaseId ? t(`phases.${phaseId}.cue`) : null, enabledCues.speech);
  useEffect(() => {
    if (phaseId && enabledCues.haptics) haptics.playEffect(PHASE_HAPTICS[phaseId]);
  }, [phaseId, enabledCues.haptics, haptics]);

  function selectPattern(nextPatternId: PatternId): void {
    if (nextPatternId === patternId) return;
    timer.reset();
    setPatternId(nextPatternId);
  }

  return {
    timer,
    patternId,
    minutes,
    phase,
    breathCount: countCompletedBreaths(patternId, timer.elapsedSeconds),
    selectPattern,
    setMinutes,
    startBreathing: () =>
      timer.startAt(calculateBreathStartSeconds(patternId, timer.elapsedSeconds)),
  };
}
