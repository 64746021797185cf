import { screen } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTimers,
  EXPIRED_TRIAL,
  openRoute,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
} from '../../../test/renderApp';
import { resources } from '../../i18n/resources.generated';

const FIRST_CAPTION = 'Put your notes away. These three minutes are yours.';
const SECOND_CAPTION = 'Press both feet into the floor, and feel it hold you.';
const breathingRoute = ['Breathing'];
const playerRoute = ['MeditationPlayer', { guideId: 'beforeExam' }];

async function renderRunningSession(route) {
  const { services } = await renderApp({ route });
  await pressButton('Start');
  return services;
}

/** Moves the clock, then runs the pending tick. */
async function advanceSeconds({ clock }, seconds: number) {
  await performAction(() => clock.setNow(addSeconds(clock.getNow(), seconds)));
  await advanceTimers(1000);
}

async function toggleCue(name: RegExp) {
  await pressButton('Cues');
  await pressControl('switch', name);
  await pressButton('Close');
}

function listSpokenSentences({ speech }) {
  return speech.calls.flatMap(({ sentence }) => sentence ?? []);
}

function listLoopStatuses({ audio }) {
  return audio.playbacks.filter(({ isLooping }) => isLooping).map(({ status }) => status);
}

function countBells({ audio }) {
  return audio.playbacks.filter(({ isLooping }) => !isLooping).length;
}

describe.each([breathingRoute, playerRoute].map((route) => [route[0], route]))(
  '%s session',
  (_name, route) => {
    it('pauses in the background and stays paused on return', async () => {
      const services = await renderRunningSession(route);
      await advanceSeconds(services, 7);

      await setForeground(false);
      await advanceSeconds(services, 600);
      await setForeground(true);

      expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
      expect(screen.getByRole('timer')).toHaveTextContent(/^0?0:07/);
    });

    it('pauses when another screen opens over it', async () => {
      await renderRunningSession(route);

      await openRoute('Meditations');
      await pressButton('Back');

      expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
    });

    it.each(['Pause', 'Close'])('keeps the display on until "%s"', async (name) => {
      const { keepAwake } = await renderRunningSession(route);
      expect(keepAwake.isActive()).toBe(true);

      await pressButton(name);

      expect(keepAwake.isActive()).toBe(false);
    });
  },
);

describe('breathing', () => {
  it('plays a haptic effect for each phase by default', async () => {
    const services = await renderRunningSession(breathingRoute);

    await advanceSeconds(services, 1);
    await advanceSeconds(services, 4);

    expect(services.haptics.playedEffects).toEqual(['impact', 'impact']);
  });

  it('does not speak by default', async () => {
    const services = await renderRunningSession(breathingRoute);

    await advanceSeconds(services, 5);

    expect(services.speech.calls).toEqual([]);
  });

  it('speaks each phase when the voice is on', async () => {
    const { services } = await renderApp({ route: breathingRoute });
    await toggleCue(/^Voice,/);

    await pressButton('Start');
    await advanceSeconds(services, 5);

    expect(listSpokenSentences(services)).toEqual(['Breathe in', 'Breathe out']);
  });

  it('plays no haptic effect when vibration is off', async () => {
    const { services } = await renderApp({ route: breathingRoute });
    await toggleCue(/^Vibration,/);

    await pressButton('Start');
    await advanceSeconds(services, 120);

    expect(services.haptics.playedEffects).toEqual([]);
  });

  it('plays the bell at the end when it is on', async () => {
    const services = await renderRunningSession(breathingRoute);
    await toggleCue(/^Bell,/);

    await advanceSeconds(services, 120);

    expect(countBells(services)).toBe(1);
  });

  it('announces each phase to a screen reader when the voice is off', async () => {
    const services = await renderRunningSession(breathingRoute);

    await advanceSeconds(services, 5);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Breathe out');
  });

  it('resumes with an inhale after a pause during an exhale', async () => {
    await advanceSeconds(await renderRunningSession(breathingRoute), 17);
    await pressButton('Pause');

    await pressButton('Resume');

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeVisible();
  });

  it('offers the lengths again after "Start over"', async () => {
    await renderRunningSession(breathingRoute);
    await pressButton('Pause');

    await pressButton('Start over');

    expect(screen.getByRole('radio', { name: '2 min' })).toBeChecked();
  });

  it('returns to the start when the pattern changes', async () => {
    await renderRunningSession(breathingRoute);

    await pressControl('radio', 'Long exhale');

    expect(screen.getByText('In 4 · Hold 2 · Out 6')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('shows the breath count after the selected length', async () => {
    const { services } = await renderApp({ route: breathingRoute });
    await pressControl('radio', '1 min');
    await pressButton('Start');

    await advanceSeconds(services, 60);

    expect(screen.getByText('6 slow breaths')).toBeVisible();
  });

  it('persists the pattern across launches', async () => {
    const { relaunchApp } = await renderApp({ route: breathingRoute });
    await pressControl('radio', 'Box');

    await relaunchApp();
    await openRoute('Breathing');

    expect(screen.getByRole('radio', { name: 'Box' })).toBeChecked();
  });
});

describe('meditation', () => {
  it('opens the suggested guide without Plus', async () => {
    await renderApp({ route: ['Meditations'], now: '2027-03-10T23:00', account: EXPIRED_TRIAL });

    await pressButton(/^For right now, Falling asleep,/);

    expect(screen.getByRole('timer', { name: '10 min left' })).toBeVisible();
  });

  it('keeps a caption until the last second of its step', async () => {
    await advanceSeconds(await renderRunningSession(playerRoute), 14);

    expect(screen.getByText(FIRST_CAPTION)).toBeVisible();
  });

  it('speaks each step once', async () => {
    const services = await renderRunningSession(playerRoute);

    await advanceSeconds(services, 14);
    await advanceSeconds(services, 1);

    expect(listSpokenSentences(services)).toEqual([FIRST_CAPTION, SECOND_CAPTION]);
  });

  it('speaks in the interface language', async () => {
    const { services } = await renderApp({ route: playerRoute, account: { locale: 'pl' } });

    await pressButton(resources.pl.common.actions.start);

    expect(services.speech.calls).toMatchObject([
      { sentence: 'Odłóż notatki. Te trzy minuty są twoje.', languageCode: 'pl' },
    ]);
  });

  it.each(['Pause', 'Close'])('stops the voice and the loop on "%s"', async (name) => {
    const services = await renderRunningSession(playerRoute);

    await pressButton(name);

    expect(services.speech.calls.at(-1)).toEqual({ method: 'stop' });
    expect(listLoopStatuses(services)).toEqual(['stopped']);
  });

  it('repeats the current step on resume', async () => {
    const services = await renderRunningSession(playerRoute);
    await pressButton('Pause');

    await pressButton('Resume');

    expect(listSpokenSentences(services)).toEqual([FIRST_CAPTION, FIRST_CAPTION]);
  });

  it('skips to the next and the previous step', async () => {
    const services = await renderRunningSession(playerRoute);

    await pressButton('Next step');
    await pressButton('Previous step');

    expect(listSpokenSentences(services)).toEqual([FIRST_CAPTION, SECOND_CAPTION, FIRST_CAPTION]);
  });

  it('shows captions without speech when the voice is off', async () => {
    const { services } = await renderApp({ route: playerRoute });
    await pressButton('Turn the voice off');

    await pressButton('Start');

    expect(screen.getByText(FIRST_CAPTION)).toBeVisible();
    expect(services.speech.calls).toEqual([]);
  });

  it.each([
    ['beforeExam', 3, 1],
    ['sleep', 10, 0],
  ])(
    'ends %s after %i min with a bell count of %i',
    async (guideId, minutes, expectedBellCount) => {
      const services = await renderRunningSession(['MeditationPlayer', { guideId }]);

      await advanceSeconds(services, minutes * 60);

      expect(screen.getByText(`${minutes} min of quiet`)).toBeVisible();
      expect(countBells(services)).toBe(expectedBellCount);
    },
  );

  it('stays dimmed after a guide ends, until it is tapped', async () => {
    const services = await renderRunningSession(playerRoute);
    await pressButton('Dim the screen');
    await advanceSeconds(services, 180);

    await pressButton('Tap to show the controls');

    expect(screen.getByText('3 min of quiet')).toBeVisible();
  });

  it('plays no bell when both the voice and the loop are off', async () => {
    const services = await renderRunningSession(playerRoute);
    await pressButton('Turn the voice off');
    await pressButton(/^Background sound,/);
    await pressControl('radio', 'Silence');

    await advanceSeconds(services, 180);

    expect(screen.getByText('3 min of quiet')).toBeVisible();
    expect(countBells(services)).toBe(0);
  });
});
