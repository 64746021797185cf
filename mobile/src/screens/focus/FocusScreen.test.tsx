import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  advanceTimers,
  openRoute,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
} from '../../../test/renderApp';
import { parseLocalDateTime } from '../../domain/time/localTime';

const records = [
  buildTestRecord('subject'),
  buildTestRecord('deadline'),
  buildTestRecord('studyBlock'),
];
const blockRoute = ['Focus', { studyBlockId: 'studyBlock' }];

function renderFocus({ permission = 'granted', ...options } = {}) {
  return renderApp({
    route: ['Focus', {}],
    now: '2027-03-10T14:00',
    records,
    prepare: ({ services }) => services.push.setPermission(permission),
    ...options,
  });
}

/** Starts 25 minutes at 14:00. */
async function renderRunningTimer(options?: object) {
  const app = await renderFocus(options);
  await pressButton('Start focusing');
  return app;
}

/** Starts the block's 30 minutes at 14:00. */
async function renderBlockTimer() {
  const app = await renderFocus({ route: blockRoute });
  await screen.findByRole('timer');
  return app;
}

describe('setup', () => {
  it('keeps the subject of the last timer', async () => {
    await renderFocus();
    await pressControl('radio', 'Biology');

    await pressButton('Start focusing');
    await pressButton('Finish here');

    expect(await screen.findByRole('radio', { name: 'Biology' })).toBeChecked();
  });

  it("starts today's next study block", async () => {
    await renderFocus();

    await pressButton(/^Start the next block, Genetics/);

    expect(await screen.findByRole('timer')).toHaveTextContent('30:00until 14:30');
  });

  it('starts with the length set by preset and step', async () => {
    await renderFocus();
    await pressControl('radio', '45 min');
    await pressButton('Increase: Length');

    await pressButton('Start focusing');

    expect(screen.getByRole('timer')).toHaveTextContent('50:00until 14:50');
  });

  it.each([
    ['15 min', 'Decrease: Length'],
    ['90 min', 'Increase: Length'],
  ])('at %s disables "%s"', async (preset, name) => {
    await renderFocus();

    await pressControl('radio', preset);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('a running timer', () => {
  it('shows 10:00 of 30 minutes from 14:00 after being locked from 14:01 to 14:20', async () => {
    const { setNow } = await renderBlockTimer();
    await setNow('2027-03-10T14:01');
    await setForeground(false);

    await setNow('2027-03-10T14:20');
    await setForeground(true);

    expect(screen.getByRole('timer')).toHaveTextContent(/^10:00/);
  });

  it('counts down each second', async () => {
    const { services } = await renderRunningTimer();

    services.clock.getNow = () => new Date('2027-03-10T14:00:01');
    await advanceTimers(1000);

    expect(screen.getByRole('timer')).toHaveTextContent(/^24:59/);
  });

  it('stays paused across a relaunch', async () => {
    const { setNow, relaunchApp } = await renderRunningTimer();
    await setNow('2027-03-10T14:10');
    await pressButton('Pause');

    await relaunchApp('2027-03-10T18:00');

    expect(await screen.findByText('15:00 · Paused')).toBeOnTheScreen();
  });

  it('reopens from the bar above the tabs', async () => {
    await renderRunningTimer();
    await pressButton('Minimise');

    await pressButton('25 min left, until 14:25, Focus');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('keeps the screen on', async () => {
    const { services } = await renderRunningTimer();

    expect(services.keepAwake.isActive()).toBe(true);
  });
});

describe('logging', () => {
  it('logs one completed session when killed at 14:10 and opened at 15:00 and 15:01', async () => {
    const { setNow, relaunchApp, readRecords } = await renderRunningTimer();
    await setNow('2027-03-10T14:10');

    await relaunchApp('2027-03-10T15:00');
    await screen.findByText('25 min of focus');
    await relaunchApp('2027-03-10T15:01');

    expect(await readRecords('focusSession')).toMatchObject([{ minutes: 25, completed: true }]);
  });

  it('logs one session when killed between the commit and saving the timer state', async () => {
    const { services, setNow, relaunchApp, readRecords } = await renderRunningTimer();
    services.preferenceStorage.setItem = async () => undefined;
    await setNow('2027-03-10T14:25');

    await relaunchApp('2027-03-10T15:00');
    await screen.findByText('25 min of focus');

    expect(await readRecords('focusSession')).toHaveLength(1);
  });

  it('logs the elapsed minutes and the subject when finished early', async () => {
    const { setNow, readRecords } = await renderFocus();
    await pressControl('radio', 'Biology');
    await pressButton('Start focusing');
    await setNow('2027-03-10T14:12');

    await pressButton('Finish here');

    expect(await readRecords('focusSession')).toMatchObject([
      { subjectId: 'subject', minutes: 12, completed: false },
    ]);
  });

  it('logs nothing when finished within the first minute', async () => {
    const { readRecords } = await renderRunningTimer();

    await pressButton('Finish here');

    expect(await readRecords('focusSession')).toEqual([]);
  });

  it('dismisses the result when its screen is closed', async () => {
    const { setNow } = await renderRunningTimer();
    await setNow('2027-03-10T14:25');

    await pressButton('Done');

    expect(screen.queryByText('25 min of focus')).not.toBeOnTheScreen();
  });

  it('reports the completion on a screen without the bar', async () => {
    const { setNow } = await renderRunningTimer();
    await openRoute('Settings');

    await setNow('2027-03-10T14:25');

    expect(screen.getByText('Your focus time is complete')).toBeOnTheScreen();
  });
});

describe('a study block', () => {
  it('starts a timer with its subject and deadline title', async () => {
    await renderBlockTimer();

    expect(screen.getByText('Biology · Genetics')).toBeOnTheScreen();
  });

  it('is marked done when the timer completes', async () => {
    const { setNow, readRecords } = await renderBlockTimer();

    await setNow('2027-03-10T14:30');

    expect(await readRecords('studyBlock')).toMatchObject([{ done: true }]);
  });

  it('can be marked done after finishing early', async () => {
    const { setNow } = await renderBlockTimer();
    await setNow('2027-03-10T14:20');
    await pressButton('Finish here');

    await pressButton('Mark the study block done');

    expect(await screen.findByText('Study block done')).toBeOnTheScreen();
  });

  it('does not replace a running timer', async () => {
    await renderRunningTimer();

    await openRoute(...blockRoute);
    await screen.findByText(/^A timer is already on/);

    expect(screen.getByRole('timer')).toHaveTextContent(/^25:00/);
  });

  it('opens the setup when it no longer exists', async () => {
    await renderFocus({ route: blockRoute, records: [] });

    expect(await screen.findByRole('button', { name: 'Start focusing' })).toBeOnTheScreen();
  });
});

describe('a break', () => {
  /** Starts the break at 14:25. */
  async function renderBreak() {
    const app = await renderRunningTimer();
    await app.setNow('2027-03-10T14:25');
    await pressButton('Take a 5 min break');
    return app;
  }

  it('lasts 5 minutes', async () => {
    await renderBreak();

    expect(screen.getByRole('timer')).toHaveTextContent('05:00until 14:30');
  });

  it('returns to the setup when it ends', async () => {
    const { setNow } = await renderBreak();

    await setNow('2027-03-10T14:30');

    expect(await screen.findByText('Your break is over')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start focusing' })).toBeOnTheScreen();
  });

  it('logs no session', async () => {
    const { setNow, readRecords } = await renderBreak();

    await setNow('2027-03-10T14:30');

    expect(await readRecords('focusSession')).toMatchObject([{ minutes: 25 }]);
  });

  it('is replaced by the timer of a study block', async () => {
    await renderBreak();
    await pressButton('Minimise');

    await pressButton(/^Start the timer, Genetics/);

    expect(await screen.findByRole('timer')).toHaveTextContent('30:00until 14:55');
  });
});

describe('the notification', () => {
  async function findTimerNotification({ push }) {
    return (await push.listPending()).find(({ id }) => id === 'timer');
  }

  it('is scheduled once the permission is granted after the explanation', async () => {
    const { services } = await renderRunningTimer({ permission: 'grantOnRequest' });

    await pressButton('Continue');

    expect(await findTimerNotification(services)).toMatchObject({
      triggerAt: new Date('2027-03-10T14:25:02'),
      payload: { type: 'timer' },
    });
  });

  it('opens no system dialog after "Not now"', async () => {
    const { services } = await renderRunningTimer({ permission: 'grantOnRequest' });

    await pressButton('Not now');

    expect(services.push.calls).not.toContainEqual({ method: 'register' });
  });

  it('is not offered again for the next timer', async () => {
    await renderRunningTimer({ permission: 'grantOnRequest' });
    await pressButton('Not now');
    await pressButton('Finish here');

    await pressButton('Start focusing');

    expect(screen.queryByText('Turn on notifications?')).not.toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { services } = await renderFocus({ permission: 'denied' });

    await pressButton('Open phone settings');

    expect(services.push.calls).toContainEqual({ method: 'openSystemSettings' });
  });

  it('is scheduled on foreground after a grant in the system settings', async () => {
    const { services } = await renderRunningTimer({ permission: 'denied' });
    await setForeground(false);
    services.push.setPermission('granted');

    await setForeground(true);

    expect(await findTimerNotification(services)).toBeDefined();
  });

  it.each(['Pause', 'Finish here'])('is cancelled by "%s"', async (name) => {
    const { services } = await renderRunningTimer();

    await pressButton(name);

    expect(await findTimerNotification(services)).toBeUndefined();
  });

  it('is cancelled when the timer completes in the foreground', async () => {
    const { services, setNow } = await renderRunningTimer();

    await setNow('2027-03-10T14:25');

    expect(await findTimerNotification(services)).toBeUndefined();
  });

  it('moves by the duration of a pause', async () => {
    const { services, setNow } = await renderRunningTimer();
    await pressButton('Pause');
    await setNow('2027-03-10T14:10');

    await pressButton('Resume');

    expect((await findTimerNotification(services)).triggerAt).toEqual(
      new Date('2027-03-10T14:35:02'),
    );
  });
});

describe('sound', () => {
  async function selectRain() {
    await pressButton(/^Background sound/);
    await pressControl('radio', 'Soft rain');
  }

  it('previews a sound that is selected in the setup', async () => {
    const { services } = await renderFocus();

    await selectRain();

    expect(services.audio.playbacks).toMatchObject([{ isLooping: true, status: 'playing' }]);
  });

  it.each([
    ['Minimise', 'playing'],
    ['Pause', 'stopped'],
    ['Finish here', 'stopped'],
  ])('after "%s" the loop is %s', async (name, status) => {
    const { services } = await renderRunningTimer();
    await selectRain();
    await pressButton('Close');

    await pressButton(name);

    expect(services.audio.playbacks).toMatchObject([{ isLooping: true, status }]);
  });

  it('plays the bell once at the end', async () => {
    const { services, setNow } = await renderRunningTimer();

    await setNow('2027-03-10T14:25');

    expect(services.audio.playbacks).toMatchObject([{ isLooping: false }]);
  });

  it('plays no bell for a timer that ended in the background', async () => {
    const { services, relaunchApp } = await renderRunningTimer();

    await relaunchApp('2027-03-10T15:00');
    await screen.findByText('25 min of focus');

    expect(services.audio.playbacks).toEqual([]);
  });
});

describe('history', () => {
  const sessionRecords = [
    ['2027-03-07T23:50', 60],
    ['2027-03-08T00:10', 45],
    ['2027-03-10T09:00', 25],
  ].map(([start, minutes], index) =>
    buildTestRecord('focusSession', {
      id: `session${index}`,
      startedAt: parseLocalDateTime(start).toISOString(),
      minutes,
    }),
  );

  it('charts the days of this week', async () => {
    await renderFocus({ records: sessionRecords });

    expect(
      await screen.findByLabelText('Your focus time, Monday 45 min, Wednesday 25 min'),
    ).toBeOnTheScreen();
  });

  it('pages to the previous week', async () => {
    await renderFocus({ records: sessionRecords });

    await pressButton('Previous week');

    expect(await screen.findByLabelText('Your focus time, Sunday 1 h')).toBeOnTheScreen();
  });

  it('changes the subject and length of a session', async () => {
    const { readRecords } = await renderFocus({
      records: [
        ...records,
        buildTestRecord('focusSession', {
          subjectId: null,
          minutes: 25,
          startedAt: parseLocalDateTime('2027-03-10T09:00').toISOString(),
        }),
      ],
    });

    await pressButton(/^No subject, Today/);
    await pressControl('radio', 'Biology');
    await pressButton('Decrease: Length');
    await pressButton('Save');

    expect(await readRecords('focusSession')).toMatchObject([
      { subjectId: 'subject', minutes: 20 },
    ]);
  });

  it('deletes a session', async () => {
    await renderFocus({ records: sessionRecords });

    await pressButton('No subject, Today, 09:00, 25 min');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Your focus time, Monday 45 min')).toBeOnTheScreen();
  });

  it('restores a deleted session with Undo', async () => {
    const { readRecords } = await renderFocus({ records: sessionRecords });
    await pressButton(/^No subject, Today/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await readRecords('focusSession')).toHaveLength(3);
  });

  it("shows today's minutes on the Study tile", async () => {
    await renderFocus({ route: ['Tabs', { screen: 'Study' }], records: sessionRecords });

    expect(await screen.findByRole('button', { name: 'Focus, 25 min today' })).toBeOnTheScreen();
  });
});
