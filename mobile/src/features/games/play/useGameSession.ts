import { useEffect, useEffectEvent, useState } from 'react';
import type { GameLimit } from '../../../domain/games/gameCatalog';
import type { GameRules } from '../../../domain/games/gameRules';
import {
  addElapsedSecond,
  advancePhase,
  getPhaseDurationMs,
  recordOutcome,
  startGame,
  type GameState,
} from '../../../domain/games/gameState';
import { useServices } from '../../../services/ServicesContext';
import { useOnBackground } from '../../../services/useOnBackground';

const TICK_INTERVAL_MS = 1000;

type GameSession<Round, Answer> = {
  state: GameState<Round>;
  isPaused: boolean;
  setIsPaused: (isPaused: boolean) => void;
  submitAnswer: (answer: Answer) => void;
  skipRound: () => void;
  endPhase: () => void;
};

/** Runs one game: its timers, its haptics and the pause when the app leaves the foreground. */
export function useGameSession<Round, Answer>(
  rules: GameRules<Round, Answer>,
  limit: GameLimit,
  onFinish: (score: number) => void,
): GameSession<Round, Answer> {
  const { clock, haptics } = useServices();
  const [state, setState] = useState(() => startGame(rules, limit, clock.getNow().getTime()));
  const [isPaused, setIsPaused] = useState(false);
  const { phase } = state;
  const isClockRunning = !isPaused && state.limit.unit === 'seconds';
  const phaseDurationMs = isPaused ? null : getPhaseDurationMs(rules, state);

  function endPhase(): void {
    setState((current) => (current.phase === phase ? advancePhase(rules, current) : current));
  }

  function submitAnswer(answer: Answer): void {
    const isCorrect = rules.isCorrectAnswer(state.round, answer);
    if (isCorrect) haptics.playEffect('success');
    setState((current) => recordOutcome(current, isCorrect ? 'correct' : 'incorrect'));
  }

  function skipRound(): void {
    setState((current) => recordOutcome(current, 'skipped'));
  }

  useOnBackground(() => setIsPaused(true));

  useEffect(() => {
    if (!isClockRunning) return;
    const interval = setInterval(() => setState(addElapsedSecond), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isClockRunning]);

  const handlePhaseTimeout = useEffectEvent(endPhase);
  useEffect(() => {
    if (phaseDurationMs === null) return;
    const timeout = setTimeout(() => handlePhaseTimeout(), phaseDurationMs);
    return () => clearTimeout(timeout);
  }, [phase, phaseDurationMs]);

  const handleFinish = useEffectEvent(() => onFinish(state.score));
  useEffect(() => {
    if (phase === 'finished') handleFinish();
  }, [phase]);

  return { state, isPaused, setIsPaused, submitAnswer, skipRound, endPhase };
}
