import clamp from 'lodash/clamp';
import { MILLISECONDS_PER_SECOND } from '../time/seconds';

/** The playback position of a breathing exercise or a meditation, in whole seconds. */
export type Session =
  | { status: 'idle' | 'paused' | 'completed'; elapsedSeconds: number }
  | {
      status: 'running';
      elapsedSeconds: number;
      /** The instant that corresponds to an `elapsedSeconds` of 0. */
      originMs: number;
    };

export const IDLE_SESSION: Session = { status: 'idle', elapsedSeconds: 0 };

export function startSession(elapsedSeconds: number, now: Date): Session {
  const originMs = now.getTime() - elapsedSeconds * MILLISECONDS_PER_SECOND;
  return { status: 'running', elapsedSeconds, originMs };
}

export function pauseSession(session: Session): Session {
  if (session.status !== 'running') return session;
  return { status: 'paused', elapsedSeconds: session.elapsedSeconds };
}

export function seekSession(session: Session, elapsedSeconds: number, now: Date): Session {
  if (session.status === 'running') return startSession(elapsedSeconds, now);
  return { status: 'paused', elapsedSeconds };
}

/** Derives the position from `now`, so that late ticks do not lengthen the session. */
export function advanceSession(session: Session, durationSeconds: number, now: Date): Session {
  if (session.status !== 'running') return session;
  const elapsedSeconds = Math.floor((now.getTime() - session.originMs) / MILLISECONDS_PER_SECOND);
  const isClockSetBack = elapsedSeconds < session.elapsedSeconds;
  if (isClockSetBack) return startSession(session.elapsedSeconds, now);
  if (elapsedSeconds < durationSeconds) return { ...session, elapsedSeconds };
  return { status: 'completed', elapsedSeconds: durationSeconds };
}

/** The time until `elapsedSeconds` next changes, or `null` unless the session is running. */
export function calculateTickDelayMs(session: Session, now: Date): number | null {
  if (session.status !== 'running') return null;
  const nextTickMs = session.originMs + (session.elapsedSeconds + 1) * MILLISECONDS_PER_SECOND;
  return clamp(nextTickMs - now.getTime(), 0, MILLISECONDS_PER_SECOND);
}
