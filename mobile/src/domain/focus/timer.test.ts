import {
  buildFocusSession,
  calculateRemainingSeconds,
  createTimer,
  toggleTimerPause,
} from './timer';

function toInstant(time: string) {
  return new Date(`2027-03-10T${time}Z`);
}

function createTestTimer(minutes: number) {
  return createTimer(
    { minutes, subjectId: 'subject', studyBlock: null },
    'session',
    toInstant('14:00'),
  );
}

it.each([
  [5, 15],
  [40, 40],
  [240, 90],
])('clamps a length of %i minutes to %i', (minutes, expectedMinutes) => {
  expect(createTestTimer(minutes).minutes).toBe(expectedMinutes);
});

describe('calculateRemainingSeconds', () => {
  it.each([
    ['13:00', 1800],
    ['14:00', 1800],
    ['14:20', 600],
    ['14:29:59.999', 1],
    ['14:30', 0],
    ['18:00', 0],
  ])('at %s returns %i for 30 minutes from 14:00', (time, expectedSeconds) => {
    expect(calculateRemainingSeconds(createTestTimer(30), toInstant(time))).toBe(expectedSeconds);
  });

  it('is constant while the timer is paused', () => {
    const timer = toggleTimerPause(createTestTimer(30), toInstant('14:10'));

    expect(calculateRemainingSeconds(timer, toInstant('18:00'))).toBe(1200);
  });

  it('continues from the paused value after a resume', () => {
    const pausedTimer = toggleTimerPause(createTestTimer(30), toInstant('14:10'));

    const timer = toggleTimerPause(pausedTimer, toInstant('15:00'));

    expect(calculateRemainingSeconds(timer, toInstant('15:05'))).toBe(900);
  });
});

describe('buildFocusSession', () => {
  it('logs the timer length when it is called long after the end', () => {
    expect(buildFocusSession(createTestTimer(25), toInstant('15:00'))).toEqual({
      id: 'session',
      subjectId: 'subject',
      startedAt: '2027-03-10T14:00:00.000Z',
      minutes: 25,
      completed: true,
    });
  });

  it('logs the whole elapsed minutes as incomplete before the end', () => {
    expect(buildFocusSession(createTestTimer(25), toInstant('14:24:59'))).toMatchObject({
      minutes: 24,
      completed: false,
    });
  });

  it('excludes paused time', () => {
    const timer = toggleTimerPause(createTestTimer(25), toInstant('14:10'));

    expect(buildFocusSession(timer, toInstant('16:00')).minutes).toBe(10);
  });

  it('returns null before the first full minute', () => {
    expect(buildFocusSession(createTestTimer(25), toInstant('14:00:59'))).toBeNull();
  });
});
