import clamp from 'lodash/clamp';
import type { FocusSession } from '../records/records';
import { MILLISECONDS_PER_MINUTE } from '../time/localTime';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_MINUTE } from '../time/seconds';

export const MIN_TIMER_MINUTES = 15;
export const MAX_TIMER_MINUTES = 90;
export const BREAK_TIMER_MINUTES = 5;

export type TimerSettings = {
  minutes: number;
  subjectId: string | null;
  /** The block that completing the timer marks done, with the title of its deadline. */
  studyBlock: { id: string; title: string } | null;
};

/** Holds instants and no counter, so it stays correct while the process is suspended or killed. */
export type Timer = TimerSettings & {
  /** Fixed at the start, so that logging the timer twice writes one record. */
  sessionId: string;
  startedAtMs: number;
  endsAtMs: number;
  pausedAtMs: number | null;
  /** A break logs no session. */
  isBreak?: boolean;
};

export function createTimer(settings: TimerSettings, sessionId: string, now: Date): Timer {
  const minutes = clamp(settings.minutes, MIN_TIMER_MINUTES, MAX_TIMER_MINUTES);
  return {
    ...settings,
    minutes,
    sessionId,
    startedAtMs: now.getTime(),
    endsAtMs: now.getTime() + minutes * MILLISECONDS_PER_MINUTE,
    pausedAtMs: null,
  };
}

export function createBreakTimer(sessionId: string, now: Date): Timer {
  return {
    minutes: BREAK_TIMER_MINUTES,
    subjectId: null,
    studyBlock: null,
    sessionId,
    startedAtMs: now.getTime(),
    endsAtMs: now.getTime() + BREAK_TIMER_MINUTES * MILLISECONDS_PER_MINUTE,
    pausedAtMs: null,
    isBreak: true,
  };
}

export function isTimerPaused(timer: Timer): boolean {
  return timer.pausedAtMs !== null;
}

/** Resuming moves the end by the duration of the pause. */
export function toggleTimerPause(timer: Timer, now: Date): Timer {
  if (timer.pausedAtMs === null) return { ...timer, pausedAtMs: now.getTime() };
  const pauseDurationMs = now.getTime() - timer.pausedAtMs;
  return { ...timer, endsAtMs: timer.endsAtMs + pauseDurationMs, pausedAtMs: null };
}

/** Rounded up, and never above the timer's length, even if the device clock was set back. */
export function calculateRemainingSeconds(timer: Timer, now: Date): number {
  const remainingMs = timer.endsAtMs - (timer.pausedAtMs ?? now.getTime());
  const durationMs = timer.minutes * MILLISECONDS_PER_MINUTE;
  return Math.ceil(clamp(remainingMs, 0, durationMs) / MILLISECONDS_PER_SECOND);
}

/** The session that ending the timer at `now` logs: `null` for a break or within the first minute. */
export function buildFocusSession(timer: Timer, now: Date): FocusSession | null {
  const remainingSeconds = calculateRemainingSeconds(timer, now);
  const minutes = timer.minutes - Math.ceil(remainingSeconds / SECONDS_PER_MINUTE);
  if (timer.isBreak || minutes === 0) return null;
  return {
    id: timer.sessionId,
    subjectId: timer.subjectId,
    startedAt: new Date(timer.startedAtMs).toISOString(),
    minutes,
    completed: remainingSeconds === 0,
  };
}
