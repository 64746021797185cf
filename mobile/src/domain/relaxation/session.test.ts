import {
  advanceSession,
  calculateTickDelayMs,
  IDLE_SESSION,
  pauseSession,
  seekSession,
  startSession,
} from './session';

const DURATION_SECONDS = 60;
const runningSession = startSession(0, new Date(0));

it.each([
  [999, 'running', 0],
  [1000, 'running', 1],
  [59_999, 'running', 59],
  [60_000, 'completed', 60],
  [90_000, 'completed', 60],
])('after %i ms is %s at second %i', (nowMs, status, elapsedSeconds) => {
  const session = advanceSession(runningSession, DURATION_SECONDS, new Date(nowMs));

  expect(session).toMatchObject({ status, elapsedSeconds });
});

it('does not advance while paused', () => {
  const session = advanceSession(pauseSession(runningSession), DURATION_SECONDS, new Date(30_000));

  expect(session).toEqual({ status: 'paused', elapsedSeconds: 0 });
});

it('continues from its position after the clock is set back', () => {
  const session = advanceSession(
    startSession(20, new Date(3_600_000)),
    DURATION_SECONDS,
    new Date(0),
  );

  expect(advanceSession(session, DURATION_SECONDS, new Date(1000)).elapsedSeconds).toBe(21);
});

it('stays idle when it is paused before the start', () => {
  expect(pauseSession(IDLE_SESSION)).toBe(IDLE_SESSION);
});

it.each([runningSession, pauseSession(runningSession)])('stays $status after a seek', (session) => {
  expect(seekSession(session, 30, new Date(0))).toMatchObject({
    status: session.status,
    elapsedSeconds: 30,
  });
});

it('shortens the delay that follows a late tick', () => {
  const now = new Date(1250);
  const session = advanceSession(runningSession, DURATION_SECONDS, now);

  expect(calculateTickDelayMs(session, now)).toBe(750);
});
