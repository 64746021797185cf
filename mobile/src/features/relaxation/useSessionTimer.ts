import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  advanceSession,
  calculateTickDelayMs,
  IDLE_SESSION,
  pauseSession,
  seekSession,
  startSession,
  type Session,
} from '../../domain/relaxation/session';
import { useServices } from '../../services/ServicesContext';
import { useKeepAwake } from '../../services/useKeepAwake';
import { useOnBackground } from '../../services/useOnBackground';

export type SessionTimer = Pick<Session, 'status' | 'elapsedSeconds'> & {
  durationSeconds: number;
  startAt: (offsetSeconds: number) => void;
  seekTo: (offsetSeconds: number) => void;
  pause: () => void;
  reset: () => void;
};

/**
 * Ticks each second and keeps the display on while it runs. It pauses when the app leaves the
 * foreground or the screen loses focus.
 */
export function useSessionTimer(durationSeconds: number, onComplete: () => void): SessionTimer {
  const { clock } = useServices();
  const navigation = useNavigation();
  const [session, setSession] = useState(IDLE_SESSION);
  const { status, elapsedSeconds } = session;

  useEffect(() => {
    const delayMs = calculateTickDelayMs(session, clock.getNow());
    if (delayMs === null) return;
    const timeoutId = setTimeout(() => {
      const now = clock.getNow();
      setSession((current) => advanceSession(current, durationSeconds, now));
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [session, durationSeconds, clock]);

  useKeepAwake(status === 'running');
  useOnBackground(() => setSession(pauseSession));
  useEffect(() => navigation.addListener('blur', () => setSession(pauseSession)), [navigation]);

  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (status === 'completed') handleComplete();
  }, [status]);

  return {
    status,
    elapsedSeconds,
    durationSeconds,
    startAt: (offsetSeconds) => setSession(startSession(offsetSeconds, clock.getNow())),
    seekTo: (offsetSeconds) => setSession(seekSession(session, offsetSeconds, clock.getNow())),
    pause: () => setSession(pauseSession),
    reset: () => setSession(IDLE_SESSION),
  };
}
